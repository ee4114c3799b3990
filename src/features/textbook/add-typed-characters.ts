import { listCharacterReadings } from '@/content/characters';
import type { ContentDatabase } from '@/content/content-database';
import { createTextContent } from '@/content/text-content';
import { listHanCharacters } from '@/pinyin/han-characters';
import { getTone, NEUTRAL_TONE } from '@/pinyin/tones';

import { addCharacters, type AdditionResult, type CharacterSelection } from './character-selection';

type TypedAdditionResult =
  | (Extract<AdditionResult, { status: 'ok' }> & { removed: string[] })
  | { status: 'tooMany' | 'noCharacters' };

/**
 * A character list prints citation tones, so the context only selects among a polyphone's readings.
 * A neutral tone (桌子), an erhua (一会儿) and a changed tone (不要) belong to the word.
 */
function selectListReading(contextReading = '', dictionaryReadings: string[] = []): string {
  const isCitationTone =
    dictionaryReadings.includes(contextReading) && getTone(contextReading) !== NEUTRAL_TONE;
  return isCitationTone ? contextReading : (dictionaryReadings[0] ?? contextReading);
}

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
  const texts = listHanCharacters(parsed.content.text);
  const dictionary = await listCharacterReadings(database, texts);
  const characters = texts.map((character, index) => ({
    text: character,
    pinyin: selectListReading(readings[index], dictionary.get(character)),
  }));
  const result = addCharacters(selection, characters);
  return result.status === 'ok' ? { ...result, removed: parsed.removedCharacters } : result;
}
