import type { NumbersContent } from '../sheet-content';
import { parseExpression } from './parse-expression';
import { createParseResult, type ParseResult } from './parse-result';
import { splitGraphemes } from './split-graphemes';

const LIST_NUMBER = /^(?:\d+\. |\(?\d+\) ?|[①-⑳] ?)(?=\d)/gm;
const ANSWER_BLANK = /= ?(?:\?|_+|\( ?\)|□)/g;
const THOUSANDS = /(?:^|[^\d,.])(\d{1,2}(?:,\d{3})+|\d+(?:,\d{3})*,0\d\d)(?![\d,])/;
const SEPARATOR = /[\s,;、]+|[。.](?=\s|$)/;
/** A number after `= ` is an answer, unless it starts the next sum. */
const SPACE_BEFORE_ANSWER = /= (?=-?[\d.]+(?![-+×÷\d.]))/g;
/** In `3+4=5+6=`, the second equals sign shows that 5 is not an answer. */
const UNSPACED_NEXT_SUM = /=(?=[\d.]+[-+×÷][-+×÷\d.]+=)/g;

function unifyOperators(text: string): string {
  return text
    .replace(/[✖✕⨯∗*]\uFE0F?/g, '×')
    .replace(/(\d ?)x(?= ?\d)/gi, '$1×')
    .replace(/[/∕➗]\uFE0F?/g, '÷')
    .replace(/[‐–—−➖]\uFE0F?/g, '-')
    .replace(/➕\uFE0F?/g, '+')
    .replace(/(\d)。(?=\d)/g, '$1.');
}

/** Returns each number or sum of `text`, without spaces. */
function splitTokens(text: string): string[] {
  return unifyOperators(text)
    .replace(LIST_NUMBER, '')
    .replace(ANSWER_BLANK, '=,')
    .replace(/ ?([-+×÷]) ?/g, '$1')
    .replace(/ =/g, '=')
    .replace(SPACE_BEFORE_ANSWER, '=')
    .replace(UNSPACED_NEXT_SUM, '= ')
    .split(SEPARATOR);
}

/**
 * Parses normalised `text` into numbers and sums. A correct typed answer is removed, because a
 * sheet leaves it blank. A token that has a digit is never repaired: `3a+4` is invalid.
 */
export function parseNumbersText(text: string): ParseResult<NumbersContent> {
  const [, groupedNumber] = THOUSANDS.exec(text) ?? [];
  if (groupedNumber) return { status: 'invalid', token: groupedNumber, reason: 'ambiguousNumber' };

  const lines: string[] = [];
  const removedCharacters: string[] = [];
  for (const token of splitTokens(text)) {
    if (!/\d/.test(token)) {
      removedCharacters.push(...splitGraphemes(token));
      continue;
    }
    const result = parseExpression(token);
    if (result.status === 'invalid') return result;
    lines.push(result.line);
    if (result.answer !== undefined) removedCharacters.push(result.answer);
  }
  return createParseResult(
    { kind: 'numbers', lines, preset: null },
    lines.length,
    removedCharacters,
  );
}
