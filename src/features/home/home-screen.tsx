import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/tab-header';
import { Screen } from '@/ui/screen';
import { ScrollContent } from '@/ui/scroll-content';

import { CheckInStatus } from './check-in-status';
import { RecentSheets } from './recent-sheets';
import { SourceTiles } from './source-tiles';
import { TextbookCard } from './textbook-card';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('appName')} action={<CheckInStatus />} />}>
      <ScrollContent>
        <TextbookCard />
        <SourceTiles />
        <RecentSheets />
      </ScrollContent>
    </Screen>
  );
}
