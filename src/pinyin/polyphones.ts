import { uniq } from 'es-toolkit';

import type { AnnotatedText, HanContent } from '@/sheet/sheet-content';

import { ERHUA_READING } from './erhua';
import { HAN_RUNS } from './han-characters';
import type { Lexicon } from './lexicon';

export interface ReadingLocation {
  /** Index into `content.words`, or null for `content.text`. */
  wordIndex: number | null;
  /** Index into the `readings` of that text. */
  index: number;
}

export interface PolyphoneOccurrence extends ReadingLocation {
  character: string;
  /** The neighbouring characters of the same clause. */
  contextBefore: string;
  contextAfter: string;
  reading: string;
  /** The readings to choose from, including `reading`. */
  options: string[];
}

const CONTEXT_LENGTH = 3;
/** Readings that depend on the neighbouring syllables, and that a dictionary does not list. */
const CONTEXTUAL_READINGS = new Map([
  ['一', ['yí', 'yì', 'yi']],
  ['不', ['bú', 'bu']],
  ['儿', [ERHUA_READING]],
]);

function findTextPolyphones(
  { text, readings }: AnnotatedText,
  wordIndex: number | null,
  characterReadings: Lexicon['characterReadings'],
): PolyphoneOccurrence[] {
  const clauses = (text.match(HAN_RUNS) ?? []).map((clause) => [...clause]);
  return clauses
    .flatMap((clause) => clause.map((character, offset) => ({ clause, character, offset })))
    .flatMap(({ clause, character, offset }, index) => {
      const reading = readings[index] ?? '';
      const options = uniq([
        ...(characterReadings.get(character) ?? []),
        ...(clause.length > 1 ? (CONTEXTUAL_READINGS.get(character) ?? []) : []),
        reading,
      ]).filter((option) => option !== '');
      if (options.length < 2) return [];
      const contextBefore = clause.slice(Math.max(0, offset - CONTEXT_LENGTH), offset).join('');
      const contextAfter = clause.slice(offset + 1, offset + 1 + CONTEXT_LENGTH).join('');
      return { wordIndex, index, character, contextBefore, contextAfter, reading, options };
    });
}

/** Returns each character with several readings: those of the text, then of the word table. */
export function findPolyphones(
  content: HanContent,
  characterReadings: Lexicon['characterReadings'],
): PolyphoneOccurrence[] {
  return [
    ...findTextPolyphones(content, null, characterReadings),
    ...content.words.flatMap((word, wordIndex) =>
      findTextPolyphones(word, wordIndex, characterReadings),
    ),
  ];
}

/** Returns a copy of `content` in which the one character at `location` has `reading`. */
export function setReading(
  content: HanContent,
  { wordIndex, index }: ReadingLocation,
  reading: string,
): HanContent {
  const replaceReading = (readings: string[]): string[] =>
    readings.map((other, otherIndex) => (otherIndex === index ? reading : other));
  if (wordIndex === null) return { ...content, readings: replaceReading(content.readings) };
  const words = content.words.map((word, otherIndex) =>
    otherIndex === wordIndex ? { ...word, readings: replaceReading(word.readings) } : word,
  );
  return { ...content, words };
}
