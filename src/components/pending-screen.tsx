import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

interface PendingScreenProps {
  query: UseQueryResult;
  title?: string;
}

/** The loading and error states of a screen whose header and footer depend on `query`. */
export function PendingScreen({ query, title }: PendingScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
