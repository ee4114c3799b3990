import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  value: selectedValue,
  getValueLabel,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-xl bg-surfaceMuted ${className}`}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={getValueLabel(value)}
            onPress={() => onChange(value)}
            className="min-h-11 min-w-11 flex-auto p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[9px] px-1.5 ${isSelected ? 'bg-surfaceRaised' : ''}`}
            >
              <Text
                tone={isSelected ? 'text' : 'textMuted'}
                isBold={isSelected}
                className="text-center"
              >
                {getValueLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
