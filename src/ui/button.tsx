import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', tone: 'onAccent' },
  secondary: { backgroundClass: 'bg-surfaceMuted', tone: 'text' },
  destructive: { backgroundClass: 'bg-accentMuted', tone: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { backgroundClass, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      className={`min-h-12 flex-row items-center justify-center rounded-[14px] px-4 py-1 ${backgroundClass} ${className}`}
    >
      {/* The label keeps its space under the spinner, so that the button does not change size. */}
      <View
        className={`shrink flex-row items-center gap-2 ${isBusy ? 'opacity-0' : 'opacity-100'}`}
      >
        {icon && <Icon icon={icon} tone={tone} />}
        <Text size="body" tone={tone} isBold={variant === 'primary'} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner tone={tone} />
        </View>
      )}
    </Touchable>
  );
}
