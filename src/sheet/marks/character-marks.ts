import { createShape, getOutlineBounds } from '../geometry/outline';
import { EM_UNITS, HAN_EM_PER_CELL, type HanGlyph } from '../glyph';
import { applyInk } from './ink';
import type { Mark } from '../page/page';
import type { CharacterElement } from '../page/page-element';

const EM_BOUNDS = { minX: 0, minY: 0, maxX: EM_UNITS, maxY: EM_UNITS };
/** Keeps a comma in a narrow box at about the size that it has in a cell of its own. */
const MIN_FITTED_UNITS = EM_UNITS / 4;

const joinedGlyphs = new WeakMap<HanGlyph, HanGlyph>();

/** Returns `glyph` as a single outline, whose identity is stable. */
export function joinStrokes(glyph: HanGlyph): HanGlyph {
  const joinedGlyph = joinedGlyphs.get(glyph) ?? {
    ...glyph,
    outlines: [glyph.outlines.reduce((joined, stroke) => joined.concat(stroke), [])],
    hasStrokeOrder: false,
  };
  joinedGlyphs.set(glyph, joinedGlyph);
  return joinedGlyph;
}

export function createCharacterMarks(
  { box, character, ink, fit }: CharacterElement,
  glyph: HanGlyph,
): Mark[] {
  const { minX, minY, maxX, maxY } = fit === 'em' ? EM_BOUNDS : getOutlineBounds(glyph.outlines);
  const scale =
    HAN_EM_PER_CELL *
    Math.min(box.widthMm / Math.max(maxX - minX, MIN_FITTED_UNITS), box.heightMm / (maxY - minY));
  const geometry = {
    text: character,
    fontFamily: glyph.fontFamily,
    shapes: glyph.outlines.map((outline) => createShape(outline)),
    xMm: box.xMm + (box.widthMm - (minX + maxX) * scale) / 2,
    yMm: box.yMm + (box.heightMm - (minY + maxY) * scale) / 2,
    scaleX: scale,
    scaleY: scale,
  };
  return applyInk(geometry, ink);
}
