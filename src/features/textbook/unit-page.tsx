import { sumBy } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportProgress } from '@/components/export-progress';
import type { TextbookLesson } from '@/content/lessons';
import type { VolumeKey } from '@/content/volume-sequence';
import { useExportJob } from '@/export/use-export-job';
import { useSendPdf } from '@/export/use-send-pdf';
import { formatUnit, formatVolume } from '@/i18n/format-textbook';
import { useLatinFaces } from '@/queries/use-latin-faces';
import { useSaveSheets } from '@/queries/use-save-sheets';
import { createPagination } from '@/sheet/page/paginate-sheet';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { CardRow } from '@/ui/card-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScrollContent } from '@/ui/scroll-content';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';

import { UnitSheetRow } from './unit-sheet-row';
import { useCombinedDraft } from './use-combined-draft';
import { UNIT_EXERCISES, useUnitDrafts, type UnitExercise } from './use-unit-drafts';

interface UnitPageProps {
  volume: VolumeKey;
  unit: number;
  /** At least one has characters to write. */
  lessons: readonly TextbookLesson[];
}

export function UnitPage({ volume, unit, lessons }: UnitPageProps): ReactElement {
  const { t } = useTranslation(['textbook', 'common', 'sheet']);
  const [exercise, setExercise] = useState<UnitExercise>('drill');
  const lessonDrafts = useUnitDrafts(lessons, exercise);
  const [isCombined, setIsCombined] = useState(false);
  const unitName = `${formatVolume(volume)} ${formatUnit(unit)}`;
  const combinedDraft = useCombinedDraft(
    lessonDrafts,
    t('unit.dictationTitle', { title: unitName }),
  );
  const isDictation = exercise === 'dictation';
  const drafts = useMemo(
    () =>
      isDictation && isCombined && combinedDraft
        ? [combinedDraft]
        : lessonDrafts.map(({ draft }) => draft),
    [isDictation, isCombined, combinedDraft, lessonDrafts],
  );
  const latinFaces = useLatinFaces();
  const saveMutation = useSaveSheets();
  const sendPdf = useSendPdf();
  const job = useExportJob();
  const pageCount = useMemo(
    () => latinFaces && sumBy(drafts, (draft) => createPagination(draft, latinFaces).pageCount),
    [drafts, latinFaces],
  );
  const count = drafts.length;
  const skippedTitles = lessons.flatMap(({ title, writeChars }) => (writeChars ? [] : title));

  function sendUnit(action: 'pdf' | 'print'): void {
    const title = `${unitName} ${t(`unit.exercise.${exercise}`)}`;
    job.start(action, async (onProgress) => {
      await saveMutation.mutateAsync(drafts);
      await sendPdf(action, drafts, { title, onProgress });
      showToast({ variant: 'success', message: t('unit.saved', { count }) });
    });
  }

  const footer = (
    <BottomBar>
      <Button
        label={t('unit.exportPdf')}
        variant="secondary"
        icon={FileText}
        isBusy={job.runningAction === 'pdf'}
        isDisabled={job.runningAction === 'print'}
        onPress={() => sendUnit('pdf')}
        className="flex-auto"
      />
      <Button
        label={t('sheet:export.print')}
        icon={Printer}
        isBusy={job.runningAction === 'print'}
        isDisabled={job.runningAction === 'pdf'}
        onPress={() => sendUnit('print')}
        className="grow-[3]"
      />
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title={formatVolume(volume)} />} footer={footer}>
      <ScrollContent>
        <SegmentedControl
          label={t('unit.exercise.label')}
          values={UNIT_EXERCISES}
          value={exercise}
          getValueLabel={(value) => t(`unit.exercise.${value}`)}
          onChange={setExercise}
        />
        <Text size="caption" tone="textMuted">
          {t(`unit.description.${exercise}`)}
        </Text>
        {isDictation && lessonDrafts.length > 1 && (
          <Card className="px-4 py-1">
            <SwitchRow label={t('unit.combine')} isOn={isCombined} onChange={setIsCombined} />
          </Card>
        )}
        <View>
          <SectionHeader
            title={formatUnit(unit)}
            action={
              <Text tone="textMuted" aria-live="polite">
                {t('unit.sheetCount', { count })}
                {pageCount !== undefined && ` · ${t('common:pageCount', { count: pageCount })}`}
              </Text>
            }
          />
          {lessonDrafts.map(({ lesson, draft }, index) => (
            <CardRow
              key={lesson.id}
              isFirst={index === 0}
              isLast={index === lessonDrafts.length - 1}
            >
              <UnitSheetRow lesson={lesson} draft={draft} />
            </CardRow>
          ))}
        </View>
        {skippedTitles.length > 0 && (
          <Notice message={t('unit.skipped', { titles: skippedTitles.join('、') })} />
        )}
      </ScrollContent>
      <ExportProgress progress={job.progress} />
    </Screen>
  );
}
