import type { FontFamily } from './layout';

/** Side of the em box. Outline coordinates are integers in these units, with y pointing down. */
export const EM_UNITS = 1024;
/** Side of a Han em box as a fraction of its cell, for every typeface. */
export const HAN_EM_PER_CELL = 0.86;

export const PathCommand = { move: 0, line: 1, quadratic: 2, cubic: 3, close: 4 } as const;

/**
 * A flat list of `PathCommand` values, each followed by its absolute coordinates: 2 for `move`
 * and `line`, 4 for `quadratic`, 6 for `cubic` and none for `close`. Filled with the nonzero rule.
 */
export type Outline = readonly number[];

/** A Han character or CJK punctuation mark, in an em box whose centre is (512, 512). */
export interface HanGlyph {
  character: string;
  /** The typeface that supplied the glyph: `kai` where the requested one lacks the character. */
  fontFamily: FontFamily;
  /** One outline per stroke, in stroke order, if `hasStrokeOrder`; otherwise a single outline. */
  outlines: readonly Outline[];
  hasStrokeOrder: boolean;
}

/** The origin is on the baseline, so that y is negative above it. */
export interface LatinGlyph {
  outline: Outline;
  advanceWidth: number;
}

export interface LatinFace {
  xHeight: number;
  glyphs: ReadonlyMap<string, LatinGlyph>;
}

/** `pinyin` also sets Latin text in headers and footers; `english` holds the school hand. */
export type LatinFaces = Record<'pinyin' | 'english', LatinFace>;
