import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { getLessonTitle, listLessonCharacters } from '@/content/lesson-content';
import { useContentQuery } from '@/queries/use-content-query';
import { useCurrentLesson } from '@/queries/use-current-lesson';
import { useSettingsStore } from '@/stores/settings-store';
import { LoadingView } from '@/ui/loading-view';

import { addReadings } from './add-readings';
import { CharacterGrid, type CharacterSection } from './character-grid';

/** 永 has the basic strokes. The others are first-grade characters, simple ones first. */
const STARTER_CHARACTERS = [...'永一十人大口日月水火山木上小心女马手鸟我'];

/** The current lesson's characters, the recent ones, and some to start with. */
export function SuggestedCharacters(): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const recentCharacters = useSettingsStore((settings) => settings.recentCharacters);
  const lessonQuery = useCurrentLesson();
  const suggestionQuery = useContentQuery(
    ['suggestedCharacters', recentCharacters],
    async (database) => ({
      recent: await addReadings(database, recentCharacters),
      starters: await addReadings(database, STARTER_CHARACTERS),
    }),
    { keepsPreviousData: true },
  );
  if (lessonQuery.isPending) return <LoadingView />;

  const lesson = lessonQuery.data?.lesson;
  const lessonSections: CharacterSection[] = lesson
    ? [
        {
          title: t('search.lesson', { title: getLessonTitle(lesson) }),
          matches: listLessonCharacters(lesson).write.map(({ text, pinyin }) => ({
            character: text,
            pinyin,
          })),
          isSequence: true,
        },
      ]
    : [];
  return (
    <QueryView query={suggestionQuery}>
      {({ recent, starters }) => (
        <CharacterGrid
          sections={[
            ...lessonSections,
            { title: t('search.recent'), matches: recent, isSequence: false },
            { title: t('search.starters'), matches: starters, isSequence: true },
          ]}
        />
      )}
    </QueryView>
  );
}
