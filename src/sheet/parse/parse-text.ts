import { HAN_CHARACTERS } from '@/pinyin/han-characters';
import { MAX_TEXT_LENGTH } from '../sheet';
import type { PenControlContent, SheetContent } from '../sheet-content';
import { countTextLength } from './count-text-length';
import { normalizeText } from './normalize-text';
import { parseEnglishText } from './parse-english-text';
import { parseHanText } from './parse-han-text';
import { parseNumbersText } from './parse-numbers-text';
import { parsePinyinText } from './parse-pinyin-text';
import type { ParseResult } from './parse-result';

export type TextContent = Exclude<SheetContent, PenControlContent>;
export type TextKind = TextContent['kind'];

/** Takes the row of a Han character's reading on a pinyin sheet. */
const PLACEHOLDER_SYLLABLE = ' a ';

/**
 * Parses typed `text` without the database, for validation and the page count while typing. Han
 * characters get no readings, and glyph coverage is not checked; `createTextContent` does both.
 */
export function parseText(kind: TextKind, text: string): ParseResult<TextContent> {
  const length = countTextLength(text);
  if (length > MAX_TEXT_LENGTH) return { status: 'tooLong', length };
  const normalizedText = normalizeText(text);
  switch (kind) {
    case 'han':
      return parseHanText(normalizedText, new Set());
    case 'pinyin':
      return parsePinyinText(normalizedText.replace(HAN_CHARACTERS, PLACEHOLDER_SYLLABLE));
    case 'english':
      return parseEnglishText(normalizedText);
    case 'numbers':
      return parseNumbersText(normalizedText);
  }
}
