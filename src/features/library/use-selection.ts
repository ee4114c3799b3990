import { xorBy } from 'es-toolkit';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';

export interface Selection {
  isActive: boolean;
  /** In the order of selection, whether or not the current filter lists them. */
  sheets: readonly SheetSummary[];
  /** Returns the 1-based order of `sheet`, or undefined if it is not selected. */
  getOrder: (sheet: SheetSummary) => number | undefined;
  start: () => void;
  /** Also starts the selection. */
  toggle: (sheet: SheetSummary) => void;
  end: () => void;
}

/** Multi-select mode. It hides the tab bar, and ends on Android back or on leaving the screen. */
export function useSelection(): Selection {
  const navigation = useNavigation();
  const [sheets, setSheets] = useState<readonly SheetSummary[] | null>(null);
  const isActive = sheets !== null;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isActive ? 'none' : 'flex' } });
  }, [navigation, isActive]);

  useFocusEffect(useCallback(() => (): void => setSheets(null), []));

  useLayoutEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSheets(null);
      return true;
    });
    return (): void => subscription.remove();
  }, [isActive]);

  const toggle = useCallback((sheet: SheetSummary): void => {
    setSheets((selected) => xorBy(selected ?? [], [sheet], ({ id }) => id));
  }, []);

  return useMemo(
    () => ({
      isActive,
      sheets: sheets ?? [],
      getOrder: (sheet) => {
        const index = sheets?.findIndex(({ id }) => id === sheet.id) ?? -1;
        return index === -1 ? undefined : index + 1;
      },
      start: () => setSheets([]),
      toggle,
      end: () => setSheets(null),
    }),
    [isActive, sheets, toggle],
  );
}
