import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ERHUA_READING } from '@/pinyin/erhua';
import type { PolyphoneOccurrence, ReadingLocation } from '@/pinyin/polyphones';
import type { HanContent } from '@/sheet/sheet-content';
import { CardRow } from '@/ui/card-row';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';
import { useContentPadding } from '@/ui/use-content-padding';

const ESTIMATED_ROW_HEIGHT = 57;

interface ReadingRowProps {
  occurrence: PolyphoneOccurrence;
  selectedReading: string | undefined;
  onSelect: (reading: string) => void;
}

function ReadingRow({ occurrence, selectedReading, onSelect }: ReadingRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const { contextBefore, character, contextAfter, options } = occurrence;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-1.5">
      <Text size="body" tone="textMuted" className="py-1">
        {contextBefore}
        <Text size="title" tone="accent" isBold>
          {character}
        </Text>
        {contextAfter}
      </Text>
      <View
        role="radiogroup"
        aria-label={`${contextBefore}「${character}」${contextAfter}`}
        className="shrink flex-row flex-wrap gap-x-1.5"
      >
        {options.map((reading) => (
          <Chip
            key={reading}
            label={reading === ERHUA_READING ? t('readings.erhua') : reading}
            isSelected={reading === selectedReading}
            onPress={() => onSelect(reading)}
          />
        ))}
      </View>
    </View>
  );
}

function getReading(
  content: HanContent,
  { wordIndex, index }: ReadingLocation,
): string | undefined {
  return (wordIndex === null ? content : content.words[wordIndex])?.readings[index];
}

interface ReadingListProps {
  occurrences: PolyphoneOccurrence[];
  /** Supplies the selected reading of each occurrence. */
  content: HanContent;
  onSelect: (location: ReadingLocation, reading: string) => void;
}

export function ReadingList({ occurrences, content, onSelect }: ReadingListProps): ReactElement {
  const { t } = useTranslation('editor');
  const padding = useContentPadding();
  return (
    <LegendList
      recycleItems
      data={occurrences}
      extraData={content}
      keyExtractor={({ wordIndex, index }) => `${wordIndex}:${index}`}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View className="pb-3">
          <Text size="caption" tone="textMuted">
            {t('readings.hint')}
          </Text>
        </View>
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === occurrences.length - 1}>
          <ReadingRow
            occurrence={item}
            selectedReading={getReading(content, item)}
            onSelect={(reading) => onSelect(item, reading)}
          />
        </CardRow>
      )}
    />
  );
}
