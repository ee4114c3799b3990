import { uniq } from 'es-toolkit';

import type { SheetContent } from '../sheet-content';

export type InvalidReason =
  | 'invalidSyllable'
  /** Unspaced pinyin with two readings, such as `fangan`. */
  | 'ambiguousSyllable'
  | 'malformedExpression'
  /** A comma that separates either thousands or numbers, as in `1,000`. */
  | 'ambiguousNumber'
  | 'negativeResult'
  | 'divisionByZero'
  | 'wrongAnswer';

export interface InvalidToken {
  status: 'invalid';
  token: string;
  reason: InvalidReason;
}

/** `removedCharacters` are distinct and in order of appearance. An emoji sequence is one entry. */
export type ParseResult<Content extends SheetContent = SheetContent> =
  | { status: 'ok'; content: Content; removedCharacters: string[] }
  | { status: 'empty'; removedCharacters: string[] }
  | { status: 'tooLong'; length: number }
  | InvalidToken;

/** Returns `ok`, or `empty` if `content` has an `itemCount` of 0. */
export function createParseResult<Content extends SheetContent>(
  content: Content,
  itemCount: number,
  removedCharacters: readonly string[],
): ParseResult<Content> {
  return itemCount === 0
    ? { status: 'empty', removedCharacters: uniq(removedCharacters) }
    : { status: 'ok', content, removedCharacters: uniq(removedCharacters) };
}
