import path from 'node:path';

import { zip } from 'es-toolkit';
import { pinyin as getPinyin } from 'pinyin-pro';
import { z } from 'zod';

import type { Phrase } from '@/pinyin/lexicon';
import { MAX_PHRASE_LENGTH } from '@/pinyin/segment-text';
import { splitSyllables } from '@/pinyin/syllables';
import { getTone, NEUTRAL_TONE } from '@/pinyin/tones';

import { CONTENT_DIRECTORY } from '../content-paths';
import { listCoveredCharacters } from './list-covered-characters';
import { readClassicPieces } from './read-classic-pieces';
import { readDictionary } from './read-dictionary';
import { readJsonFile } from './read-json-file';
import { readVolumes } from './read-volumes';

type TextAndReadings = [text: string, readings: string[]];

/** The least frequency of the project's own phrases, which are common in school text. */
const MIN_OWN_FREQUENCY = 500;
/** Keeps the table small. */
const MIN_EXCEPTION_FREQUENCY = 4;
/** A shorter clause of verse can occur in prose by chance, with other readings. */
const MIN_CLAUSE_LENGTH = 3;

/** Each key is a character and a reading. Its value lists the phrases that have that reading. */
const phraseListSchema = z.record(z.string().regex(/^\S \S+$/u), z.string());

function readVerseClauses(): TextAndReadings[] {
  return readClassicPieces().flatMap(({ lines, pinyin }) => {
    const readings = pinyin.flatMap(splitSyllables);
    return lines
      .flatMap((line) => line.split(/[，。？！]/))
      .map((clause): TextAndReadings => [clause, readings.splice(0, [...clause].length)])
      .filter(([, clauseReadings]) => clauseReadings.length >= MIN_CLAUSE_LENGTH);
  });
}

function readLessonWords(): TextAndReadings[] {
  return readVolumes()
    .flatMap(({ lessons }) => lessons)
    .flatMap(({ words, wordPinyin }) => zip(words, wordPinyin.map(splitSyllables)));
}

function readPhraseList(): { text: string; character: string; reading: string }[] {
  const listPath = path.join(CONTENT_DIRECTORY, 'readings/phrases.json');
  return Object.entries(readJsonFile(listPath, phraseListSchema)).flatMap(([key, texts]) => {
    const [character = '', reading = ''] = key.split(' ');
    return texts.split(' ').map((text) => {
      if (!text.includes(character))
        throw new Error(`Phrase ${text} of key "${key}" lacks ${character}`);
      return { text, character, reading };
    });
  });
}

/** Returns the dictionary words that in school text are usually two adjacent words: 大城, 家种. */
function readExcludedPhrases(): string[] {
  const listPath = path.join(CONTENT_DIRECTORY, 'readings/excluded-phrases.json');
  return readJsonFile(listPath, z.string()).split(' ');
}

/** Whether `phrase` overrides a default reading, and pinyin-pro reads it the same way. */
function isConfirmedException(text: string, phrase: Phrase, phrases: Map<string, Phrase>): boolean {
  const isException = [...text].some(
    (character, index) =>
      !'一不'.includes(character) && phrase.readings[index] !== phrases.get(character)?.readings[0],
  );
  return isException && getPinyin(text) === phrase.readings.join(' ');
}

/**
 * Returns the modern dictionary with two additions from `completeDictionary`, whose readings are
 * less reliable: the single characters that it lacks, and the confirmed exceptions.
 */
function mergeDictionaries(completeDictionary: Map<string, Phrase>): Map<string, Phrase> {
  const phrases = readDictionary('modern');
  for (const character of listCoveredCharacters()) {
    const entry = phrases.get(character) ?? completeDictionary.get(character);
    if (entry) phrases.set(character, entry);
  }
  for (const [text, phrase] of completeDictionary) {
    const isCandidate = phrase.readings.length > 1 && phrase.frequency >= MIN_EXCEPTION_FREQUENCY;
    if (isCandidate && !phrases.has(text) && isConfirmedException(text, phrase, phrases)) {
      phrases.set(text, phrase);
    }
  }
  return phrases;
}

/**
 * Merges the dictionaries, the verse, the lessons' word tables and the phrase list. A later source
 * overrides the readings of an earlier one.
 */
export function readPhrases(): [string, Phrase][] {
  const completeDictionary = readDictionary('complete');
  const phrases = mergeDictionaries(completeDictionary);
  for (const text of readExcludedPhrases()) phrases.delete(text);

  function addPhrase([text, readings]: TextAndReadings): void {
    const frequency = Math.max(MIN_OWN_FREQUENCY, completeDictionary.get(text)?.frequency ?? 0);
    phrases.set(text, { readings, frequency });
  }

  [...readVerseClauses(), ...readLessonWords()].forEach(addPhrase);
  for (const { text, character, reading } of readPhraseList()) {
    const draftReadings = phrases.get(text)?.readings ?? getPinyin(text, { type: 'array' });
    // Only the second syllable of a reduplication is neutral: 看看 is kàn kan.
    const isReduplication = text.startsWith(character.repeat(2));
    const firstIndex = isReduplication && getTone(reading) === NEUTRAL_TONE ? 1 : 0;
    const readings = zip([...text], draftReadings).map(([other, draftReading], index) =>
      other === character && index >= firstIndex ? reading : draftReading,
    );
    addPhrase([text, readings]);
  }
  return [...phrases].filter(([text]) => [...text].length <= MAX_PHRASE_LENGTH);
}
