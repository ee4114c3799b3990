import type { UseQueryResult } from '@tanstack/react-query';

import { getLesson } from '@/content/lessons';
import { useSettingsStore } from '@/stores/settings-store';

import { useDatabases } from './databases-context';
import { loadVolumeProgress, type CurrentLesson } from './load-volume-progress';
import { useUserQuery } from './use-user-query';

/**
 * Returns the lesson that the user has reached in the chosen volume, which defaults to that of the
 * latest textbook sheet. `data` is null while there is neither.
 */
export function useCurrentLesson(): UseQueryResult<CurrentLesson | null> {
  const databases = useDatabases();
  const chosenVolume = useSettingsStore((settings) => settings.textbookVolume);
  const lastLessonId = useSettingsStore((settings) => settings.lastLessonId);
  return useUserQuery(
    ['currentLesson', chosenVolume, lastLessonId],
    async () => {
      const volume =
        chosenVolume ??
        (lastLessonId && (await getLesson(databases.contentDatabase, lastLessonId)));
      if (!volume) return null;
      return (await loadVolumeProgress(databases, volume, lastLessonId)).current;
    },
    { keepsPreviousData: true },
  );
}
