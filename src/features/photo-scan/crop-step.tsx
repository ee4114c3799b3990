import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CropRegion } from '@/services/services';
import { useServices } from '@/services/services-context';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { CropArea } from './crop-area';
import { FULL_REGION } from './crop-geometry';
import { scanPhoto, type Scan } from './scan-photo';
import { useBackAction } from './use-back-action';
import type { Photo } from './use-photo-picker';

interface CropStepProps {
  photo: Photo;
  onChangeRegion: (region: CropRegion) => void;
  onPickAgain: () => void;
  onScanned: (scan: Scan | null) => void;
  onBack: () => void;
}

export function CropStep({
  photo,
  onChangeRegion,
  onPickAgain,
  onScanned,
  onBack,
}: CropStepProps): ReactElement {
  const { t } = useTranslation(['photoScan', 'common']);
  const services = useServices();
  const { image, region, source } = photo;
  const scanMutation = useMutation({
    mutationFn: () => scanPhoto(services, image.imageUri, region),
  });
  const hasNoText = scanMutation.data === null;
  const hasFailed = scanMutation.isError || hasNoText;
  useBackAction(onBack);

  function changeRegion(newRegion: CropRegion): void {
    scanMutation.reset();
    onChangeRegion(newRegion);
  }

  const resetButton = !isEqual(region, FULL_REGION) && (
    <TextButton
      text={t('crop.reset')}
      isDisabled={scanMutation.isPending}
      onPress={() => changeRegion(FULL_REGION)}
    />
  );
  const footer = (
    <BottomBar>
      <Button
        variant={hasNoText ? 'primary' : 'secondary'}
        label={t(`pickAgain.${source}`)}
        isDisabled={scanMutation.isPending}
        onPress={onPickAgain}
        className={hasNoText ? 'flex-1' : 'min-w-24'}
      />
      <Button
        variant={hasNoText ? 'secondary' : 'primary'}
        label={t(hasFailed ? 'common:retry' : 'crop.recognize')}
        isBusy={scanMutation.isPending}
        // A callback passed to `mutate` is dropped on unmount, which ignores a late result.
        onPress={() => scanMutation.mutate(undefined, { onSuccess: onScanned })}
        className="flex-1"
      />
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title={t('title')} action={resetButton} />} footer={footer}>
      <CropArea
        image={image}
        region={region}
        isEnabled={!scanMutation.isPending}
        onChange={changeRegion}
      />
      <View className="min-h-[68px] justify-center px-4 pb-3">
        {hasFailed ? (
          <Notice
            variant="error"
            message={t(scanMutation.isError ? 'crop.failed' : 'crop.noText')}
          />
        ) : (
          <Text tone="textMuted" aria-live="polite" className="text-center">
            {t(scanMutation.isPending ? 'crop.recognizing' : 'crop.hint')}
          </Text>
        )}
      </View>
    </Screen>
  );
}
