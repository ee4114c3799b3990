import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** Calls `onBack` instead of leaving the route. A route that is covered can still be removed. */
export function useBackAction(onBack: () => void): void {
  usePreventRemove(useIsFocused(), onBack);
}
