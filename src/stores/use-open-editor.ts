import { router } from 'expo-router';

import { useServices } from '@/services/services-context';
import type { SheetDraft } from '@/sheet/sheet';

import { useDraftStore } from './draft-store';

/** A sheet as a picker describes it, before it has an id. */
export type NewSheet = Omit<SheetDraft, 'id'>;

/** Returns a function that opens the Layout editor with a new, unsaved sheet. */
export function useOpenEditor(): (sheet: NewSheet) => void {
  const { system } = useServices();
  return (sheet) => {
    useDraftStore.setState({ draft: { ...sheet, id: system.createUuid() } });
    router.navigate('/editor');
  };
}

export function openSavedSheet(sheetId: string): void {
  router.navigate({ pathname: '/editor', params: { sheetId } });
}
