import { sortBy } from 'es-toolkit';

import type { ContentDatabase } from '@/content/content-database';
import { characterReadings } from '@/content/schema';
import { getTone, removeToneMark } from '@/pinyin/tones';

import { insertRows } from '../insert-rows';
import { listSchoolReadings } from '../readings/list-school-readings';
import { readReadingUsage } from '../readings/read-reading-usage';
import { readStandardCharacters } from '../sources/read-standard-characters';

export async function insertCharacterReadings(database: ContentDatabase): Promise<void> {
  const usage = readReadingUsage();
  const standardCharacters = readStandardCharacters();
  const readings = [...listSchoolReadings(usage)].flatMap(([character, pinyins]) =>
    pinyins.map((pinyin, readingIndex) => ({
      character,
      readingIndex,
      pinyin,
      letters: removeToneMark(pinyin),
      tone: getTone(pinyin),
    })),
  );
  const rankedReadings = sortBy(readings, [
    ({ character, pinyin }) => !usage.taughtReadings.has(character + pinyin),
    ({ character }) => !standardCharacters.has(character),
    ({ character, pinyin }) => -(usage.frequencies.get(character + pinyin) ?? 0),
    ({ readingIndex }) => readingIndex,
  ]);
  await insertRows(
    database,
    characterReadings,
    rankedReadings.map((reading, rank) => ({ ...reading, rank })),
  );
}
