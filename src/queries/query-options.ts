import { keepPreviousData, type UseQueryOptions } from '@tanstack/react-query';

export interface QueryOptions {
  isEnabled?: boolean;
  /** Keeps the result of the previous key on screen while the result of a new key loads. */
  keepsPreviousData?: boolean;
  /** How long an unused result stays cached. Use 0 for keys that change with every edit. */
  cacheTimeMs?: number;
  /** True where the caller has no error state. A toast then reports a failure and offers a retry. */
  showsErrorToast?: boolean;
}

const DEFAULT_CACHE_TIME_MS = 60_000;

export function toUseQueryOptions<Data>({
  isEnabled = true,
  keepsPreviousData = false,
  cacheTimeMs = DEFAULT_CACHE_TIME_MS,
  showsErrorToast = false,
}: QueryOptions): Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime' | 'meta'> {
  return {
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    gcTime: cacheTimeMs,
    meta: { showsErrorToast },
  };
}
