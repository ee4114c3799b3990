import { sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { listHanCharacters } from '@/pinyin/han-characters';
import { type Lexicon, simplifyCharacters } from '@/pinyin/lexicon';
import { splitSyllables } from '@/pinyin/syllables';

import { listCharacterReadings } from './characters';
import type { ContentDatabase } from './content-database';
import { isOneOf } from './is-one-of';
import { phrases, simplifiedForms } from './schema';

/** Sorts after every character, so that it closes the key range of a prefix. */
const MAX_CHARACTER = '\u{10FFFF}';

/** Reads the single `characters`, and the phrases that occur in them, by key. */
async function selectPhrases(
  database: ContentDatabase,
  characters: readonly string[],
): Promise<Lexicon['phrases']> {
  const pairs = uniq(characters.slice(1).map((second, index) => characters[index] + second));
  const occurringPhrases = sql`
    select candidate.text from json_each(${JSON.stringify(pairs)}) as pair
    cross join ${phrases} as candidate
    on candidate.text between pair.value and pair.value || ${MAX_CHARACTER}
    where candidate.text = pair.value or instr(${characters.join('')}, candidate.text) > 0`;
  const rows = await database
    .select()
    .from(phrases)
    .where(
      sql`${isOneOf(phrases.text, uniq(characters))} or ${phrases.text} in (${occurringPhrases})`,
    );
  return new Map(
    rows.map(({ text, pinyin, frequency }) => [
      text,
      { readings: splitSyllables(pinyin), frequency },
    ]),
  );
}

/** Loads only the dictionary entries that can apply to `text`. */
export async function loadLexicon(database: ContentDatabase, text: string): Promise<Lexicon> {
  const hanCharacters = listHanCharacters(text);
  const formRows = await database
    .select()
    .from(simplifiedForms)
    .where(isOneOf(simplifiedForms.traditional, uniq(hanCharacters)));
  const forms = new Map(formRows.map(({ traditional, simplified }) => [traditional, simplified]));
  return {
    phrases: await selectPhrases(database, simplifyCharacters(hanCharacters.join(''), forms)),
    characterReadings: await listCharacterReadings(database, hanCharacters),
    simplifiedForms: forms,
  };
}
