import path from 'node:path';

import { sortBy, uniq } from 'es-toolkit';
import { pinyin } from 'pinyin-pro';
import { z } from 'zod';

import { splitSyllables } from '@/pinyin/syllables';

import { CONTENT_DIRECTORY } from '../content-paths';
import type { ReadingUsage } from './read-reading-usage';
import { listCoveredCharacters } from '../sources/list-covered-characters';
import { readJsonFile } from '../sources/read-json-file';
import { readStandardCharacters } from '../sources/read-standard-characters';

/** Each entry is a character followed by one of its readings, as in `地dì`. */
const readingSetSchema = z.string().transform((text) => new Set(splitSyllables(text)));
const overridesSchema = z.strictObject({
  citationReadings: readingSetSchema,
  excludedReadings: readingSetSchema,
});

function listDictionaryReadings(character: string): string[] {
  // pinyin-pro returns the character itself when it has no reading.
  return pinyin(character, { multiple: true, type: 'array' }).filter(
    (reading) => reading !== character,
  );
}

/**
 * Returns each covered character's readings, the citation reading first. They are the readings of
 * 通用规范汉字表 and the textbooks; pinyin-pro supplies them only for characters outside that table.
 */
export function listSchoolReadings({
  taughtReadings,
  frequencies,
}: ReadingUsage): Map<string, string[]> {
  const { citationReadings, excludedReadings } = readJsonFile(
    path.join(CONTENT_DIRECTORY, 'character-readings.json'),
    overridesSchema,
  );
  const standardReadings = readStandardCharacters();

  function listReadings(character: string): string[] {
    const dictionaryReadings = listDictionaryReadings(character);
    const acceptedReadings = standardReadings.get(character) ?? dictionaryReadings;
    const candidates = uniq([...dictionaryReadings, ...acceptedReadings])
      .map((reading) => ({ reading, key: character + reading }))
      .filter(({ reading, key }) => acceptedReadings.includes(reading) || taughtReadings.has(key))
      .filter(({ key }) => !excludedReadings.has(key));
    // The sort is stable, so that pinyin-pro's order breaks ties.
    return sortBy(candidates, [
      ({ key }) => !citationReadings.has(key),
      ({ key }) => !taughtReadings.has(key),
      ({ key }) => -(frequencies.get(key) ?? 0),
    ]).map(({ reading }) => reading);
  }

  return new Map(listCoveredCharacters().map((character) => [character, listReadings(character)]));
}
