import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinyinText } from '@/components/pinyin-text';
import { ScriptText } from '@/components/script-text';
import { formatLessonNumber } from '@/i18n/format-textbook';
import { CardRow } from '@/ui/card-row';
import { LinkRow } from '@/ui/link-row';
import { Text } from '@/ui/text';

import type { LessonItem } from './volume-outline';

/** Takes the position of the number, which a 语文园地 does not have. */
const GARDEN_SYMBOL = '园';

function NumberBadge({ item }: { item: LessonItem }): ReactElement {
  const backgroundClass = item.marker ? 'bg-accent' : 'bg-accentMuted';
  return (
    <View className={`h-8 w-8 items-center justify-center rounded-full ${backgroundClass}`}>
      <Text size="caption" tone={item.marker ? 'onAccent' : 'accent'} isBold>
        {item.lesson.lessonNo ?? GARDEN_SYMBOL}
      </Text>
    </View>
  );
}

export function LessonRow({ item }: { item: LessonItem }): ReactElement {
  const { t } = useTranslation('textbook');
  const { lesson, marker, isFirst, isLast } = item;
  const characterCount = [...lesson.recogniseChars].length;
  const recogniseDetail =
    characterCount > 0 ? t('list.recogniseOnly', { characterCount }) : t('list.noCharacters');
  const detail =
    lesson.writeChars || (lesson.kind === 'pinyin' ? t('list.pinyinOnly') : recogniseDetail);
  const markerText = marker && t(`list.${marker}`);
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <LinkRow
        label={[formatLessonNumber(lesson), lesson.title, detail, markerText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => router.navigate(`/textbook/${lesson.id}`)}
        leading={<NumberBadge item={item} />}
      >
        <View className="min-h-6 flex-row items-center justify-between gap-2">
          {lesson.kind === 'pinyin' ? (
            <PinyinText text={lesson.title} size={17} />
          ) : (
            <Text className="shrink">{lesson.title}</Text>
          )}
          {markerText && (
            <View className="rounded-full bg-accentMuted px-2 py-0.5">
              <Text size="footnote" tone="accent" isBold>
                {markerText}
              </Text>
            </View>
          )}
        </View>
        {lesson.writeChars ? (
          <ScriptText text={detail} size={19} tone="textMuted" />
        ) : (
          <Text size="caption" tone="textMuted">
            {detail}
          </Text>
        )}
      </LinkRow>
    </CardRow>
  );
}
