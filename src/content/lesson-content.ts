import { zipWith } from 'es-toolkit';

import { splitSyllables } from '@/pinyin/syllables';
import type { HanContent } from '@/sheet/sheet-content';

import type { TextbookLesson } from './lessons';

export interface LessonCharacter {
  text: string;
  /** The empty string if no reading is known. */
  pinyin: string;
}

function pairCharacters(characters: string, pinyin: string): LessonCharacter[] {
  const syllables = splitSyllables(pinyin);
  return [...characters].map((text, index) => ({ text, pinyin: syllables[index] ?? '' }));
}

/** Returns the lesson's two character tables in printed order. */
export function listLessonCharacters(
  lesson: TextbookLesson,
): Record<'write' | 'recognise', LessonCharacter[]> {
  return {
    write: pairCharacters(lesson.writeChars, lesson.writePinyin),
    recognise: pairCharacters(lesson.recogniseChars, lesson.recognisePinyin),
  };
}

/** Returns a sheet's content for `characters`, with the lesson's whole word table. */
export function createLessonContent(
  lesson: TextbookLesson,
  characters: readonly LessonCharacter[] = listLessonCharacters(lesson).write,
): HanContent {
  return {
    kind: 'han',
    text: characters.map(({ text }) => text).join(' '),
    readings: characters.map(({ pinyin }) => pinyin),
    words: zipWith(lesson.words, lesson.wordPinyin, (text, pinyin) => ({
      text,
      readings: splitSyllables(pinyin),
    })),
    isVerse: false,
    attribution: null,
  };
}

/** Returns the title of a sheet made from `lesson`. */
export function getLessonTitle(lesson: TextbookLesson): string {
  return lesson.title;
}
