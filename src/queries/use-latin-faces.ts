import { loadLatinFaces } from '@/content/glyphs';
import type { LatinFaces } from '@/sheet/glyph';

import { useContentQuery } from './use-content-query';

/** Returns undefined until the faces have loaded. */
export function useLatinFaces(): LatinFaces | undefined {
  return useContentQuery(['latinFaces'], loadLatinFaces, { showsErrorToast: true }).data;
}
