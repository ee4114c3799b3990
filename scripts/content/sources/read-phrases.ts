import path from 'node:path';

import { zip } from 'es-toolkit';
import { z } from 'zod';

import { ERHUA_READING } from '@/pinyin/erhua';
import { listHanCharacters } from '@/pinyin/han-characters';
import type { Phrase } from '@/pinyin/lexicon';
import { MAX_PHRASE_LENGTH } from '@/pinyin/segment-text';
import { splitSyllables } from '@/pinyin/syllables';

import { CONTENT_DIRECTORY, PACKAGES_DIRECTORY } from '../content-paths';
import { hasSyllablePerCharacter } from './annotated-text';
import { readClassicPieces } from './read-classic-pieces';
import { readJsonFile } from './read-json-file';
import { readVolumes } from './read-volumes';

type TextAndReadings = [text: string, readings: string[]];

/** The dictionary stores each word's corpus count divided by this. */
const DICTIONARY_FREQUENCY_SCALE = 1e12;
/** The least frequency of the project's own phrases, which are common in school text. */
const MIN_OWN_FREQUENCY = 500;
/** A shorter clause of verse can occur in prose by chance, with other readings. */
const MIN_CLAUSE_LENGTH = 3;

const dictionarySchema = z.record(z.string(), z.tuple([z.string(), z.number()]));
const phraseListSchema = z
  .record(z.string(), z.string())
  .refine(
    (list) => hasSyllablePerCharacter(Object.keys(list), Object.values(list)),
    'Expected one syllable per character of each phrase',
  );

function readDictionary(): Map<string, Phrase> {
  const dictionaryPath = path.join(PACKAGES_DIRECTORY, '@pinyin-pro/data/json/modern.json');
  const entries = Object.entries(readJsonFile(dictionaryPath, dictionarySchema));
  return new Map(
    entries.map(([text, [pinyin, probability]]) => [
      text,
      {
        readings: splitSyllables(pinyin).map((reading) =>
          reading === 'er' ? ERHUA_READING : reading,
        ),
        frequency: Math.max(1, Math.round(probability * DICTIONARY_FREQUENCY_SCALE)),
      },
    ]),
  );
}

function readVerseClauses(): TextAndReadings[] {
  return readClassicPieces().flatMap(({ lines, pinyin }) => {
    const readings = pinyin.flatMap(splitSyllables);
    return lines
      .flatMap((line) => line.split(/[，。？！]/))
      .map((clause): TextAndReadings => [clause, readings.splice(0, [...clause].length)])
      .filter(([, clauseReadings]) => clauseReadings.length >= MIN_CLAUSE_LENGTH);
  });
}

function readOwnWords(): TextAndReadings[] {
  const lessonWords = readVolumes()
    .flatMap(({ lessons }) => lessons)
    .flatMap(({ words, wordPinyin }) => zip(words, wordPinyin));
  const listPath = path.join(CONTENT_DIRECTORY, 'readings/phrases.json');
  const listedWords = Object.entries(readJsonFile(listPath, phraseListSchema));
  return [...lessonWords, ...listedWords].map(([text, pinyin]) => [text, splitSyllables(pinyin)]);
}

/**
 * Merges the dictionary, the verse, the lessons' word tables and `content/readings/phrases.json`.
 * A later source overrides the readings of an earlier one.
 */
export function readPhrases(): [string, Phrase][] {
  const phrases = readDictionary();
  for (const [text, readings] of [...readVerseClauses(), ...readOwnWords()]) {
    const frequency = Math.max(MIN_OWN_FREQUENCY, phrases.get(text)?.frequency ?? 0);
    phrases.set(text, { readings, frequency });
  }
  return [...phrases].filter(([text]) => listHanCharacters(text).length <= MAX_PHRASE_LENGTH);
}
