import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from './use-colors';

interface IconProps {
  icon: LucideIcon;
  tone?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The control around it supplies the accessibility label. */
export function Icon({
  icon: LucideComponent,
  tone = 'text',
  size = 20,
  strokeWidth = 1.8,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <LucideComponent color={colors[tone]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
