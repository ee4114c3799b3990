import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', tone: 'onAccent' },
  secondary: { backgroundClass: 'bg-surfaceMuted', tone: 'text' },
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
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-[14px] px-4 py-1 ${backgroundClass} ${className}`}
    >
      {isBusy && <Spinner tone={tone} />}
      {!isBusy && icon && <Icon icon={icon} tone={tone} />}
      <Text size="body" tone={tone} isBold={variant === 'primary'} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
