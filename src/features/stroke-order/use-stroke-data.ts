import type { UseQueryResult } from '@tanstack/react-query';

import { getStrokeData, type StrokeData } from '@/content/stroke-data';
import { useContentQuery } from '@/queries/use-content-query';

/** `data` is null for a character without stroke data. */
export function useStrokeData(character: string | undefined): UseQueryResult<StrokeData | null> {
  return useContentQuery(['strokeData', character], async (database) =>
    character === undefined ? null : getStrokeData(database, character),
  );
}
