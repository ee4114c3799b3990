import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { UserDatabase } from '@/storage/user-database';
import { showToast } from '@/ui/toast-store';

import { useDatabases } from './databases-context';
import { USER_QUERY_KEY } from './use-user-query';

interface UserMutationOptions<Result, Variables> {
  onSuccess?: (result: Result, variables: Variables) => void;
  /** False where the caller reports the failure itself, such as inside a dialog. */
  showsErrorToast?: boolean;
}

/** Writes to `user.db`, reports a failure, and refreshes every `useUserQuery`. */
export function useUserMutation<Result, Variables = void>(
  write: (database: UserDatabase, variables: Variables) => Promise<Result>,
  { onSuccess, showsErrorToast = true }: UserMutationOptions<Result, Variables> = {},
): UseMutationResult<Result, Error, Variables> {
  const { t } = useTranslation();
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => write(userDatabase, variables),
    onSuccess: (result, variables) => {
      void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
      onSuccess?.(result, variables);
    },
    onError: () => {
      if (showsErrorToast) showToast({ variant: 'error', message: t('writeFailed') });
    },
  });
}
