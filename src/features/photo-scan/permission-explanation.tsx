import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImageSource } from '@/services/services';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { StatusIcon } from '@/ui/status-icon';
import { StatusView } from '@/ui/status-view';
import { showToast } from '@/ui/toast-store';

export function PermissionExplanation({
  deniedSource,
}: {
  deniedSource: ImageSource | 'both';
}): ReactElement {
  const { t } = useTranslation('photoScan');
  const { system } = useServices();

  function openSystemSettings(): void {
    system
      .openSettings()
      .catch(() => showToast({ variant: 'error', message: t('denied.openSettingsFailed') }));
  }

  return (
    <StatusView
      illustration={<StatusIcon icon={CameraOff} />}
      title={t(`denied.${deniedSource}`)}
      message={t('denied.message')}
    >
      <Button
        variant={deniedSource === 'both' ? 'primary' : 'secondary'}
        label={t('denied.openSettings')}
        onPress={openSystemSettings}
      />
      <Button
        variant="secondary"
        label={t('denied.typeInstead')}
        onPress={() => router.navigate('/free-text')}
      />
    </StatusView>
  );
}
