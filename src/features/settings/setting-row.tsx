import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';

interface SettingRowProps {
  label: string;
  /** Puts a full-width control under the label instead of beside it. */
  isStacked?: boolean;
  children: ReactNode;
}

export function SettingRow({ label, isStacked = false, children }: SettingRowProps): ReactElement {
  if (isStacked) {
    // The narrow padding leaves six 44-point options room on a 320-point screen.
    return (
      <View className="gap-1.5 px-2.5 py-2.5">
        <Text className="px-1.5">{label}</Text>
        {children}
      </View>
    );
  }
  return (
    <View className="flex-row items-center justify-between gap-3 py-2 pl-4 pr-2.5">
      <Text className="shrink">{label}</Text>
      {children}
    </View>
  );
}
