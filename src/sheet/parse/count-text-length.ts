import { MAX_TEXT_LENGTH } from '../sheet';
import { normalizeText } from './normalize-text';
import { splitGraphemes } from './split-graphemes';

/** UTF-16 units. Leaves room for surrogate pairs, indentation and invisible characters. */
const MAX_RAW_LENGTH = MAX_TEXT_LENGTH * 20;

/**
 * Returns the length that is compared with `MAX_TEXT_LENGTH`: visible characters, without
 * whitespace. Text that is far past the limit is not normalised, and counts its UTF-16 units.
 */
export function countTextLength(text: string): number {
  if (text.length > MAX_RAW_LENGTH) return text.length;
  return splitGraphemes(normalizeText(text).replace(/\s/g, '')).length;
}
