import type { UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';
import type { SheetDraft } from '@/sheet/sheet';
import { getSettings, type Settings } from '@/storage/settings';
import { saveSheets } from '@/storage/sheets/save-sheet';
import { useSettingsStore } from '@/stores/settings-store';

import { useUserMutation } from './use-user-mutation';

/** Saves drafts in one transaction, and reloads the settings, whose `lastLessonId` it can change. */
export function useSaveSheets(): UseMutationResult<Settings, Error, readonly SheetDraft[]> {
  const { clock } = useServices();
  return useUserMutation(
    async (database, drafts: readonly SheetDraft[]) => {
      await saveSheets(database, drafts, clock.getNow());
      return getSettings(database);
    },
    { onSuccess: (settings) => useSettingsStore.setState(settings) },
  );
}
