import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { PermissionExplanation } from './permission-explanation';
import { ScanIntroduction } from './scan-introduction';
import { IMAGE_SOURCES } from './use-denied-sources';
import type { PhotoPicker } from './use-photo-picker';

const SOURCE_ICONS = { camera: Camera, library: Images };

export function StartStep({ picker }: { picker: PhotoPicker }): ReactElement {
  const { t } = useTranslation('photoScan');
  const { deniedSources, pendingSource, errorMessage, pickPhoto } = picker;
  const deniedSource = deniedSources.length > 1 ? 'both' : deniedSources[0];
  const primarySource = IMAGE_SOURCES.find((source) => !deniedSources.includes(source));

  // A denied source stays enabled, because Android can prompt again after one refusal.
  const footer = (
    <BottomBar>
      <View className="flex-1 gap-2">
        {errorMessage !== null && <Notice variant="error" message={errorMessage} />}
        {IMAGE_SOURCES.map((source) => (
          <Button
            key={source}
            variant={source === primarySource ? 'primary' : 'secondary'}
            icon={SOURCE_ICONS[source]}
            label={t(`pick.${source}`)}
            isBusy={source === pendingSource}
            onPress={() => pickPhoto(source)}
          />
        ))}
      </View>
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={footer}>
      <ScrollView contentContainerClassName="grow">
        {deniedSource ? (
          <PermissionExplanation deniedSource={deniedSource} />
        ) : (
          <ScanIntroduction />
        )}
      </ScrollView>
    </Screen>
  );
}
