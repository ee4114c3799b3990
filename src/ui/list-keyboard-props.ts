import { Platform } from 'react-native';

/**
 * Props of a `LegendList` under a search field: a tap reaches its row, and a drag hides the
 * keyboard. They exist only on a phone; elsewhere the list would pass them to a DOM element.
 */
export const LIST_KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});
