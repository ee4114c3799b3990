import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface LinkRowProps {
  label: string;
  onPress: () => void;
  leading?: ReactNode;
  children: ReactNode;
}

/** A list row that opens another screen. */
export function LinkRow({ label, onPress, leading, children }: LinkRowProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2.5 pl-4 pr-3"
    >
      {leading}
      <View className="flex-1 gap-0.5">{children}</View>
      <Icon icon={ChevronRight} tone="textMuted" size={18} />
    </Touchable>
  );
}
