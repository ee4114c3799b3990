import { translatedOutlineToSvgPath } from '@/render/outline-to-svg-path';
import type { HanGlyph } from '@/sheet/glyph';

/** Returns the path data of `glyph` moved by an offset in em units; empty while it is loading. */
export function glyphToSvgPath(glyph: HanGlyph | undefined, offsetX = 0, offsetY = 0): string {
  return (glyph?.outlines ?? [])
    .map((outline) => translatedOutlineToSvgPath(outline, offsetX, offsetY))
    .join('');
}
