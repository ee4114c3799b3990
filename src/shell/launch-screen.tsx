import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useColorScheme, View } from 'react-native';

import { NewerDatabaseError } from '@/storage/apply-migrations';
import { ErrorView } from '@/ui/error-view';
import { LoadingView } from '@/ui/loading-view';
import { Screen } from '@/ui/screen';

import darkSplashImage from '../../assets/splash-dark.png';
import lightSplashImage from '../../assets/splash-light.png';

/** Equal to the splash screen's `imageWidth` in app.json, so that the seal does not move. */
const SEAL_SIZE = 160;

interface LaunchScreenProps {
  error: Error | null;
  onRetry: () => void;
}

export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement {
  const { t } = useTranslation();
  const splashImage = useColorScheme() === 'dark' ? darkSplashImage : lightSplashImage;
  if (error) {
    const cause = error instanceof NewerDatabaseError ? 'newer' : 'failed';
    return (
      <Screen>
        <ErrorView
          title={t(`launch.${cause}Title`)}
          message={t(`launch.${cause}Message`)}
          onRetry={onRetry}
        />
      </Screen>
    );
  }
  return (
    <View className="flex-1 items-center bg-background">
      <View className="flex-1" />
      <Image aria-hidden source={splashImage} style={{ width: SEAL_SIZE, height: SEAL_SIZE }} />
      <View className="flex-1">
        <LoadingView message={t('launch.preparing')} />
      </View>
    </View>
  );
}
