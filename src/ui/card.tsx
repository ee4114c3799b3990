import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASSES = 'overflow-hidden rounded-2xl border border-border bg-surface';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASSES} ${className}`} {...props} />;
}
