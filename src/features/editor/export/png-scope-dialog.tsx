import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

interface PngScopeDialogProps {
  onSelectPage: () => void;
  onSelectAll: () => void;
  onClose: () => void;
}

export function PngScopeDialog({
  onSelectPage,
  onSelectAll,
  onClose,
}: PngScopeDialogProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <Dialog
      title={t('export.png')}
      message={t('export.pngMessage')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('export.thisPage')} onPress={onSelectPage} />
          <Button variant="secondary" label={t('export.allPages')} onPress={onSelectAll} />
          <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    />
  );
}
