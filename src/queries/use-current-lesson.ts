import type { UseQueryResult } from '@tanstack/react-query';

import { getCurrentLesson, type CurrentLesson } from '@/content/current-lesson';
import { useSettingsStore } from '@/stores/settings-store';

import { useContentQuery } from './use-content-query';

/** Returns the lesson that the user has reached. `data` is null until a volume is chosen. */
export function useCurrentLesson(): UseQueryResult<CurrentLesson | null> {
  const volume = useSettingsStore((settings) => settings.textbookVolume);
  const lastLessonId = useSettingsStore((settings) => settings.lastLessonId);
  return useContentQuery(
    ['currentLesson', volume, lastLessonId],
    (database) => getCurrentLesson(database, volume, lastLessonId),
    { keepsPreviousData: true },
  );
}
