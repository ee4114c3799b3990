import { addToneMark, NEUTRAL_TONE } from '@/pinyin/tones';

import type { PinyinContent } from '../sheet-content';
import { isPunctuation } from './convert-punctuation';
import { parsePinyinWord } from './parse-pinyin-word';
import { createParseResult, type ParseResult } from './parse-result';
import { removeGraphemes } from './remove-graphemes';

const WORD_CHARACTER = /^[\p{Script=Latin}\d\u0300-\u030C]$/u;
const WORD = /[\p{Script=Latin}\d\u0300-\u030C]+/gu;
const LIST_NUMBER = /^\d+[.、)]/gm;

/** Returns the lower-case words of normalised `text`, with ü for `u:` and a caron for a breve. */
export function listPinyinWords(text: string): string[] {
  const respelledText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\u0306/g, '\u030C')
    .normalize('NFC')
    .replace(/([nl])u:|\bu:/g, '$1ü');
  return respelledText.match(WORD) ?? [];
}

/** Parses normalised `text`, in which Han characters have been replaced with their readings. */
export function parsePinyinText(text: string): ParseResult<PinyinContent> {
  const kept = removeGraphemes(
    text.replace(LIST_NUMBER, ''),
    (grapheme) => WORD_CHARACTER.test(grapheme) || isPunctuation(grapheme) || grapheme === '/',
  );
  const syllables: string[] = [];
  for (const word of listPinyinWords(kept.text)) {
    const result = parsePinyinWord(word);
    if (result.status === 'invalid') return result;
    for (const { letters, tone } of result.syllables) {
      syllables.push(addToneMark(letters, tone ?? NEUTRAL_TONE));
    }
  }
  return createParseResult({ kind: 'pinyin', syllables }, syllables.length, kept.removedCharacters);
}
