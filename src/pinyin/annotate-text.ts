import { findCollocationReading } from './collocations';
import { isHanCharacter } from './han-characters';
import { type Lexicon, simplifyCharacters } from './lexicon';
import { findRuleReading } from './reading-rules';
import { segmentText } from './segment-text';
import { findSurnameReading } from './surnames';
import { getSandhiReading } from './tone-sandhi';
import { getTone, NEUTRAL_TONE } from './tones';

/** Digits belong to a clause, because they mark the next character as a measure word: 3只. */
const CLAUSE = /[\p{Script=Han}\d]+/gu;
/** Characters on each side that a rule can see. */
const CONTEXT_LENGTH = 10;

interface Syllable {
  character: string;
  reading: string;
  /** Whether this is the last character of a longer word, where 一 keeps its tone: 统一. */
  endsPhrase: boolean;
}

function getContext(characters: readonly string[], index: number): string {
  const before = characters.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  const after = characters.slice(index + 1, index + 1 + CONTEXT_LENGTH);
  return `${before.join('')}_${after.join('')}`;
}

/** Returns null if the dictionary's default reading of the single-character word applies. */
function findContextReading(character: string, context: string): string | null {
  return (
    findSurnameReading(character, context) ??
    findCollocationReading(character, context) ??
    findRuleReading(character, context)
  );
}

function listSyllables(
  clause: string,
  characters: readonly string[],
  lexicon: Lexicon,
): Syllable[] {
  const typedCharacters = [...clause];
  const syllables: Syllable[] = [];
  for (const word of segmentText(characters, lexicon.phrases)) {
    const wordCharacters = [...word];
    const readings = lexicon.phrases.get(word)?.readings ?? [];
    const isPhrase = wordCharacters.length > 1;
    wordCharacters.forEach((character, offset) => {
      const index = syllables.length;
      const reading =
        (isPhrase ? null : findContextReading(character, getContext(characters, index))) ??
        readings[offset] ??
        getCitationReading(typedCharacters[index] ?? character, lexicon);
      syllables.push({
        character,
        reading,
        endsPhrase: isPhrase && offset === readings.length - 1,
      });
    });
  }
  return syllables;
}

function getCitationReading(character: string, lexicon: Lexicon): string {
  return lexicon.characterReadings.get(character)?.[0] ?? '';
}

function annotateClause(clause: string, lexicon: Lexicon): string[] {
  const characters = simplifyCharacters(clause, lexicon.simplifiedForms);
  if (characters.length === 1)
    return isHanCharacter(clause) ? [getCitationReading(clause, lexicon)] : [];

  return listSyllables(clause, characters, lexicon).flatMap(
    ({ character, reading, endsPhrase }, index, syllables) => {
      if (!isHanCharacter(character)) return [];
      if (character !== '一' && character !== '不') return reading;
      const next = syllables[index + 1];
      const keepsTone =
        !next || getTone(reading) === NEUTRAL_TONE || (endsPhrase && character === '一');
      return keepsTone
        ? reading
        : getSandhiReading(character, getContext(characters, index), next.reading);
    },
  );
}

/** Returns one reading per Han code point of `text`: the empty string where none is known. */
export function annotateText(text: string, lexicon: Lexicon): string[] {
  return (text.match(CLAUSE) ?? []).flatMap((clause) => annotateClause(clause, lexicon));
}
