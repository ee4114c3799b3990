import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatUnit } from '@/i18n/format-textbook';
import type { VolumeProgress } from '@/queries/load-volume-progress';
import { SectionHeader } from '@/ui/section-header';
import { TextButton } from '@/ui/text-button';
import { useContentPadding } from '@/ui/use-content-padding';

import { LessonRow } from './lesson-row';
import { createVolumeOutline, type OutlineItem, type UnitItem } from './volume-outline';

const ESTIMATED_ROW_HEIGHT = 56;

function UnitHeader({ item }: { item: UnitItem }): ReactElement {
  const { t } = useTranslation('textbook');
  const { grade, semester, unit, kind, hasWriteCharacters } = item;
  const unitName = formatUnit(unit);
  return (
    <SectionHeader
      title={kind ? `${unitName} · ${t(`unit.kind.${kind}`)}` : unitName}
      action={
        hasWriteCharacters && (
          <TextButton
            text={t('unit.open')}
            label={t('unit.openLabel', { unit: unitName })}
            onPress={() =>
              router.navigate({ pathname: '/textbook/unit', params: { grade, semester, unit } })
            }
          />
        )
      }
    />
  );
}

function renderItem({ item }: { item: OutlineItem }): ReactElement {
  if (item.type === 'unit') return <UnitHeader item={item} />;
  return (
    <View className={item.isLast ? 'pb-3' : ''}>
      <LessonRow item={item} />
    </View>
  );
}

export function LessonList({ progress }: { progress: VolumeProgress }): ReactElement {
  const outline = useMemo(() => createVolumeOutline(progress), [progress]);
  const padding = useContentPadding();
  // Saving a sheet moves the current lesson, and the list must keep its scroll position.
  const [initialScrollIndex] = useState(outline.initialScrollIndex);
  return (
    <LegendList
      data={outline.items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      initialScrollIndex={initialScrollIndex}
      recycleItems={false}
      style={{ flex: 1 }}
      contentContainerStyle={padding}
    />
  );
}
