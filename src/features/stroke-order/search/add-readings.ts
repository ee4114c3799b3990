import { listCharacterReadings, type CharacterMatch } from '@/content/characters';
import type { ContentDatabase } from '@/content/content-database';

/** Pairs each of `characters` with its citation reading, which is empty if none is known. */
export async function addReadings(
  database: ContentDatabase,
  characters: readonly string[],
): Promise<CharacterMatch[]> {
  const readings = await listCharacterReadings(database, characters);
  return characters.map((character) => ({ character, pinyin: readings.get(character)?.[0] ?? '' }));
}
