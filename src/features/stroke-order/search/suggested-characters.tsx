import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { useContentQuery } from '@/queries/use-content-query';
import { useSettingsStore } from '@/stores/settings-store';
import { LoadingView } from '@/ui/loading-view';

import { addReadings } from './add-readings';
import { CharacterGrid } from './character-grid';
import { useLessonSections } from './use-lesson-sections';

/** 永 has the basic strokes. The others are first-grade characters, simple ones first. */
const STARTER_CHARACTERS = [...'永一十人大口日月水火山木上下小天中云田白心女马手牛羊雨风鸟我'];

/** The characters of the current and next lessons, the recent ones, and some to start with. */
export function SuggestedCharacters(): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const recentCharacters = useSettingsStore((settings) => settings.recentCharacters);
  const lessonSections = useLessonSections();
  const suggestionQuery = useContentQuery(
    ['suggestedCharacters', recentCharacters],
    async (database) => ({
      recent: await addReadings(database, recentCharacters),
      starters: await addReadings(database, STARTER_CHARACTERS),
    }),
    { keepsPreviousData: true },
  );
  if (lessonSections === undefined) return <LoadingView />;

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
