import { useTranslation } from 'react-i18next';

import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { useDatabases } from '@/queries/databases-context';
import { useServices } from '@/services/services-context';
import type { SheetDefinition } from '@/sheet/sheet';

import { createFileName } from './create-file-name';
import { createPdf, type PdfOptions } from './create-pdf';
import { ExportError } from './use-export-job';

type SendPdf = (
  action: 'pdf' | 'print',
  sheets: readonly SheetDefinition[],
  options: PdfOptions,
) => Promise<void>;

/** Returns a task for `useExportJob`: it writes `sheets` as one PDF, then shares or prints it. */
export function useSendPdf(): SendPdf {
  const { t } = useTranslation(['common', 'sheet']);
  const { files, printer } = useServices();
  const { contentDatabase } = useDatabases();

  return async (action, sheets, options) => {
    const result = await createPdf(contentDatabase, sheets, options);
    if (result.status === 'tooManyPages') {
      if (sheets.length === 1) throw new ExportError(t('tooManyPages'));
      const title = formatSheetTitle(sheets[result.sheetIndex]?.title ?? '');
      throw new ExportError(t('sheet:export.sheetTooLong', { title }));
    }

    const fileName = createFileName(options.title, '.pdf');
    const file = await files.writeExport(fileName, 'application/pdf', result.bytes);
    if (action === 'pdf') return files.shareExport(file);
    try {
      await printer.printPdf(file);
    } catch (cause) {
      throw new ExportError(t('sheet:export.printFailed'), { cause });
    }
  };
}
