import type { UseQueryResult } from '@tanstack/react-query';

import type { VolumeKey } from '@/content/volume-sequence';
import { useSettingsStore } from '@/stores/settings-store';

import { useDatabases } from './databases-context';
import { loadVolumeProgress, type VolumeProgress } from './load-volume-progress';
import { useUserQuery } from './use-user-query';

export function useVolumeProgress(volume: VolumeKey): UseQueryResult<VolumeProgress> {
  const databases = useDatabases();
  const lastLessonId = useSettingsStore((settings) => settings.lastLessonId);
  return useUserQuery(
    ['volumeProgress', volume, lastLessonId],
    () => loadVolumeProgress(databases, volume, lastLessonId),
    { keepsPreviousData: true },
  );
}
