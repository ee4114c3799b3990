import { isSubset, uniqBy, zipWith } from 'es-toolkit';

import { splitSyllables } from '@/pinyin/syllables';
import type { AnnotatedText, HanContent } from '@/sheet/sheet-content';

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

/**
 * Returns the words that a dictation of `characters` asks for. The whole write table stands for the
 * whole word table. Any other character selects the words that contain it, or else is a word itself.
 */
function selectWords(
  lesson: TextbookLesson,
  characters: readonly LessonCharacter[],
): AnnotatedText[] {
  if (lesson.words.length === 0) return [];
  const texts = characters.map(({ text }) => text);
  const hasWriteTable = isSubset(texts, [...lesson.writeChars]);
  const words = zipWith(lesson.words, lesson.wordPinyin, (text, pinyin) => ({
    text,
    readings: splitSyllables(pinyin),
  })).filter((word) => hasWriteTable || texts.some((text) => word.text.includes(text)));
  const coveredText =
    words.map(({ text }) => text).join('') + (hasWriteTable ? lesson.writeChars : '');
  const singleWords = characters
    .filter(({ text }) => !coveredText.includes(text))
    .map(({ text, pinyin }) => ({ text, readings: [pinyin] }));
  return [...words, ...singleWords];
}

/** Returns a sheet's content for `characters`, with their words. */
export function createLessonContent(
  lesson: TextbookLesson,
  characters: readonly LessonCharacter[] = listLessonCharacters(lesson).write,
): HanContent {
  return {
    kind: 'han',
    text: characters.map(({ text }) => text).join(' '),
    readings: characters.map(({ pinyin }) => pinyin),
    words: selectWords(lesson, characters),
    isVerse: false,
    attribution: null,
  };
}

/** Returns one content for `lessons`. A lesson with no word table adds its write characters. */
export function createUnitContent(lessons: readonly TextbookLesson[]): HanContent {
  const contents = lessons.map((lesson) => createLessonContent(lesson));
  const words = contents.flatMap(({ text, readings, words }) =>
    words.length > 0
      ? words
      : zipWith(text.split(' '), readings, (text, reading) => ({ text, readings: [reading] })),
  );
  return {
    kind: 'han',
    text: contents.map(({ text }) => text).join(' '),
    readings: contents.flatMap(({ readings }) => readings),
    words: uniqBy(words, ({ text }) => text),
    isVerse: false,
    attribution: null,
  };
}
