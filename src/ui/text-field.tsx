import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useColors } from './use-colors';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown under the field, such as `12 / 200`. */
  counter?: string;
}

/** `className` sizes the input together with its error and counter. */
export function TextField({
  label,
  error,
  counter,
  className = '',
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  useAnnouncement(error);
  const borderClass = error ? 'border-accent' : 'border-border focus:border-controlBorder';
  return (
    <View className={`gap-1.5 ${className}`}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`min-h-12 flex-auto rounded-[14px] border bg-surface px-3.5 py-3 text-[17px] text-text ${borderClass}`}
        {...props}
      />
      {(error !== undefined || counter !== undefined) && (
        <View className="flex-row justify-end gap-3 px-1">
          {error !== undefined && (
            <Text role="alert" size="caption" tone="accent" className="flex-1">
              {error}
            </Text>
          )}
          {counter !== undefined && (
            <Text size="caption" tone="textMuted">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
