import { useEffect, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

/** The second tap of a double tap on the control that opened the dialog lands within this time. */
const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Dims the screen behind a dialog. It ignores presses for `DOUBLE_TAP_TIMEOUT_MS` after it mounts. */
export function DialogBackdrop({ onPress }: { onPress: () => void }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return (): void => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={isEnabled ? onPress : undefined}
      className="absolute inset-0 bg-black/50"
    />
  );
}
