import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';

import { useClearAllData } from './use-clear-all-data';

export function ClearDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { clearAllData, isPending, failedStep } = useClearAllData(() => {
    onClose();
    showToast({ variant: 'success', message: t('clear.done') });
  });
  // After the data is deleted, there is nothing left to confirm or to cancel.
  const isDataDeleted = failedStep === 'files';
  return (
    <Dialog
      title={t(isDataDeleted ? 'clear.action' : 'clear.title')}
      onClose={isPending ? noop : onClose}
      actions={
        <>
          <Button
            label={t(failedStep ? 'common:retry' : 'clear.confirm')}
            isBusy={isPending}
            onPress={clearAllData}
          />
          <Button
            variant="secondary"
            label={t(isDataDeleted ? 'common:close' : 'common:cancel')}
            isDisabled={isPending}
            onPress={onClose}
          />
        </>
      }
    >
      {failedStep && <Notice variant="error" message={t(`clear.${failedStep}Failed`)} />}
      {!isDataDeleted && <Text tone="textMuted">{t('clear.message')}</Text>}
    </Dialog>
  );
}
