import { create } from 'zustand';

import type { LessonCharacter } from '@/content/lesson-content';

/** The characters that the user has added to each lesson, by lesson id. They outlive its page. */
export const useAddedCharactersStore = create<Partial<Record<string, LessonCharacter[]>>>(
  () => ({}),
);
