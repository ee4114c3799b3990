import type { Layout } from '../layout';
import type { Row } from './row';
import { listLatinInks, type Ink } from '../marks/ink';

/** A model, a traced copy and room to write. */
export const MIN_COPIES_PER_ROW = 3;

/** Returns the inks along a row that has room for `copyCount` copies. The last stays free. */
export function listRowInks(layout: Layout, copyCount: number): Ink[] {
  return listLatinInks(layout, Math.min(layout.fadeCount, copyCount - 2));
}

/** Returns a model row, a traced row unless `fadeCount` is 0, and `emptyRow`. */
export function createCopyRows(layout: Layout, createRow: (ink: Ink) => Row, emptyRow: Row): Row[] {
  return [...listRowInks(layout, MIN_COPIES_PER_ROW).map(createRow), emptyRow];
}
