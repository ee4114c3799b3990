import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { useUserMutation } from '@/queries/use-user-mutation';
import { deleteSheet, restoreSheet, type SheetSnapshot } from '@/storage/sheets/delete-sheet';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';
import { showToast } from '@/ui/toast-store';

const UNDO_TIMEOUT_MS = 5000;
/** The toast holds the only copy of the sheet, so it stays long enough to free some storage. */
const UNDO_RETRY_TIMEOUT_MS = 120_000;

/** Resolves to whether the sheet is deleted. */
export type DeleteSheet = (sheet: SheetSummary) => Promise<boolean>;

/** Returns a function that deletes a sheet at once, and offers to restore it in a toast. */
export function useDeleteSheet(): DeleteSheet {
  const { t } = useTranslation(['library', 'common']);
  const { mutateAsync: deleteById } = useUserMutation(deleteSheet, { showsErrorToast: false });
  const { mutateAsync: restore } = useUserMutation(restoreSheet, { showsErrorToast: false });

  return useCallback(
    async (sheet) => {
      const title = formatSheetTitle(sheet.title);

      function undoDeletion(snapshot: SheetSnapshot): void {
        restore(snapshot).catch(() =>
          showToast({
            variant: 'error',
            message: t('undoFailed', { title }),
            action: { label: t('common:retry'), onPress: () => undoDeletion(snapshot) },
            timeoutMs: UNDO_RETRY_TIMEOUT_MS,
          }),
        );
      }

      try {
        const snapshot = await deleteById(sheet.id);
        if (snapshot) {
          showToast({
            variant: 'success',
            message: t('deleted', { title }),
            action: { label: t('undo'), onPress: () => undoDeletion(snapshot) },
            timeoutMs: UNDO_TIMEOUT_MS,
          });
        }
        return true;
      } catch {
        showToast({ variant: 'error', message: t('deleteFailed', { title }) });
        return false;
      }
    },
    [deleteById, restore, t],
  );
}
