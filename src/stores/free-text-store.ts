import { create } from 'zustand';

interface FreeTextState {
  text: string;
  sourceType: 'freeText' | 'photo';
}

/** The input of the Free text screen. It outlives the screen, and Photo scan writes to it. */
export const useFreeTextStore = create<FreeTextState>()(() => ({
  text: '',
  sourceType: 'freeText',
}));
