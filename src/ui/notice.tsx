import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const VARIANTS = {
  info: { role: 'status', icon: Info, tone: 'textMuted', backgroundClass: 'bg-surfaceMuted' },
  error: { role: 'alert', icon: CircleAlert, tone: 'accent', backgroundClass: 'bg-accentMuted' },
} as const;

interface NoticeProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  /** A `TextButton` that resolves the notice. */
  action?: ReactNode;
}

export function Notice({ message, variant = 'info', action }: NoticeProps): ReactElement {
  const { role, icon, tone, backgroundClass } = VARIANTS[variant];
  useAnnouncement(variant === 'error' ? message : undefined);
  return (
    <View className={`flex-row items-center gap-2 rounded-xl px-3 ${backgroundClass}`}>
      <Icon icon={icon} tone={tone} size={16} />
      <Text role={role} aria-live="polite" size="caption" tone={tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {action}
    </View>
  );
}
