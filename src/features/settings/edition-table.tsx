import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextbookVolume } from '@/content/lessons';
import { SEMESTERS } from '@/content/volume-sequence';
import { formatGrade, formatSemester } from '@/i18n/format-textbook';
import { Text } from '@/ui/text';

/** One row per grade and one column per semester. `volumes` is sorted by both. */
export function EditionTable({ volumes }: { volumes: readonly TextbookVolume[] }): ReactElement {
  const { t } = useTranslation('settings');
  const volumesByGrade = groupBy(volumes, ({ grade }) => grade);
  return (
    <View className="px-4 pb-1.5">
      <View className="flex-row pb-2">
        <View className="flex-1" />
        {SEMESTERS.map((semester) => (
          <Text key={semester} size="caption" tone="textMuted" className="flex-1 text-right">
            {formatSemester(semester)}
          </Text>
        ))}
      </View>
      {Object.entries(volumesByGrade).map(([grade, gradeVolumes]) => (
        <View key={grade} accessible className="flex-row border-t border-border py-2">
          <Text className="flex-1">{formatGrade(Number(grade))}</Text>
          {gradeVolumes.map(({ semester, edition }) => (
            <Text key={semester} className="flex-1 text-right">
              {t('about.textbooks.edition', { edition })}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
