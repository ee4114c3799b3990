import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionHeader({ title, count, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" size="body" isBold className="shrink">
        {title}
        {count !== undefined && <Text size="body" tone="textMuted" isBold>{` ${count}`}</Text>}
      </Text>
      {action}
    </View>
  );
}
