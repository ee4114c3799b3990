import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import type { VolumeChoice } from '@/content/volume-sequence';
import { useUpdateSettings } from '@/queries/use-update-settings';
import { useVolumeProgress } from '@/queries/use-volume-progress';
import { useSettingsStore } from '@/stores/settings-store';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { LessonList } from './lesson-list';
import { VolumePicker } from './volume-picker';

const FIRST_VOLUME: VolumeChoice = { grade: 1, semester: 1 };

export function TextbookScreen(): ReactElement {
  const { t } = useTranslation('textbook');
  const storedVolume = useSettingsStore((settings) => settings.textbookVolume);
  const updateSettings = useUpdateSettings();
  // Local state, so that the picker neither waits for the settings write nor fails with it.
  const [volume, setVolume] = useState(storedVolume ?? FIRST_VOLUME);
  const query = useVolumeProgress(volume);

  function selectVolume(textbookVolume: VolumeChoice): void {
    setVolume(textbookVolume);
    updateSettings({ textbookVolume });
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <VolumePicker
        volume={volume}
        edition={query.data?.current.lesson.edition}
        onChange={selectVolume}
      />
      <QueryView query={query}>
        {(progress) => <LessonList key={progress.lessons[0]?.id} progress={progress} />}
      </QueryView>
    </Screen>
  );
}
