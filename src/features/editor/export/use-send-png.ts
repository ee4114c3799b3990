import { zipSync } from 'fflate';
import { useState } from 'react';
import type { View } from 'react-native';

import { loadPage } from '@/content/sheet-pages';
import { createFileName } from '@/export/create-file-name';
import type { PdfProgress } from '@/export/create-pdf';
import { useDatabases } from '@/queries/databases-context';
import type { ExportFile } from '@/services/services';
import { useServices } from '@/services/services-context';
import type { Pagination } from '@/sheet/page/paginate-sheet';

import type { OffscreenPageProps } from './offscreen-page';

/** A page index, or every page. */
export type PngScope = number | 'all';

type OnProgress = (progress: PdfProgress) => void;
type CaptureRequest = OffscreenPageProps & { pageIndex: number };

interface PngSender {
  /** A task for `useExportJob`: it shares one page as a PNG, or all pages as a ZIP of PNGs. */
  sendPng: (pagination: Pagination, scope: PngScope, onProgress: OnProgress) => Promise<void>;
  /** The caller renders this as an `OffscreenPage`, keyed by `pageIndex`. */
  captureRequest: CaptureRequest | null;
}

/** Page numbers are padded to the same length, so that the names sort in page order. */
function createPngName({ sheet, pageCount }: Pagination, pageIndex: number): string {
  const pageNumber = String(pageIndex + 1).padStart(String(pageCount).length, '0');
  return createFileName(sheet.title, pageCount === 1 ? '.png' : `-${pageNumber}.png`);
}

export function useSendPng(): PngSender {
  const { files, pageCapture } = useServices();
  const { contentDatabase } = useDatabases();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);

  async function capturePage(pagination: Pagination, pageIndex: number): Promise<Uint8Array> {
    const page = await loadPage(contentDatabase, pagination, pageIndex);
    const view = await new Promise<View>((onDrawn) =>
      setCaptureRequest({ page, pageIndex, onDrawn }),
    );
    return pageCapture.capturePng(view).finally(() => setCaptureRequest(null));
  }

  async function writePng(pagination: Pagination, pageIndex: number): Promise<ExportFile> {
    const bytes = await capturePage(pagination, pageIndex);
    return files.writeExport(createPngName(pagination, pageIndex), 'image/png', bytes);
  }

  async function writeZip(pagination: Pagination, onProgress: OnProgress): Promise<ExportFile> {
    const { sheet, pageCount } = pagination;
    const entries: Record<string, Uint8Array> = {};
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      onProgress({ completedPageCount: pageIndex, pageCount });
      entries[createPngName(pagination, pageIndex)] = await capturePage(pagination, pageIndex);
    }
    onProgress({ completedPageCount: pageCount, pageCount });
    // Level 0 stores each entry: a PNG is already compressed.
    const bytes = zipSync(entries, { level: 0 });
    return files.writeExport(createFileName(sheet.title, '.zip'), 'application/zip', bytes);
  }

  return {
    captureRequest,
    async sendPng(pagination, scope, onProgress) {
      const file = scope === 'all' ? writeZip(pagination, onProgress) : writePng(pagination, scope);
      await files.shareExport(await file);
    },
  };
}
