import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { UserDatabase } from '@/storage/user-database';

import { useDatabases } from './databases-context';
import { toUseQueryOptions, type QueryOptions } from './query-options';

export const USER_QUERY_KEY = ['user'];

/** Reads from `user.db`, and reads again after every `useUserMutation`. */
export function useUserQuery<Data>(
  key: QueryKey,
  read: (database: UserDatabase) => Promise<Data>,
  options: QueryOptions = {},
): UseQueryResult<Data> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: [...USER_QUERY_KEY, ...key],
    queryFn: () => read(userDatabase),
    ...toUseQueryOptions<Data>(options),
  });
}
