import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportProgress } from '@/components/export-progress';
import { PracticeStrip } from '@/components/practice-strip';
import { QueryView } from '@/components/query-view';
import { useUserQuery } from '@/queries/use-user-query';
import { listSheetSummaries } from '@/storage/sheets/list-sheet-summaries';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { StatusView } from '@/ui/status-view';

import { FilterBar, NO_FILTER } from './filter-bar';
import { LibraryHeader } from './library-header';
import { SelectionBar } from './selection-bar';
import { SheetList } from './sheet-list';
import { useBatchExport } from './use-batch-export';
import { useSelection } from './use-selection';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const [filter, setFilter] = useState(NO_FILTER);
  const selection = useSelection();
  const batchExport = useBatchExport(selection.sheets);
  // The result carries its filter, because it stays on screen while the next one loads.
  const sheetsQuery = useUserQuery(
    ['library', filter],
    async (database) => ({ filter, sheets: await listSheetSummaries(database, filter) }),
    { keepsPreviousData: true, cacheTimeMs: 0 },
  );
  const isLibraryEmpty =
    sheetsQuery.data?.sheets.length === 0 &&
    sheetsQuery.data.filter.query === '' &&
    sheetsQuery.data.filter.sourceType === undefined;

  return (
    <Screen
      header={
        <LibraryHeader selection={selection} batchExport={batchExport} isEmpty={isLibraryEmpty} />
      }
      footer={
        selection.isActive && <SelectionBar sheets={selection.sheets} batchExport={batchExport} />
      }
    >
      {!isLibraryEmpty && !sheetsQuery.isPending && (
        <FilterBar filter={filter} onChange={setFilter} />
      )}
      <QueryView query={sheetsQuery}>
        {(result) => {
          if (isLibraryEmpty) {
            return (
              <StatusView illustration={<PracticeStrip character="字" />} title={t('empty')}>
                <Button label={t('common:goHome')} onPress={() => router.navigate('/')} />
              </StatusView>
            );
          }
          return (
            <SheetList
              sheets={result.sheets}
              filter={result.filter}
              selection={selection}
              onClearFilter={() => setFilter(NO_FILTER)}
            />
          );
        }}
      </QueryView>
      <ExportProgress progress={batchExport.progress} />
    </Screen>
  );
}
