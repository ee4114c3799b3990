import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_PADDING = 16;

/** Returns the padding of scrolling content, whose end stays clear of the home bar. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  // LegendList passes this to the DOM in the preview, where `paddingHorizontal` does not exist.
  return {
    paddingLeft: SCREEN_PADDING,
    paddingRight: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + insets.bottom,
  };
}
