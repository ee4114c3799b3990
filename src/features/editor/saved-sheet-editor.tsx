import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/pending-screen';
import { useDatabases } from '@/queries/databases-context';
import { getSheet } from '@/storage/sheets/get-sheet';

import { SheetEditor } from './sheet-editor';
import { UnavailableSheetScreen } from './unavailable-sheet-screen';

export function SavedSheetEditor({ sheetId }: { sheetId: string }): ReactElement {
  const { t } = useTranslation('editor');
  const { userDatabase } = useDatabases();
  const mountId = useId();
  // Read once per visit: a cached result can be outdated, and a failed reread would drop the edits.
  const query = useQuery({
    queryKey: ['openedSheet', sheetId, mountId],
    queryFn: () => getSheet(userDatabase, sheetId),
    gcTime: 0,
  });

  if (!query.data) {
    return <PendingScreen query={query} title={t('title')} />;
  }
  if (query.data.status !== 'found') return <UnavailableSheetScreen reason={query.data.status} />;
  return <SheetEditor initialDraft={query.data.sheet} isInitiallySaved />;
}
