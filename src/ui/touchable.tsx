import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'children' | 'disabled' | 'style'> {
  /** What a screen reader announces. */
  label: string;
  isDisabled?: boolean;
  /** A function is excluded because NativeWind drops it on native. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, and the pressed and disabled appearance. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  className = '',
  ...props
}: TouchableProps): ReactElement {
  // Both branches have an `active:` class: NativeWind remounts a view that gains one later.
  const stateClasses = isDisabled ? 'opacity-40 active:opacity-40' : 'active:opacity-60';
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      className={`${stateClasses} ${className}`}
      {...props}
    />
  );
}
