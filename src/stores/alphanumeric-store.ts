import { create } from 'zustand';

export const ALPHANUMERIC_MODES = ['pinyin', 'english', 'numbers'] as const;
export type AlphanumericMode = (typeof ALPHANUMERIC_MODES)[number];

interface AlphanumericState {
  mode: AlphanumericMode;
  texts: Record<AlphanumericMode, string>;
}

/** The input of the Pinyin / English / Numbers screen, one text per mode. It outlives the screen. */
export const useAlphanumericStore = create<AlphanumericState>()(() => ({
  mode: 'pinyin',
  texts: { pinyin: '', english: '', numbers: '' },
}));
