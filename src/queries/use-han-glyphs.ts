import { loadHanGlyphs } from '@/content/glyphs';
import type { HanGlyph } from '@/sheet/glyph';
import type { FontFamily } from '@/sheet/layout';

import { useContentQuery } from './use-content-query';

/** Returns the glyphs of `text` by character, or undefined until they have loaded. */
export function useHanGlyphs(
  text: string,
  fontFamily: FontFamily = 'kai',
): ReadonlyMap<string, HanGlyph> | undefined {
  return useContentQuery(
    ['hanGlyphs', fontFamily, text],
    (database) => loadHanGlyphs(database, fontFamily, text),
    { showsErrorToast: true },
  ).data;
}
