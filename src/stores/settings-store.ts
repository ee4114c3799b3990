import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/storage/settings';

/** The stored settings. It is filled at launch and replaced after each successful write. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);
