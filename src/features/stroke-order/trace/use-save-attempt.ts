import { useEffect, useState } from 'react';

import { useUserMutation } from '@/queries/use-user-mutation';
import { useServices } from '@/services/services-context';
import { insertTraceAttempt } from '@/storage/trace-attempts';
import type { TraceResult } from '@/strokes/trace-session';

/** Saves one attempt per mount. Its id is fixed, so that a retry cannot add a second. */
export function useSaveAttempt(
  character: string,
  { strokesTotal, strokesCorrect, misses }: TraceResult,
): { hasFailed: boolean; retry: () => void } {
  const { system, clock } = useServices();
  const [attempt] = useState(() => ({
    id: system.createUuid(),
    character,
    strokesTotal,
    strokesCorrect,
    misses,
    createdAt: clock.getNow(),
  }));
  const { mutate, isError } = useUserMutation(insertTraceAttempt, { showsErrorToast: false });
  useEffect(() => mutate(attempt), [attempt, mutate]);
  return { hasFailed: isError, retry: () => mutate(attempt) };
}
