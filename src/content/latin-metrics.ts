import type { LatinFaces } from '@/sheet/glyph';

/** Height of a lower-case x in each Latin face, in em units. */
export const LATIN_X_HEIGHTS: Record<keyof LatinFaces, number> = { pinyin: 510, english: 426 };
