import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useUserMutation } from '@/queries/use-user-mutation';
import { useServices } from '@/services/services-context';
import { clearUserData } from '@/storage/clear-user-data';
import { useAddedCharactersStore } from '@/stores/added-characters-store';
import { useAlphanumericStore } from '@/stores/alphanumeric-store';
import { useDraftStore } from '@/stores/draft-store';
import { useFreeTextStore } from '@/stores/free-text-store';
import { useSettingsStore } from '@/stores/settings-store';
import { useToastStore } from '@/ui/toast-store';

interface ClearAllData {
  /** Clears `user.db`, then deletes the temporary files. A retry resumes at the failed step. */
  clearAllData: () => void;
  isPending: boolean;
  failedStep: 'data' | 'files' | null;
}

function clearMemory(queryClient: QueryClient): void {
  useDraftStore.setState(useDraftStore.getInitialState());
  useFreeTextStore.setState(useFreeTextStore.getInitialState());
  useAlphanumericStore.setState(useAlphanumericStore.getInitialState());
  useAddedCharactersStore.setState({}, true);
  // The Undo action of a pending toast would restore a deleted sheet.
  useToastStore.setState(useToastStore.getInitialState());
  // A screen that opens later would otherwise show its cached rows until they are read again.
  queryClient.removeQueries({ type: 'inactive' });
}

export function useClearAllData(onCleared: () => void): ClearAllData {
  const { files } = useServices();
  const queryClient = useQueryClient();
  const fileDeletion = useMutation({
    mutationFn: () => files.deleteTemporaryFiles(),
    onSuccess: onCleared,
  });
  const dataDeletion = useUserMutation(clearUserData, {
    showsErrorToast: false,
    onSuccess: (settings) => {
      useSettingsStore.setState(settings);
      clearMemory(queryClient);
      fileDeletion.mutate();
    },
  });

  function getFailedStep(): ClearAllData['failedStep'] {
    if (dataDeletion.isError) return 'data';
    return fileDeletion.isError ? 'files' : null;
  }

  return {
    clearAllData: () => (dataDeletion.isSuccess ? fileDeletion.mutate() : dataDeletion.mutate()),
    isPending: dataDeletion.isPending || fileDeletion.isPending,
    failedStep: getFailedStep(),
  };
}
