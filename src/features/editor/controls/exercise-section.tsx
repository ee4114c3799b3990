import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyExercise } from '@/sheet/controls/layout-changes';
import { EXERCISES, type Exercise } from '@/sheet/layout';
import { isAnswerInTitle } from '@/sheet/page/get-printed-title';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

import type { SectionProps } from './section-props';
import { ReadingsButton } from '../readings/readings-button';

const SWITCH_CONTROLS = ['showPinyin', 'showStrokeOrder', 'showPunctuation'] as const;

export function ExerciseSection({
  sheet,
  controls,
  onChange,
  onLayoutChange,
}: SectionProps): ReactElement {
  const { t } = useTranslation('editor');
  const { content, layout } = sheet;

  function selectExercise(exercise: Exercise): void {
    // Applying the current exercise again would reset the user's tracing settings.
    if (exercise !== layout.exercise) onChange({ layout: applyExercise(layout, exercise) });
  }

  return (
    <>
      <SegmentedControl
        label={t('exercise.label')}
        values={EXERCISES}
        value={layout.exercise}
        getValueLabel={(exercise) => t(`exercise.${exercise}`)}
        onChange={selectExercise}
      />
      <View className="min-h-11 flex-row items-center justify-between gap-5">
        {SWITCH_CONTROLS.filter((control) => controls.includes(control)).map((control) => (
          <View key={control} className="shrink">
            <SwitchRow
              label={t(control)}
              isOn={layout[control]}
              onChange={(isOn) => onLayoutChange({ [control]: isOn })}
            />
          </View>
        ))}
        {layout.exercise === 'dictation' && (
          <Text size="caption" tone="textMuted" className="shrink">
            {t(layout.showTitle && isAnswerInTitle(sheet) ? 'dictationTitleHint' : 'dictationHint')}
          </Text>
        )}
      </View>
      {content.kind === 'han' && (
        <ReadingsButton content={content} layout={layout} onChange={onChange} />
      )}
    </>
  );
}
