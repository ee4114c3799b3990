import type { ReactElement, ReactNode } from 'react';

import { Text } from './text';
import { Touchable } from './touchable';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A drawing of the option. */
  children: ReactNode;
}

/** One option of a radio group that is laid out as a row of drawings. */
export function OptionTile({
  label,
  isSelected,
  onPress,
  children,
}: OptionTileProps): ReactElement {
  const colorClasses = isSelected ? 'border-accent bg-accentMuted' : 'border-transparent';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      className={`min-w-11 flex-1 items-center gap-1 rounded-xl border pb-1 pt-2 ${colorClasses}`}
    >
      {children}
      <Text
        size="caption"
        tone={isSelected ? 'accent' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}
