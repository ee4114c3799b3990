import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScriptText } from '@/components/script-text';
import type { TextbookLesson } from '@/content/lessons';
import { GRADES, SEMESTERS, type VolumeChoice } from '@/content/volume-sequence';
import { formatChineseNumeral, formatGrade, formatSemester } from '@/i18n/format-textbook';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface GradeTileProps {
  grade: number;
  isSelected: boolean;
  onPress: () => void;
}

function GradeTile({ grade, isSelected, onPress }: GradeTileProps): ReactElement {
  const { t, i18n } = useTranslation('textbook');
  const isChinese = i18n.language === 'zh-Hans';
  const tone = isSelected ? 'onAccent' : 'text';
  const colorClasses = isSelected ? 'border-accent bg-accent' : 'border-border bg-surface';
  const directionClass = isChinese ? 'flex-col' : 'flex-col-reverse';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={formatGrade(grade)}
      onPress={onPress}
      className="min-w-11 flex-1 px-[3px]"
    >
      <View
        className={`min-h-14 items-center justify-center rounded-xl border py-1 ${directionClass} ${colorClasses}`}
      >
        {isChinese ? (
          <ScriptText text={formatChineseNumeral(grade)} size={24} tone={tone} />
        ) : (
          <Text size="body" tone={tone} isBold>
            {grade}
          </Text>
        )}
        <Text size="footnote" tone={isSelected ? 'onAccent' : 'textMuted'} numberOfLines={1}>
          {t('grade.label')}
        </Text>
      </View>
    </Touchable>
  );
}

interface VolumePickerProps {
  volume: VolumeChoice;
  /** Undefined while the volume loads. */
  edition: TextbookLesson['edition'] | undefined;
  onChange: (volume: VolumeChoice) => void;
}

export function VolumePicker({ volume, edition, onChange }: VolumePickerProps): ReactElement {
  const { t } = useTranslation('textbook');
  const isEarlierEdition = edition === '2019';
  return (
    <View className="gap-2.5 px-4 pb-2">
      <View role="radiogroup" aria-label={t('grade.label')} className="-mx-[3px] flex-row">
        {GRADES.map((grade) => (
          <GradeTile
            key={grade}
            grade={grade}
            isSelected={grade === volume.grade}
            onPress={() => onChange({ ...volume, grade })}
          />
        ))}
      </View>
      <SegmentedControl
        label={t('semester.label')}
        values={SEMESTERS}
        value={volume.semester}
        getValueLabel={formatSemester}
        onChange={(semester) => onChange({ ...volume, semester })}
      />
      {edition && (
        <Text size="caption" tone="textMuted">
          <Text
            size="caption"
            tone={isEarlierEdition ? 'accent' : 'text'}
            isBold={isEarlierEdition}
          >
            {t(isEarlierEdition ? 'edition.earlier' : 'edition.revised')}
          </Text>
          {` · ${t('edition.hint')}`}
        </Text>
      )}
    </View>
  );
}
