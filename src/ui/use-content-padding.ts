import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_PADDING = 16;

/** Returns the padding of scrolling content, whose end stays clear of the home bar. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING + insets.bottom };
}
