import type { UseQueryResult } from '@tanstack/react-query';

import { listLicences, type Licence } from '@/content/licences';
import { useContentQuery } from '@/queries/use-content-query';

export function useLicences(): UseQueryResult<Licence[]> {
  return useContentQuery(['licences'], listLicences);
}
