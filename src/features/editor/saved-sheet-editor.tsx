import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { useDatabases } from '@/queries/databases-context';
import { getSheet } from '@/storage/sheets/get-sheet';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { SheetEditor } from './sheet-editor';
import { UnavailableSheetScreen } from './unavailable-sheet-screen';

export function SavedSheetEditor({ sheetId }: { sheetId: string }): ReactElement {
  const { t } = useTranslation('editor');
  const { userDatabase } = useDatabases();
  const visitId = useId();
  // Read once per visit: a cached result can be outdated, and a failed reread would drop the edits.
  const query = useQuery({
    queryKey: ['openedSheet', sheetId, visitId],
    queryFn: () => getSheet(userDatabase, sheetId),
    gcTime: 0,
  });

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title={t('title')} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (query.data.status !== 'found') return <UnavailableSheetScreen reason={query.data.status} />;
  return <SheetEditor initialDraft={query.data.sheet} isInitiallySaved />;
}
