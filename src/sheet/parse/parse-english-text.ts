import type { EnglishContent } from '../sheet-content';
import { createParseResult, type ParseResult } from './parse-result';
import { removeGraphemes } from './remove-graphemes';

/** Printable ASCII and the letters of Latin-1, all of which the English face has. */
const PRINTABLE = /^[!-~À-ÖØ-öø-ÿ]$/;
const LETTER_OR_DIGIT = /[a-z\dÀ-ÿ]/i;

/** Converts typographic and Chinese punctuation to ASCII. */
function simplifyPunctuation(text: string): string {
  return text
    .replace(/[‘’‚′]/g, "'")
    .replace(/[“”„「」]/g, '"')
    .replace(/[‐–—―−]/g, '-')
    .replace(/…/g, '...')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/([a-z][,;?!])(?=[a-z])/gi, '$1 ');
}

/** Parses normalised `text` into lines that each hold a letter or a digit. */
export function parseEnglishText(text: string): ParseResult<EnglishContent> {
  const kept = removeGraphemes(simplifyPunctuation(text), (grapheme) => PRINTABLE.test(grapheme));
  const lines = kept.text
    .replace(/ (?=[,.;?!](?:\s|$))/g, '')
    .split('\n')
    .filter((line) => LETTER_OR_DIGIT.test(line));
  return createParseResult({ kind: 'english', lines }, lines.length, kept.removedCharacters);
}
