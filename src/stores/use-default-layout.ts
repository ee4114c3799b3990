import { useShallow } from 'zustand/react/shallow';

import type { Layout } from '@/sheet/layout';

import { useSettingsStore } from './settings-store';

/** Returns the layout fields that Settings fixes for a new sheet, to pass to `createLayout`. */
export function useDefaultLayout(): Partial<Layout> {
  return useSettingsStore(
    useShallow(({ gridType, fontFamily, paper }) => ({ gridType, fontFamily, paper })),
  );
}
