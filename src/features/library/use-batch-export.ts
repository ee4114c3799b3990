import { useTranslation } from 'react-i18next';

import { ExportError, useExportJob, type ExportJob } from '@/export/use-export-job';
import { useSendPdf } from '@/export/use-send-pdf';
import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { useDatabases } from '@/queries/databases-context';
import type { Sheet } from '@/sheet/sheet';
import { getSheets } from '@/storage/sheets/get-sheet';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';

export interface BatchExport extends Pick<ExportJob, 'runningAction' | 'progress'> {
  start: (action: 'pdf' | 'print') => void;
}

/** Exports or prints `summaries` in order as one PDF. It names a sheet that it cannot include. */
export function useBatchExport(summaries: readonly SheetSummary[]): BatchExport {
  const { t } = useTranslation('library');
  const { userDatabase } = useDatabases();
  const job = useExportJob();
  const sendPdf = useSendPdf();

  function getTitle(sheetIndex: number): string {
    return formatSheetTitle(summaries[sheetIndex]?.title ?? '');
  }

  function getFileTitle(): string {
    const sheetCount = summaries.length;
    if (sheetCount === 1) return getTitle(0);
    return t('selection.fileTitle', { title: getTitle(0), sheetCount, otherCount: sheetCount - 1 });
  }

  async function loadSheets(): Promise<Sheet[]> {
    const ids = summaries.map(({ id }) => id);
    const results = await getSheets(userDatabase, ids);
    return results.map((result, sheetIndex) => {
      if (result.status === 'found') return result.sheet;
      throw new ExportError(t('selection.unreadable', { title: getTitle(sheetIndex) }));
    });
  }

  return {
    runningAction: job.runningAction,
    progress: job.progress,
    start: (action) =>
      job.start(action, async (onProgress) =>
        sendPdf(action, await loadSheets(), { title: getFileTitle(), onProgress }),
      ),
  };
}
