import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PenPatternRow } from '@/components/pen-pattern-row';
import type { PenPatternId } from '@/sheet/sheet-content';
import { SelectionMark } from '@/ui/selection-mark';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const MAX_LEVEL = 3;
const CELL_SIZE = 36;
/** The part of the row that the drawing can take. The name has the rest. */
const DRAWING_WIDTH_FRACTION = 0.51;

interface PatternOptionProps {
  patternId: PenPatternId;
  level: number;
  rowWidth: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PatternOption({
  patternId,
  level,
  rowWidth,
  isSelected,
  onPress,
}: PatternOptionProps): ReactElement {
  const { t } = useTranslation('penControl');
  const name = t(`pattern.${patternId}`);
  const cellCount = Math.max(1, Math.floor((rowWidth * DRAWING_WIDTH_FRACTION) / CELL_SIZE));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={t('patternLabel', { name, level, maxLevel: MAX_LEVEL })}
      onPress={onPress}
      className="min-h-[62px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <SelectionMark isSelected={isSelected} />
      <View className="flex-1 gap-1">
        <Text isBold={isSelected}>{name}</Text>
        <View className="flex-row gap-1">
          {range(MAX_LEVEL).map((index) => (
            <View
              key={index}
              className={`h-1.5 w-1.5 rounded-full ${index < level ? 'bg-accent' : 'bg-strokePlaceholder'}`}
            />
          ))}
        </View>
      </View>
      <PenPatternRow patternId={patternId} cellSize={CELL_SIZE} cellCount={cellCount} />
    </Touchable>
  );
}
