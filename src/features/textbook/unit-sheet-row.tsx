import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatLessonNumber } from '@/i18n/format-textbook';
import { Text } from '@/ui/text';

import { LessonThumbnail } from './lesson-thumbnail';
import type { LessonDraft } from './use-unit-drafts';

export const UnitSheetRow = memo(function UnitSheetRow({
  lesson,
  draft,
}: LessonDraft): ReactElement {
  const { t } = useTranslation(['textbook', 'common']);
  const hasWords = draft.layout.exercise === 'dictation' && lesson.words.length > 0;
  const itemCount = hasWords
    ? t('unit.wordCount', { count: lesson.words.length })
    : t('common:characterCount', { count: [...lesson.writeChars].length });
  return (
    <View className="flex-row items-center gap-3 p-3">
      <LessonThumbnail lessonId={lesson.id} sheet={draft} />
      <View className="flex-1 gap-0.5">
        <Text isBold>{lesson.title}</Text>
        <Text size="caption" tone="textMuted">
          {`${formatLessonNumber(lesson)} · ${itemCount}`}
        </Text>
      </View>
    </View>
  );
});
