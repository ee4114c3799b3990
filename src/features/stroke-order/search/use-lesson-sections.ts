import { useTranslation } from 'react-i18next';

import { listLessonCharacters } from '@/content/lesson-content';
import { getLesson, type TextbookLesson } from '@/content/lessons';
import { useContentQuery } from '@/queries/use-content-query';
import { useCurrentLesson } from '@/queries/use-current-lesson';
import { useSettingsStore } from '@/stores/settings-store';

import type { GridSection } from './character-grid';

/**
 * Returns the lesson of the latest sheet and the one after it, or undefined while they load.
 * Making a sheet advances `useCurrentLesson`, but the pupil still practises that sheet's lesson.
 */
export function useLessonSections(): GridSection[] | undefined {
  const { t } = useTranslation('strokeOrder');
  const lastLessonId = useSettingsStore((settings) => settings.lastLessonId);
  const nextLessonQuery = useCurrentLesson();
  const lastLessonQuery = useContentQuery(['lastLesson', lastLessonId], async (database) =>
    lastLessonId === null ? null : getLesson(database, lastLessonId),
  );
  if (nextLessonQuery.isPending || lastLessonQuery.isPending) return undefined;

  function createSection(lesson: TextbookLesson, key: 'lesson' | 'nextLesson'): GridSection {
    return {
      title: t(`search.${key}`, { title: lesson.title }),
      matches: listLessonCharacters(lesson).write.map(({ text, pinyin }) => ({
        character: text,
        pinyin,
      })),
      isSequence: true,
    };
  }

  const lastLesson = lastLessonQuery.data;
  const nextLesson = nextLessonQuery.data?.lesson;
  if (!nextLesson) return [];
  const isSameVolume =
    lastLesson?.grade === nextLesson.grade && lastLesson.semester === nextLesson.semester;
  if (!isSameVolume || lastLesson.id === nextLesson.id)
    return [createSection(nextLesson, 'lesson')];
  return [createSection(lastLesson, 'lesson'), createSection(nextLesson, 'nextLesson')];
}
