import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** A label with its control on the right. */
export function FieldRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text className="shrink">{label}</Text>
      {children}
    </View>
  );
}
