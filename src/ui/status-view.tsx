import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface StatusViewProps {
  /** A drawing, such as `PracticeStrip`, or a `StatusIcon`. */
  illustration: ReactNode;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state that fills its parent. */
export function StatusView({
  illustration,
  title,
  message,
  children,
}: StatusViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 px-6 py-8">
      {illustration}
      <View className="max-w-[320px] gap-1.5">
        <Text size="body" isBold={message !== undefined} aria-live="polite" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="textMuted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children !== undefined && <View className="min-w-[200px] gap-2">{children}</View>}
    </View>
  );
}
