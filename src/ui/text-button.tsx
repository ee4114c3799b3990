import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Text, type TextTone } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  text: string;
  /** Replaces `text` for a screen reader, where several buttons share one text. */
  label?: string;
  onPress: () => void;
  tone?: TextTone;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
}

/** A secondary action in a header, a section heading or a notice. */
export function TextButton({
  text,
  label = text,
  onPress,
  tone = 'accent',
  trailingIcon,
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      className="min-h-11 min-w-11 shrink flex-row items-center justify-end gap-0.5"
    >
      <Text tone={tone} className="shrink text-right">
        {text}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
    </Touchable>
  );
}
