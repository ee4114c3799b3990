import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useSaveSheets } from '@/queries/use-save-sheets';
import type { SheetDefinition, SheetDraft } from '@/sheet/sheet';
import { useDraftStore } from '@/stores/draft-store';

export type UpdateDraft = (changes: Partial<SheetDefinition>) => void;

interface DraftSession {
  draft: SheetDraft;
  /** Whether `draft` differs from the last save or, before any save, from `initialDraft`. */
  isDirty: boolean;
  updateDraft: UpdateDraft;
  /** Resolves to whether `draft` is now stored. A failure also shows a toast. */
  saveDraft: () => Promise<boolean>;
}

/** Keeps the edits of `initialDraft` in the draft store until the editor unmounts. */
export function useDraft(initialDraft: SheetDraft, isInitiallySaved: boolean): DraftSession {
  const { id } = initialDraft;
  const draft = useDraftStore((state) => (state.draft?.id === id ? state.draft : initialDraft));
  const [savedDraft, setSavedDraft] = useState(isInitiallySaved ? initialDraft : null);
  const { mutateAsync: saveSheets } = useSaveSheets();
  const isDirty = !isEqual(draft, savedDraft ?? initialDraft);

  useEffect(
    () => (): void => {
      if (useDraftStore.getState().draft?.id === id) useDraftStore.setState({ draft: null });
    },
    [id],
  );

  async function saveDraft(): Promise<boolean> {
    if (savedDraft && !isDirty) return true;
    try {
      await saveSheets([draft]);
    } catch {
      return false;
    }
    setSavedDraft(draft);
    return true;
  }

  return {
    draft,
    isDirty,
    updateDraft: (changes) => useDraftStore.setState({ draft: { ...draft, ...changes } }),
    saveDraft,
  };
}
