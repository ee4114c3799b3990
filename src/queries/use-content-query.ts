import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { ContentDatabase } from '@/content/content-database';

import { useDatabases } from './databases-context';
import { toUseQueryOptions, type QueryOptions } from './query-options';

/** Reads from `content.db`. `key` must include every value that `read` depends on. */
export function useContentQuery<Data>(
  key: QueryKey,
  read: (database: ContentDatabase) => Promise<Data>,
  options: QueryOptions = {},
): UseQueryResult<Data> {
  const { contentDatabase } = useDatabases();
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: () => read(contentDatabase),
    ...toUseQueryOptions<Data>(options),
  });
}
