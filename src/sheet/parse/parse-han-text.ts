import { countHanCharacters, isHanCharacter, listHanCharacters } from '@/pinyin/han-characters';

import type { HanContent } from '../sheet-content';
import { convertPunctuation, isPunctuation } from './convert-punctuation';
import { detectVerse } from './detect-verse';
import { createParseResult, type ParseResult } from './parse-result';
import { removeGraphemes } from './remove-graphemes';

/** Punctuation that belongs to Latin text or to a number: `3.14`, `It's`, or the `1.` of a list. */
const LATIN_PUNCTUATION = /([a-z\d])[.,:'-](?=[a-z\d])|(^\d+| \d+)[.、)]/gim;

/** Parses normalised `text`. Every reading of the result is the empty string. */
export function parseHanText(
  text: string,
  missingCharacters: ReadonlySet<string>,
): ParseResult<HanContent> {
  const kept = removeGraphemes(
    text.replace(LATIN_PUNCTUATION, '$1$2'),
    (grapheme) =>
      (isHanCharacter(grapheme) || isPunctuation(grapheme)) && !missingCharacters.has(grapheme),
  );
  const hanText = convertPunctuation(kept.text)
    .split('\n')
    .filter((line) => countHanCharacters(line) > 0)
    .map((line) => line.trim())
    .join('\n');
  const readings = listHanCharacters(hanText).map(() => '');
  return createParseResult(
    { kind: 'han', ...detectVerse(hanText), readings, words: [], attribution: null },
    readings.length,
    kept.removedCharacters,
  );
}
