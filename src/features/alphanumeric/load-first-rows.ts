import type { ContentDatabase } from '@/content/content-database';
import { loadLatinFaces } from '@/content/glyphs';
import { loadPage } from '@/content/sheet-pages';
import type { Box, Page } from '@/sheet/page/page';
import { createPagination } from '@/sheet/page/paginate-sheet';
import type { SheetDefinition } from '@/sheet/sheet';

const MAX_HEIGHT_MM = 135;
const PADDING_MM = 5;

/** Resolves to a page that holds only the first rows of `sheet`, and the crop around them. */
export async function loadFirstRows(
  database: ContentDatabase,
  sheet: SheetDefinition,
): Promise<{ page: Page; crop: Box }> {
  const layout = { ...sheet.layout, showTitle: false, showDate: false };
  const pagination = createPagination({ ...sheet, layout }, await loadLatinFaces(database));
  const { body } = pagination.frame;
  const rows = (pagination.pagePlans[0] ?? []).filter(
    ({ row, yMm }) => yMm + row.heightMm <= body.yMm + MAX_HEIGHT_MM,
  );
  const bottomMm = Math.max(body.yMm, ...rows.map(({ row, yMm }) => yMm + row.heightMm));
  return {
    page: await loadPage(database, { ...pagination, pagePlans: [rows] }, 0),
    crop: {
      xMm: body.xMm - PADDING_MM,
      yMm: body.yMm - PADDING_MM,
      widthMm: body.widthMm + 2 * PADDING_MM,
      heightMm: bottomMm - body.yMm + 2 * PADDING_MM,
    },
  };
}
