import type { QueryClient } from '@tanstack/react-query';

/** Reads usually fail together, so one retry repeats every failed read that a screen still uses. */
export function refetchFailedQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.status === 'error',
  });
}
