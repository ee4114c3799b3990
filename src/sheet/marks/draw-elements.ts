import { mapValues } from 'es-toolkit/map';

import type { HanGlyph, LatinFaces } from '../glyph';
import type { FontFamily } from '../layout';
import { createCharacterMarks, joinStrokes } from './character-marks';
import { createLabelMarks } from './label-marks';
import { createStrokeStepMarks } from './stroke-step-marks';
import type { Mark, MarkRole } from '../page/page';
import { isMark, type PageElement } from '../page/page-element';

type HanGlyphsByFamily = ReadonlyMap<FontFamily, ReadonlyMap<string, HanGlyph>>;

const NO_GLYPHS: ReadonlyMap<string, HanGlyph> = new Map();
const ASCII_PATTERN = /[ -~]/g;

/** Lines from the faintest to the strongest, so that the stronger one covers a shared edge. */
const LINE_ROLES: readonly MarkRole[] = ['unusedCell', 'guide', 'ruling', 'border', 'baseline'];

/** Returns the Han glyphs that `elements` need. Labels and stroke steps are in regular script. */
export function listRequiredGlyphs(elements: readonly PageElement[]): Map<FontFamily, Set<string>> {
  const charactersByFamily = new Map<FontFamily, Set<string>>();
  for (const element of elements) {
    if (isMark(element)) continue;
    const fontFamily = element.kind === 'character' ? element.fontFamily : 'kai';
    const text =
      element.kind === 'label' ? element.text.replace(ASCII_PATTERN, '') : element.character;
    for (const character of text) {
      const characters = charactersByFamily.get(fontFamily) ?? new Set();
      charactersByFamily.set(fontFamily, characters.add(character));
    }
  }
  return charactersByFamily;
}

/** A PDF stores each outline once, so a glyph is one outline unless steps need its strokes. */
function joinGlyphsWithoutSteps(
  hanGlyphs: HanGlyphsByFamily,
  elements: readonly PageElement[],
): HanGlyphsByFamily {
  const stepCharacters = new Set<string>();
  for (const element of elements) {
    if (!isMark(element) && element.kind === 'strokeSteps') stepCharacters.add(element.character);
  }
  return mapValues(new Map(hanGlyphs), (glyphs) =>
    mapValues(new Map(glyphs), (glyph) =>
      stepCharacters.has(glyph.character) ? glyph : joinStrokes(glyph),
    ),
  );
}

function drawElement(
  element: PageElement,
  hanGlyphs: HanGlyphsByFamily,
  latinFaces: LatinFaces,
): Mark[] {
  if (isMark(element)) return [element];
  const kaiGlyphs = hanGlyphs.get('kai') ?? NO_GLYPHS;
  switch (element.kind) {
    case 'label':
      return createLabelMarks(element, { hanGlyphs: kaiGlyphs, latinFace: latinFaces.pinyin });
    case 'strokeSteps': {
      const glyph = kaiGlyphs.get(element.character);
      return glyph ? createStrokeStepMarks(element, glyph) : [];
    }
    case 'character': {
      const glyph = hanGlyphs.get(element.fontFamily)?.get(element.character);
      return glyph ? createCharacterMarks(element, glyph) : [];
    }
  }
}

/** Hollow copies lie below the lines, which their white interior would hide; all else is above. */
function sortIntoLayers(marks: readonly Mark[]): Mark[] {
  const hollowCopies: Mark[] = [];
  const lineLayers: Mark[][] = LINE_ROLES.map(() => []);
  const foreground: Mark[] = [];
  marks.forEach((mark, index) => {
    const isHollow = mark.role === 'traceInterior' || marks[index + 1]?.role === 'traceInterior';
    const layer = isHollow
      ? hollowCopies
      : (lineLayers[LINE_ROLES.indexOf(mark.role)] ?? foreground);
    layer.push(mark);
  });
  return [...hollowCopies, ...lineLayers.flat(), ...foreground];
}

/** Returns the marks of `elements` in painting order. A character without a glyph has none. */
export function drawElements(
  elements: readonly PageElement[],
  hanGlyphs: HanGlyphsByFamily,
  latinFaces: LatinFaces,
): Mark[] {
  const pageGlyphs = joinGlyphsWithoutSteps(hanGlyphs, elements);
  const marks = elements.flatMap((element) => drawElement(element, pageGlyphs, latinFaces));
  return sortIntoLayers(marks.filter((mark) => mark.shapes.length > 0));
}
