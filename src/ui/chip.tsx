import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set for one option of a radio group; omitted for a plain action. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  const colorClasses = isSelected ? 'border-text bg-text' : 'border-border bg-surface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center"
    >
      <View
        className={`min-h-9 items-center justify-center rounded-full border px-3.5 ${colorClasses}`}
      >
        <Text tone={isSelected ? 'background' : 'text'}>{label}</Text>
      </View>
    </Touchable>
  );
}
