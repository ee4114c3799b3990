import { maxBy, partition, sumBy } from 'es-toolkit';

import { createShape } from '../geometry/outline';
import { EM_UNITS, type HanGlyph, type LatinFace, type Outline } from '../glyph';
import type { Mark } from '../page/page';
import type { LabelElement } from '../page/page-element';
import { wrapWords } from '../rows/wrap-words';

const HAN_ADVANCE_UNITS = 1120;
const LINE_HEIGHT_UNITS = 1100;
/** Latin letters at this scale and baseline look level with regular script. */
const LATIN_SCALE = 0.82;
const LATIN_BASELINE_UNITS = 810;
const LINE_COUNTS = [1, 2, 3];
/** Line breaks are uneven, so wrapped lines need more than an equal share of the text's width. */
const WRAP_WIDTH_FACTOR = 1.1;
const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const WORD_PATTERN = /[!-~]+ ?|. ?/gu;

/** `advance` is in the units of a Han em box, also for a Latin glyph. */
interface LabelGlyph {
  character: string;
  outlines: readonly Outline[];
  advance: number;
  isHan: boolean;
}

interface LabelFonts {
  hanGlyphs: ReadonlyMap<string, HanGlyph>;
  latinFace: LatinFace;
}

/** Removes the characters that neither font has, such as emoji, and collapses whitespace. */
function getPrintableText(text: string, { hanGlyphs, latinFace }: LabelFonts): string {
  return text
    .replace(/\S/gu, (character) =>
      latinFace.glyphs.has(character) || hanGlyphs.has(character) ? character : '',
    )
    .replace(/\s+/g, ' ')
    .trim();
}

function listLabelGlyphs(text: string, { hanGlyphs, latinFace }: LabelFonts): LabelGlyph[] {
  return [...text].flatMap((character): LabelGlyph[] => {
    const latinGlyph = latinFace.glyphs.get(character);
    if (latinGlyph) {
      const advance = latinGlyph.advanceWidth * LATIN_SCALE;
      return [{ character, outlines: [latinGlyph.outline], advance, isHan: false }];
    }
    const outlines = hanGlyphs.get(character)?.outlines;
    return outlines ? [{ character, outlines, advance: HAN_ADVANCE_UNITS, isHan: true }] : [];
  });
}

function getLineWidth(glyphs: readonly LabelGlyph[]): number {
  return sumBy(glyphs, (glyph) => glyph.advance);
}

/** Returns the line breaking that shows the text largest, with its millimetres per unit. */
function fitLines(
  { box, maxEmMm }: LabelElement,
  words: LabelGlyph[][],
): { lines: LabelGlyph[][]; scale: number } | undefined {
  const textWidth = getLineWidth(words.flat());
  const fitsOneLine = (textWidth * maxEmMm) / EM_UNITS <= box.widthMm;
  const candidates = (fitsOneLine ? [1] : LINE_COUNTS).map((lineCount) => {
    const maxWidth = (textWidth * WRAP_WIDTH_FACTOR) / lineCount;
    const lines = wrapWords(words, maxWidth, (glyph) => glyph.advance);
    const scale = Math.min(
      maxEmMm / EM_UNITS,
      box.widthMm / Math.max(...lines.map(getLineWidth)),
      box.heightMm / (lines.length * LINE_HEIGHT_UNITS),
    );
    return { lines, scale };
  });
  return maxBy(candidates, (candidate) => candidate.scale);
}

/** Returns a mark for the Han glyphs of a line and another for its Latin glyphs. */
function createLineMarks(
  { box, role, color, align }: LabelElement,
  line: readonly LabelGlyph[],
  topMm: number,
  scale: number,
): Mark[] {
  const xMm = box.xMm + (box.widthMm - getLineWidth(line) * scale) * ALIGN_FRACTIONS[align];
  let nextX = 0;
  const positionedGlyphs = line.map(({ character, outlines, advance, isHan }) => {
    nextX += advance;
    return { character, outlines, isHan, x: nextX - advance };
  });
  const createMark = (glyphs: typeof positionedGlyphs, fontScale: number, y: number): Mark => ({
    role,
    color,
    text: glyphs.map((glyph) => glyph.character).join(''),
    shapes: glyphs.flatMap(({ outlines, x }) =>
      outlines
        .filter(({ length }) => length > 0)
        .map((outline) => createShape(outline, x / fontScale)),
    ),
    xMm,
    yMm: topMm + y * scale,
    scaleX: scale * fontScale,
    scaleY: scale * fontScale,
  });
  const [hanGlyphs, latinGlyphs] = partition(positionedGlyphs, (glyph) => glyph.isHan);
  return [
    createMark(hanGlyphs, 1, (LINE_HEIGHT_UNITS - EM_UNITS) / 2),
    createMark(latinGlyphs, LATIN_SCALE, LATIN_BASELINE_UNITS),
  ];
}

export function createLabelMarks(label: LabelElement, fonts: LabelFonts): Mark[] {
  const text = getPrintableText(label.text, fonts);
  if (text === '') return [];
  const words = (text.match(WORD_PATTERN) ?? []).map((word) => listLabelGlyphs(word, fonts));
  const fit = fitLines(label, words);
  if (!fit) return [];
  const lineHeightMm = LINE_HEIGHT_UNITS * fit.scale;
  const topMm = label.box.yMm + (label.box.heightMm - fit.lines.length * lineHeightMm) / 2;
  return fit.lines.flatMap((line, lineIndex) =>
    createLineMarks(label, line, topMm + lineIndex * lineHeightMm, fit.scale),
  );
}
