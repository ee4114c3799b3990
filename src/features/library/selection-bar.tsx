import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheetPreviews } from '@/queries/use-sheet-preview';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';

import type { BatchExport } from './use-batch-export';

interface SelectionBarProps {
  sheets: readonly SheetSummary[];
  batchExport: BatchExport;
}

export function SelectionBar({ sheets, batchExport }: SelectionBarProps): ReactElement {
  const { t } = useTranslation('library');
  const pageCount = sumBy(useSheetPreviews(sheets), ({ data: preview }) =>
    preview && preview.status !== 'unreadable' ? preview.pageCount : 0,
  );
  const isEmpty = sheets.length === 0;
  return (
    <BottomBar
      summary={isEmpty ? t('selection.prompt') : t('selection.count', { count: sheets.length })}
      detail={
        isEmpty ? t('selection.promptDetail') : t('selection.pageCount', { count: pageCount })
      }
    >
      <Button
        label={t('selection.export')}
        isDisabled={isEmpty || batchExport.runningAction === 'print'}
        isBusy={batchExport.runningAction === 'pdf'}
        onPress={() => batchExport.start('pdf')}
        className="max-w-[64%]"
      />
    </BottomBar>
  );
}
