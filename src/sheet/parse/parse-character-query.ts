import { uniq } from 'es-toolkit';

import { listHanCharacters } from '@/pinyin/han-characters';
import { SYLLABLES } from '@/pinyin/syllables';

import { MAX_TEXT_LENGTH } from '../sheet';
import { countTextLength } from './count-text-length';
import { normalizeText } from './normalize-text';
import { listPinyinWords } from './parse-pinyin-text';
import { parsePinyinWord, type TypedSyllable } from './parse-pinyin-word';

export type CharacterQuery =
  | { kind: 'characters'; characters: string[] }
  | ({ kind: 'syllable' } & TypedSyllable)
  | { kind: 'tooLong' }
  | { kind: 'none' };

/** Parses a search for characters: its distinct Han characters, or else one pinyin syllable. */
export function parseCharacterQuery(text: string): CharacterQuery {
  if (countTextLength(text) > MAX_TEXT_LENGTH) return { kind: 'tooLong' };
  const normalizedText = normalizeText(text);
  const characters = uniq(listHanCharacters(normalizedText));
  if (characters.length > 0) return { kind: 'characters', characters };

  const result = parsePinyinWord(
    listPinyinWords(normalizedText)
      .join(' ')
      .replace(/ (?=\d)/, ''),
  );
  const [syllable, ...otherSyllables] = result.status === 'ok' ? result.syllables : [];
  if (!syllable || otherSyllables.length > 0 || !SYLLABLES.has(syllable.letters)) {
    return { kind: 'none' };
  }
  return { kind: 'syllable', ...syllable };
}
