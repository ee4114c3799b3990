import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Two buttons with the class `grow`, the primary one last. They stack if their labels are long. */
export function DialogButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap-reverse gap-2">{children}</View>;
}
