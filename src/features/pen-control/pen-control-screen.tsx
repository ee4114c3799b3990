import { xor } from 'es-toolkit';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextBar } from '@/components/next-bar';
import { usePagination } from '@/queries/use-pagination';
import { createLayout } from '@/sheet/controls/layout-changes';
import { PEN_PATTERNS } from '@/sheet/geometry/pen-patterns';
import { getPenRowsPerPage } from '@/sheet/rows/pen-control-rows';
import {
  MAX_ROWS_PER_PATTERN,
  MIN_ROWS_PER_PATTERN,
  PEN_PATTERN_IDS,
  type PenControlContent,
  type PenPatternId,
} from '@/sheet/sheet-content';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor, type NewSheet } from '@/stores/use-open-editor';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScrollContent } from '@/ui/scroll-content';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';
import { useLayoutSize } from '@/ui/use-layout-size';

import { PatternOption } from './pattern-option';

const DEFAULT_ROWS_PER_PATTERN = 3;

export function PenControlScreen(): ReactElement {
  const { t } = useTranslation(['penControl', 'common']);
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const { width, onLayout } = useLayoutSize();
  const [selectedIds, setSelectedIds] = useState<readonly PenPatternId[]>([]);
  const [rowsPerPattern, setRowsPerPattern] = useState(DEFAULT_ROWS_PER_PATTERN);

  // The sheet runs from basic to advanced, whatever the order of selection.
  const patternIds = PEN_PATTERN_IDS.filter((id) => selectedIds.includes(id));
  const [firstId] = patternIds;
  const content: PenControlContent = { kind: 'penControl', patternIds, rowsPerPattern };
  const sheet: NewSheet = {
    title:
      firstId && patternIds.length === 1
        ? t('sheetTitle', { name: t(`pattern.${firstId}`) })
        : t('title'),
    sourceType: 'penControl',
    sourceRef: null,
    content,
    layout: createLayout(content, defaultLayout),
  };
  const pagination = usePagination(firstId ? sheet : null);
  const isAllSelected = patternIds.length === PEN_PATTERN_IDS.length;
  const fullPageRowCount = Math.floor(getPenRowsPerPage(sheet.layout) / patternIds.length);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <NextBar
          summary={firstId ? t('patternCount', { count: patternIds.length }) : t('noSelection')}
          hint={firstId && t('rowCount', { count: patternIds.length * rowsPerPattern })}
          pagination={pagination}
          onNext={() => openEditor(sheet)}
        />
      }
    >
      <ScrollContent gap={0}>
        <View className="flex-row items-center justify-between gap-3">
          <Text size="caption" tone="textMuted" className="flex-1">
            {t('hint')}
          </Text>
          <TextButton
            text={t(isAllSelected ? 'common:selectNone' : 'common:selectAll')}
            onPress={() => setSelectedIds(isAllSelected ? [] : PEN_PATTERN_IDS)}
          />
        </View>
        <Card onLayout={onLayout}>
          {PEN_PATTERNS.map(({ id, level }, index) => (
            <Fragment key={id}>
              {index > 0 && <Divider />}
              <PatternOption
                patternId={id}
                level={level}
                rowWidth={width}
                isSelected={selectedIds.includes(id)}
                onPress={() => setSelectedIds((ids) => xor(ids, [id]))}
              />
            </Fragment>
          ))}
        </Card>
        <Card className="mt-3 py-2 pl-4 pr-2">
          <Stepper
            label={t('rowsPerPattern')}
            value={rowsPerPattern}
            minimum={MIN_ROWS_PER_PATTERN}
            maximum={MAX_ROWS_PER_PATTERN}
            onChange={setRowsPerPattern}
          />
        </Card>
        <View className="items-end">
          <TextButton
            text={t('fillPage')}
            isDisabled={!firstId || rowsPerPattern === fullPageRowCount}
            onPress={() => setRowsPerPattern(fullPageRowCount)}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
