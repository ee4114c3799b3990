import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { StatusView } from '@/ui/status-view';

import { PracticeStrip } from './practice-strip';

/** Shown for an unknown route, and for a route whose parameter names nothing. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusView illustration={<PracticeStrip character="无" />} title={t('notFound')}>
        <Button label={t('goHome')} onPress={() => router.dismissTo('/')} />
      </StatusView>
    </Screen>
  );
}
