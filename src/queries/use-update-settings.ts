import { updateSettings, type Settings } from '@/storage/settings';
import { useSettingsStore } from '@/stores/settings-store';

import { useUserMutation } from './use-user-mutation';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { mutate } = useUserMutation(updateSettings, {
    onSuccess: (settings) => useSettingsStore.setState(settings),
  });
  return mutate;
}
