import { notifyManager, useQueryClient, type QueryCache } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refetchFailedQueries } from '@/queries/refetch-failed-queries';
import { dismissToast, showToast } from '@/ui/toast-store';

/** The toast can be the only way to enable "Next", so it outlasts any visit to a screen. */
const TOAST_TIMEOUT_MS = 3_600_000;

/** Counts each attempt, so that the result changes when a retry fails too. */
function countFailures(queryCache: QueryCache): number {
  const failedQueries = queryCache.findAll({
    predicate: (query) =>
      query.state.status === 'error' && query.meta?.showsErrorToast === true && query.isActive(),
  });
  return sumBy(failedQueries, (query) => query.state.errorUpdateCount);
}

/** Shows one toast for as long as a mounted query with `showsErrorToast` has failed. */
export function useReadFailureToast(): void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    const queryCache = queryClient.getQueryCache();
    return queryCache.subscribe(({ query }) => {
      // Counting visits every query, so the events of a query that has never failed are skipped.
      if (query.state.errorUpdateCount === 0) return;
      notifyManager.schedule(() => setFailureCount(countFailures(queryCache)));
    });
  }, [queryClient]);

  useEffect(() => {
    if (failureCount === 0) return;
    const toastId = showToast({
      variant: 'error',
      message: t('readFailed.partial'),
      action: { label: t('readFailed.reload'), onPress: () => refetchFailedQueries(queryClient) },
      timeoutMs: TOAST_TIMEOUT_MS,
    });
    return (): void => dismissToast(toastId);
  }, [failureCount, queryClient, t]);
}
