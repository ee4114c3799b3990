import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportProgress } from '@/components/export-progress';
import { useExportJob } from '@/export/use-export-job';
import { usePagination } from '@/queries/use-pagination';
import type { SheetDraft } from '@/sheet/sheet';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { TextButton } from '@/ui/text-button';
import { showToast } from '@/ui/toast-store';
import { useLayoutSize } from '@/ui/use-layout-size';

import { ControlSidebar } from './controls/control-sidebar';
import { ControlTabs } from './controls/control-tabs';
import { ExportBar } from './export/export-bar';
import { FallbackNotice } from './fallback-notice';
import { LeaveGuard } from './leave-guard';
import { PreviewPane } from './preview/preview-pane';
import { TitleButton } from './title/title-button';
import { useDraft } from './use-draft';

/** From this width, in points, a page is larger beside the controls than above them. */
const MIN_SIDEBAR_LAYOUT_WIDTH = 900;

interface SheetEditorProps {
  initialDraft: SheetDraft;
  isInitiallySaved: boolean;
}

export function SheetEditor({ initialDraft, isInitiallySaved }: SheetEditorProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { draft, isDirty, updateDraft, saveDraft } = useDraft(initialDraft, isInitiallySaved);
  const paginationResult = usePagination(draft);
  const exportJob = useExportJob();
  const { width, onLayout } = useLayoutSize();
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);

  const pagination = paginationResult?.status === 'ok' ? paginationResult.pagination : null;
  const pageIndex = Math.min(selectedPageIndex, (pagination?.pageCount ?? 1) - 1);
  const hasSidebar = width >= MIN_SIDEBAR_LAYOUT_WIDTH;
  const Controls = hasSidebar ? ControlSidebar : ControlTabs;

  async function saveWithToast(): Promise<boolean> {
    const isSaved = await saveDraft();
    if (isSaved) showToast({ variant: 'success', message: t('saved') });
    return isSaved;
  }

  return (
    <Screen
      isFullWidth
      avoidsKeyboard={false}
      header={
        <ScreenHeader
          title={<TitleButton draft={draft} onChange={updateDraft} />}
          action={<TextButton text={t('common:save')} onPress={() => void saveWithToast()} />}
        />
      }
      footer={
        <ExportBar
          job={exportJob}
          pagination={pagination}
          pageIndex={pageIndex}
          onSave={saveDraft}
        />
      }
    >
      <View onLayout={onLayout} className={`flex-1 ${hasSidebar ? 'flex-row' : 'flex-col'}`}>
        <View className="flex-1 bg-surfaceMuted">
          <FallbackNotice sheet={draft} />
          <PreviewPane
            paginationResult={paginationResult}
            pageIndex={pageIndex}
            onPageIndexChange={setSelectedPageIndex}
          />
          <ExportProgress progress={exportJob.progress} />
        </View>
        <Controls sheet={draft} onChange={updateDraft} />
      </View>
      <LeaveGuard isDirty={isDirty} onSave={saveWithToast} />
    </Screen>
  );
}
