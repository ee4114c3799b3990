import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinyinText } from '@/components/pinyin-text';
import { listCharacterReadings } from '@/content/characters';
import type { StrokeData } from '@/content/stroke-data';
import { useContentQuery } from '@/queries/use-content-query';
import { Text } from '@/ui/text';

const MAX_OTHER_READING_COUNT = 2;

interface CharacterHeadingProps {
  strokeData: StrokeData;
  strokeIndex: number;
  /** Follows the stroke counter. */
  detail?: string;
}

/** The readings of a character and the stroke counter. */
export function CharacterHeading({
  strokeData: { character, strokes },
  strokeIndex,
  detail,
}: CharacterHeadingProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const { data: readings } = useContentQuery(
    ['characterReadings', character],
    (database) => listCharacterReadings(database, character),
    { showsErrorToast: true },
  );
  const [reading = '', ...otherReadings] = readings?.get(character) ?? [];
  const number = strokeIndex + 1;
  const total = strokes.length;
  return (
    <View className="min-h-10 flex-row items-center gap-3">
      <View className="flex-1 flex-row items-end gap-2.5">
        <View className="max-w-full">
          <PinyinText text={reading} size={28} />
        </View>
        {otherReadings.slice(0, MAX_OTHER_READING_COUNT).map((otherReading) => (
          <View key={otherReading} className="shrink pb-[3px]">
            <PinyinText text={otherReading} size={17} tone="textMuted" />
          </View>
        ))}
      </View>
      <View className="flex-row items-baseline">
        <View
          accessible
          role="progressbar"
          aria-label={t('counter.label', { number, total })}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={number}
          className="flex-row items-baseline"
        >
          <Text size="title" isBold>
            {number}
          </Text>
          <Text tone="textMuted">{`/${total} ${t('counter.unit', { count: total })}`}</Text>
        </View>
        {detail !== undefined && (
          <>
            <Text aria-hidden tone="textMuted" className="px-1.5">
              ·
            </Text>
            <Text tone="textMuted">{detail}</Text>
          </>
        )}
      </View>
    </View>
  );
}
