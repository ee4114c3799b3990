import { useTranslation } from 'react-i18next';

import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { useUserMutation } from '@/queries/use-user-mutation';
import { useServices } from '@/services/services-context';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';
import { duplicateSheet } from '@/storage/sheets/save-sheet';
import { showToast } from '@/ui/toast-store';

/** Returns a function that saves a copy of a sheet, and reports the result in a toast. */
export function useDuplicateSheet(): (sheet: SheetSummary) => void {
  const { t } = useTranslation('library');
  const { clock, system } = useServices();
  const { mutate } = useUserMutation(
    (database, sheet: SheetSummary) => {
      const title = t('copyTitle', { title: formatSheetTitle(sheet.title) });
      return duplicateSheet(database, sheet.id, { id: system.createUuid(), title }, clock.getNow());
    },
    {
      onSuccess: ({ status }, sheet) => {
        const title = formatSheetTitle(sheet.title);
        if (status === 'found') showToast({ variant: 'success', message: t('duplicated') });
        else showToast({ variant: 'error', message: t('duplicateFailed', { title }) });
      },
    },
  );
  return mutate;
}
