import { and, eq, min } from 'drizzle-orm';

import type { ContentDatabase } from './content-database';
import { isOneOf } from './is-one-of';
import { characterReadings } from './schema';

interface PinyinQuery {
  /** One lower-case syllable without its tone mark, with ü spelt `ü`. */
  letters: string;
  /** 1-4, 5 for the neutral tone, or null for any tone. */
  tone: number | null;
}

export interface CharacterMatch {
  character: string;
  /** The reading that matched, with its tone mark. */
  pinyin: string;
}

/** Each list starts with the citation reading. A character with no known reading is absent. */
export async function listCharacterReadings(
  database: ContentDatabase,
  characters: Iterable<string>,
): Promise<ReadonlyMap<string, string[]>> {
  const rows = await database
    .select({ character: characterReadings.character, pinyin: characterReadings.pinyin })
    .from(characterReadings)
    .where(isOneOf(characterReadings.character, [...new Set(characters)]))
    .orderBy(characterReadings.character, characterReadings.readingIndex);
  const readings = new Map<string, string[]>();
  for (const { character, pinyin } of rows) {
    readings.set(character, [...(readings.get(character) ?? []), pinyin]);
  }
  return readings;
}

/** Returns up to `limit` distinct characters, the most common first. */
export async function searchCharactersByPinyin(
  database: ContentDatabase,
  { letters, tone }: PinyinQuery,
  limit: number,
): Promise<CharacterMatch[]> {
  // With a min() aggregate, SQLite takes `pinyin` from the row that has the minimum.
  return database
    .select({ character: characterReadings.character, pinyin: characterReadings.pinyin })
    .from(characterReadings)
    .where(
      and(
        eq(characterReadings.letters, letters),
        tone === null ? undefined : eq(characterReadings.tone, tone),
      ),
    )
    .groupBy(characterReadings.character)
    .orderBy(min(characterReadings.rank))
    .limit(limit);
}
