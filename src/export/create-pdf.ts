import { delay, sumBy } from 'es-toolkit';

import type { ContentDatabase } from '@/content/content-database';
import { loadPage, loadPagination } from '@/content/sheet-pages';
import type { Pagination } from '@/sheet/page/paginate-sheet';
import type { SheetDefinition } from '@/sheet/sheet';

/** A shorter interval keeps the UI more responsive; each yield costs up to a frame on a phone. */
const YIELD_INTERVAL_MS = 50;

export interface PdfProgress {
  completedPageCount: number;
  pageCount: number;
}

export interface PdfOptions {
  /** Stored in the document's metadata. */
  title: string;
  /** Called after each page. */
  onProgress?: (progress: PdfProgress) => void;
}

type PdfResult =
  | { status: 'ok'; bytes: Uint8Array; pageCount: number }
  | { status: 'tooManyPages'; sheetIndex: number };

/** Writes `sheets` in order into one PDF. The page limit applies to each sheet, not to the total. */
export async function createPdf(
  database: ContentDatabase,
  sheets: readonly SheetDefinition[],
  { title, onProgress }: PdfOptions,
): Promise<PdfResult> {
  if (sheets.length === 0) throw new RangeError('sheets must not be empty');
  let lastYieldMs = Date.now();
  async function yieldIfDue(): Promise<void> {
    if (Date.now() - lastYieldMs < YIELD_INTERVAL_MS) return;
    await delay(0);
    lastYieldMs = Date.now();
  }

  const paginations: Pagination[] = [];
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const result = await loadPagination(database, sheet);
    if (result.status === 'tooManyPages') return { status: 'tooManyPages', sheetIndex };
    paginations.push(result.pagination);
    await yieldIfDue();
  }

  // Imported on first use, so that the app starts without evaluating the PDF library.
  const { createPdfWriter } = await import('@/render/pdf/pdf-writer');
  const writer = await createPdfWriter(title);
  const pageCount = sumBy(paginations, (pagination) => pagination.pageCount);
  let completedPageCount = 0;
  for (const pagination of paginations) {
    for (let pageIndex = 0; pageIndex < pagination.pageCount; pageIndex++) {
      writer.addPage(await loadPage(database, pagination, pageIndex));
      completedPageCount++;
      onProgress?.({ completedPageCount, pageCount });
      await yieldIfDue();
    }
  }
  return { status: 'ok', bytes: await writer.save(), pageCount };
}
