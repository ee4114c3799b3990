import { createShape } from '../geometry/outline';
import type { LatinFace } from '../glyph';
import type { Shape } from '../page/page';

/** Returns the advance of `character` in font units, or 0 if `face` has no glyph for it. */
export function getAdvanceWidth(face: LatinFace, character: string): number {
  return face.glyphs.get(character)?.advanceWidth ?? 0;
}

/** Sets `text` on a baseline from the origin. */
export function shapeLatinText(face: LatinFace, text: string): { shapes: Shape[]; width: number } {
  const shapes: Shape[] = [];
  let width = 0;
  for (const character of text) {
    const outline = face.glyphs.get(character)?.outline ?? [];
    if (outline.length > 0) shapes.push(createShape(outline, width));
    width += getAdvanceWidth(face, character);
  }
  return { shapes, width };
}
