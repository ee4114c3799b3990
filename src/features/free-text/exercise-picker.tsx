import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import { PinyinText } from '@/components/pinyin-text';
import { EXERCISES, type Exercise } from '@/sheet/layout';
import { Card } from '@/ui/card';
import { OptionTile } from '@/ui/option-tile';
import { Text } from '@/ui/text';

const CELL_SIZE = 25;
const DRILL_TONES = ['text', 'trace'] as const;
const TRACED_TONES = ['trace', 'trace', 'trace'] as const;

const DRAWINGS: Record<Exercise, ReactElement> = {
  drill: (
    <>
      <CharacterCells text="春春 " cellSize={CELL_SIZE} tones={DRILL_TONES} />
      <CharacterCells text="天天 " cellSize={CELL_SIZE} tones={DRILL_TONES} />
    </>
  ),
  passage: (
    <>
      <CharacterCells text="春天来" cellSize={CELL_SIZE} />
      <CharacterCells text="春天来" cellSize={CELL_SIZE} tones={TRACED_TONES} />
    </>
  ),
  dictation: (
    <>
      <PinyinText text="chūn tiān" size={13} />
      <CharacterCells text="  " cellSize={32} />
    </>
  ),
};

interface ExercisePickerProps {
  value: Exercise;
  onChange: (exercise: Exercise) => void;
}

export const ExercisePicker = memo(function ExercisePicker({
  value,
  onChange,
}: ExercisePickerProps): ReactElement {
  const { t } = useTranslation('freeText');
  return (
    <Card className="gap-2 p-2">
      <View role="radiogroup" aria-label={t('exercise.label')} className="flex-row gap-1">
        {EXERCISES.map((exercise) => (
          <OptionTile
            key={exercise}
            label={t(`exercise.${exercise}`)}
            isSelected={exercise === value}
            onPress={() => onChange(exercise)}
          >
            <View aria-hidden className="h-14 items-center justify-center">
              {DRAWINGS[exercise]}
            </View>
          </OptionTile>
        ))}
      </View>
      <Text size="caption" tone="textMuted" className="pb-1 text-center">
        {t(`exerciseHint.${value}`)}
      </Text>
    </Card>
  );
});
