import { create } from 'zustand';

import type { NumberPreset } from '@/sheet/sheet-content';

export const ALPHANUMERIC_MODES = ['pinyin', 'english', 'numbers'] as const;

export type AlphanumericMode = (typeof ALPHANUMERIC_MODES)[number];
export type PresetId = 'initials' | 'finals' | 'wholeSyllables' | 'alphabet' | NumberPreset;

export interface AlphanumericInput {
  typedText: string;
  /** The field shows its text while it is set, and `typedText` is kept. */
  preset: { id: PresetId; text: string } | null;
}

interface AlphanumericState extends Record<AlphanumericMode, AlphanumericInput> {
  mode: AlphanumericMode;
}

const EMPTY_INPUT: AlphanumericInput = { typedText: '', preset: null };

/** The input of the Pinyin / English / Numbers screen, by mode. It outlives the screen. */
export const useAlphanumericStore = create<AlphanumericState>()(() => ({
  mode: 'pinyin',
  pinyin: EMPTY_INPUT,
  english: EMPTY_INPUT,
  numbers: EMPTY_INPUT,
}));
