import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScriptText } from '@/components/script-text';
import { createLessonSheet } from '@/content/lesson-sheet';
import type { TextbookLesson } from '@/content/lessons';
import { formatLessonNumber } from '@/i18n/format-textbook';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor } from '@/stores/use-open-editor';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { CharacterRows } from './character-rows';

/** The button opens the editor directly; the title and the characters open the lesson page. */
export function NextLesson({ lesson }: { lesson: TextbookLesson }): ReactElement {
  const { t } = useTranslation('home');
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const lessonNumber = formatLessonNumber(lesson);
  return (
    <View className="gap-4">
      <Touchable
        label={`${lessonNumber}, ${lesson.title}, ${lesson.writeChars}`}
        onPress={() => router.navigate(`/textbook/${lesson.id}`)}
        className="gap-3"
      >
        <View className="flex-row items-center justify-between gap-3">
          <View className="flex-1">
            <ScriptText text={lesson.title} size={24} />
          </View>
          <Text size="caption" tone="textMuted">
            {lessonNumber}
          </Text>
        </View>
        <CharacterRows text={lesson.writeChars} />
      </Touchable>
      <Button
        label={t('textbook.makeSheet')}
        onPress={() => openEditor(createLessonSheet(lesson, defaultLayout))}
      />
    </View>
  );
}
