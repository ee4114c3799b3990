import { LegendList } from '@legendapp/list/react-native';
import { range, xor } from 'es-toolkit';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextBar } from '@/components/next-bar';
import { ScriptText } from '@/components/script-text';
import { createClassicContent, getAttribution, getClassicTitle } from '@/content/classic-content';
import type { ClassicPiece } from '@/content/classics';
import { usePagination } from '@/queries/use-pagination';
import { applyExercise, createLayout } from '@/sheet/controls/layout-changes';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor, type NewSheet } from '@/stores/use-open-editor';
import { CardRow } from '@/ui/card-row';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';
import { useContentPadding } from '@/ui/use-content-padding';
import { useLayoutSize } from '@/ui/use-layout-size';

import { getLineCellSize, LineOption } from './line-option';
import { listVerseLines } from './list-verse-lines';

const CLASSIC_EXERCISES = ['passage', 'drill'] as const;
const ESTIMATED_ROW_HEIGHT = 80;

export function LinePicker({ piece }: { piece: ClassicPiece }): ReactElement {
  const { t } = useTranslation(['classics', 'common']);
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const padding = useContentPadding();
  const { width, onLayout } = useLayoutSize();
  const lines = useMemo(() => listVerseLines(piece), [piece]);
  const [selectedIndexes, setSelectedIndexes] = useState(() => range(lines.length));
  const [exercise, setExercise] = useState<(typeof CLASSIC_EXERCISES)[number]>('passage');
  const toggleLine = useCallback((index: number): void => {
    setSelectedIndexes((indexes) => xor(indexes, [index]));
  }, []);

  const content = createClassicContent(piece, selectedIndexes);
  const sheet: NewSheet = {
    title: getClassicTitle(piece),
    sourceType: 'classic',
    sourceRef: piece.id,
    content,
    layout: applyExercise(createLayout(content, defaultLayout), exercise),
  };
  const hasSelection = selectedIndexes.length > 0;
  const isAllSelected = selectedIndexes.length === lines.length;
  const pagination = usePagination(hasSelection ? sheet : null);
  const cellSize = getLineCellSize(lines, width);

  const listHeader = (
    <View className="gap-2">
      <View className="items-center gap-2 pb-2 pt-1">
        <ScriptText role="heading" text={piece.title} size={32} />
        <Text tone="textMuted">{getAttribution(piece)}</Text>
      </View>
      <SegmentedControl
        label={t('exercise.label')}
        values={CLASSIC_EXERCISES}
        value={exercise}
        getValueLabel={(value) => t(`exercise.${value}`)}
        onChange={setExercise}
      />
      <SectionHeader
        title={t('lines')}
        count={lines.length}
        action={
          <TextButton
            text={t(isAllSelected ? 'common:selectNone' : 'common:selectAll')}
            onPress={() => setSelectedIndexes(isAllSelected ? [] : range(lines.length))}
          />
        }
      />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={t(`collection.${piece.collection}`)} />}
      footer={
        <NextBar
          summary={
            hasSelection ? t('lineCount', { count: selectedIndexes.length }) : t('noSelection')
          }
          hint={
            hasSelection
              ? t('common:characterCount', { count: content.readings.length })
              : undefined
          }
          pagination={pagination}
          onNext={() => openEditor(sheet)}
        />
      }
    >
      <View className="flex-1" onLayout={onLayout}>
        <LegendList
          data={lines}
          extraData={`${cellSize} ${selectedIndexes.join()}`}
          keyExtractor={(_line, index) => String(index)}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          recycleItems={false}
          style={{ flex: 1 }}
          contentContainerStyle={padding}
          ListHeaderComponent={listHeader}
          renderItem={({ item, index }) => (
            <CardRow isFirst={index === 0} isLast={index === lines.length - 1}>
              <LineOption
                line={item}
                index={index}
                cellSize={cellSize}
                isSelected={selectedIndexes.includes(index)}
                onToggle={toggleLine}
              />
            </CardRow>
          )}
        />
      </View>
    </Screen>
  );
}
