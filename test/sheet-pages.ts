import { range, round } from 'es-toolkit';

import type { ContentDatabase } from '@/content/content-database';
import { loadPage, loadPagination } from '@/content/sheet-pages';
import { getOutlineBounds } from '@/sheet/geometry/outline';
import { DEFAULT_LAYOUT, type Layout } from '@/sheet/layout';
import type { Mark, MarkRole, Page } from '@/sheet/page/page';
import type { SheetDefinition } from '@/sheet/sheet';
import type { HanContent, SheetContent } from '@/sheet/sheet-content';

import { buildHanContent } from './build-sheet';
import { openContentDatabase } from '../scripts/content/open-content-database';

let databasePromise: Promise<ContentDatabase> | undefined;

/** Opens the real content once per test file. */
export function getContentDatabase(): Promise<ContentDatabase> {
  databasePromise ??= openContentDatabase();
  return databasePromise;
}

/** Returns Han content from `text` and space-separated `pinyin`. */
export function buildText(
  text: string,
  pinyin = '',
  overrides: Partial<HanContent> = {},
): HanContent {
  return buildHanContent({ text, readings: pinyin.split(' '), ...overrides });
}

export function defineSheet(
  content: SheetContent,
  layout: Partial<Layout> = {},
  title = '练习',
): SheetDefinition {
  return { title, content, layout: { ...DEFAULT_LAYOUT, ...layout } };
}

export async function loadAllPages(sheet: SheetDefinition): Promise<Page[]> {
  const database = await getContentDatabase();
  const result = await loadPagination(database, sheet);
  if (result.status !== 'ok') throw new Error(`The sheet has ${result.pageCount} pages`);
  const { pagination } = result;
  return Promise.all(
    range(pagination.pageCount).map((index) => loadPage(database, pagination, index)),
  );
}

export async function loadFirstPage(...definition: Parameters<typeof defineSheet>): Promise<Page> {
  const [page] = await loadAllPages(defineSheet(...definition));
  if (!page) throw new Error('The sheet has no page');
  return page;
}

export function listMarks({ marks }: Pick<Page, 'marks'>, ...roles: MarkRole[]): Mark[] {
  return marks.filter((mark) => roles.includes(mark.role));
}

export function listMarkTexts(page: Pick<Page, 'marks'>, ...roles: MarkRole[]): string[] {
  return listMarks(page, ...roles).map((mark) => mark.text);
}

/** Returns the extent of `mark` on the page, in millimetres to one decimal place. */
export function getMarkBounds(mark: Mark): Record<'left' | 'top' | 'right' | 'bottom', number> {
  const xs: number[] = [];
  const ys: number[] = [];
  for (const { outline, offsetX, offsetY } of mark.shapes) {
    const { minX, minY, maxX, maxY } = getOutlineBounds([outline]);
    xs.push(minX + offsetX, maxX + offsetX);
    ys.push(minY + offsetY, maxY + offsetY);
  }
  return {
    left: round(mark.xMm + Math.min(...xs) * mark.scaleX, 1),
    top: round(mark.yMm + Math.min(...ys) * mark.scaleY, 1),
    right: round(mark.xMm + Math.max(...xs) * mark.scaleX, 1),
    bottom: round(mark.yMm + Math.max(...ys) * mark.scaleY, 1),
  };
}

/** Returns each row of cells as a string: its characters in their columns, and `_` for no glyph. */
export function formatCellRows(page: Page): string[] {
  const characters = listMarks(page, 'model', 'trace').map((mark) => {
    const { left, top, right, bottom } = getMarkBounds(mark);
    return { text: mark.text, x: (left + right) / 2, y: (top + bottom) / 2 };
  });
  const borders = listMarks(page, 'border').filter((mark) => mark.text !== '');
  return borders.map(getMarkBounds).map(({ left, top, right, bottom }) => {
    const size = bottom - top;
    const cellTexts = range(Math.round((right - left) / size)).map((column) =>
      characters
        .filter(({ x, y }) => y > top && y < bottom && Math.floor((x - left) / size) === column)
        .map(({ text }) => text)
        .join(''),
    );
    return cellTexts.map((text) => (text.length > 1 ? `[${text}]` : text || '_')).join('');
  });
}
