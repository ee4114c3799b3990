import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useDraftStore } from '@/stores/draft-store';

import { SavedSheetEditor } from './saved-sheet-editor';
import { SheetEditor } from './sheet-editor';
import { UnavailableSheetScreen } from './unavailable-sheet-screen';

function NewSheetEditor(): ReactElement {
  const [initialDraft] = useState(() => useDraftStore.getState().draft);
  if (!initialDraft) return <UnavailableSheetScreen reason="noDraft" />;
  return <SheetEditor initialDraft={initialDraft} isInitiallySaved={false} />;
}

/** Edits the saved sheet `sheetId` or, without that parameter, the draft of the draft store. */
export function EditorScreen(): ReactElement {
  const { sheetId } = useLocalSearchParams();
  if (sheetId === undefined) return <NewSheetEditor />;
  if (typeof sheetId !== 'string') return <UnavailableSheetScreen reason="missing" />;
  return <SavedSheetEditor key={sheetId} sheetId={sheetId} />;
}
