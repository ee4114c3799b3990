import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

/** The loading and error states of a screen whose title and footer depend on `query`. */
export function PendingScreen({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={null} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
