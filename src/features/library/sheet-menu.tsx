import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { useSheetPreview } from '@/queries/use-sheet-preview';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

import type { DeleteSheet } from './use-delete-sheet';

interface SheetMenuProps {
  sheet: SheetSummary;
  onDuplicate: (sheet: SheetSummary) => void;
  onDelete: DeleteSheet;
  onClose: () => void;
}

/** The actions of one row, and the accessible alternative to its swipe. */
export function SheetMenu({ sheet, onDuplicate, onDelete, onClose }: SheetMenuProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const isUnreadable = useSheetPreview(sheet).data?.status === 'unreadable';
  return (
    <Dialog
      title={formatSheetTitle(sheet.title)}
      message={isUnreadable ? t('menu.unreadable') : undefined}
      onClose={onClose}
      actions={
        <>
          {!isUnreadable && (
            <Button
              variant="secondary"
              icon={Copy}
              label={t('menu.duplicate')}
              onPress={() => {
                onClose();
                onDuplicate(sheet);
              }}
            />
          )}
          <Button
            variant="destructive"
            icon={Trash}
            label={t('menu.delete')}
            onPress={() => {
              onClose();
              void onDelete(sheet);
            }}
          />
          <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    />
  );
}
