import { formatTranslatedSvgPath } from '@/render/format-svg-path';
import type { HanGlyph } from '@/sheet/glyph';

/** Returns the path data of `glyph` moved by an offset in em units; empty while it is loading. */
export function formatGlyphPath(glyph: HanGlyph | undefined, offsetX = 0, offsetY = 0): string {
  return (glyph?.outlines ?? [])
    .map((outline) => formatTranslatedSvgPath(outline, offsetX, offsetY))
    .join('');
}
