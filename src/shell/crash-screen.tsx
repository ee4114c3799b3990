import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/ui/error-view';
import { Screen } from '@/ui/screen';

/** Shown in place of the app after an error during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorView
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
