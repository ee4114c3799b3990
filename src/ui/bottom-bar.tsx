import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HideKeyboardButton } from './hide-keyboard-button';
import { Text } from './text';

const VERTICAL_PADDING = 10;

interface BottomBarProps {
  summary?: string;
  detail?: string;
  children: ReactNode;
}

/** Holds the primary action of a screen, beside a live summary. */
export function BottomBar({ summary, detail, children }: BottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + insets.bottom }}
    >
      <View className="w-full max-w-content flex-row items-center gap-3 self-center px-4">
        <HideKeyboardButton />
        {summary !== undefined && (
          <View aria-live="polite" className="flex-1">
            <Text isBold>{summary}</Text>
            {detail !== undefined && (
              <Text size="caption" tone="textMuted">
                {detail}
              </Text>
            )}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}
