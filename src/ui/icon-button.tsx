import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Touchable } from './touchable';
import type { ColorName } from './use-colors';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  tone,
  iconSize = 22,
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable className={`h-11 w-11 items-center justify-center ${className}`} {...props}>
      <Icon icon={icon} tone={tone} size={iconSize} />
    </Touchable>
  );
}
