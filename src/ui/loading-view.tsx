import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Spinner } from './spinner';
import { Text } from './text';

/** Most loads finish sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;

export function LoadingView({ message }: { message?: string }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return (): void => clearTimeout(timer);
  }, []);

  return (
    <View aria-busy className="min-h-24 grow items-center justify-center gap-3 p-4">
      {isVisible && <Spinner />}
      {isVisible && message !== undefined && (
        <Text tone="textMuted" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}
