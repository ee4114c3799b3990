import type { ContentDatabase } from '@/content/content-database';
import { createTextContent } from '@/content/text-content';
import { listHanCharacters } from '@/pinyin/han-characters';

import { addCharacters, type AdditionResult, type CharacterSelection } from './character-selection';

/** The reading of the 儿 in 一会儿, which is no syllable once 儿 has a row of its own. */
const ERHUA_READING = 'r';
const ER_CITATION_READING = 'ér';

export type TypedAdditionResult =
  | (Extract<AdditionResult, { status: 'ok' }> & { removed: string[] })
  | { status: 'tooMany' | 'noCharacters' };

/** Adds the Han characters of typed `text` to `selection`, with readings from their context. */
export async function addTypedCharacters(
  database: ContentDatabase,
  selection: CharacterSelection,
  text: string,
): Promise<TypedAdditionResult> {
  const parsed = await createTextContent(database, 'han', text);
  if (parsed.status === 'tooLong') return { status: 'tooMany' };
  if (parsed.status !== 'ok' || parsed.content.kind !== 'han') return { status: 'noCharacters' };

  const { readings } = parsed.content;
  const characters = listHanCharacters(parsed.content.text).map((character, index) => {
    const reading = readings[index] ?? '';
    return { text: character, pinyin: reading === ERHUA_READING ? ER_CITATION_READING : reading };
  });
  const result = addCharacters(selection, characters);
  return result.status === 'ok' ? { ...result, removed: parsed.removedCharacters } : result;
}
