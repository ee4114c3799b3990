import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';

export function StatusIcon({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View className="h-[72px] w-[72px] -rotate-3 items-center justify-center rounded-2xl bg-accentMuted">
      <Icon icon={icon} tone="accent" size={32} strokeWidth={1.6} />
    </View>
  );
}
