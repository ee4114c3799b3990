import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { refetchFailedQueries } from '@/queries/refetch-failed-queries';
import { ErrorView } from '@/ui/error-view';
import { LoadingView } from '@/ui/loading-view';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  if (query.isPending) return <LoadingView />;
  if (query.isError) {
    return (
      <ErrorView
        title={t('readFailed.title')}
        message={t('readFailed.message')}
        onRetry={() => refetchFailedQueries(queryClient)}
      />
    );
  }
  return <>{children(query.data)}</>;
}
