import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeStrip } from '@/components/practice-strip';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { StatusView } from '@/ui/status-view';

interface UnavailableSheetScreenProps {
  reason: 'missing' | 'unreadable' | 'noDraft';
}

export function UnavailableSheetScreen({ reason }: UnavailableSheetScreenProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <StatusView
        illustration={<PracticeStrip character="空" />}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
      >
        <Button label={t('common:goHome')} onPress={() => router.dismissTo('/')} />
      </StatusView>
    </Screen>
  );
}
