import type { InvalidReason, InvalidToken } from './parse-result';

const NUMBER = /^\d+(\.\d+)?$/;
/** Operands and operators, then optionally `=` and a typed answer. */
const EXPRESSION = /^(\d+(?:\.\d+)?(?:[-+×÷]\d+(?:\.\d+)?)+)(?:=(-?\d+(?:\.\d+)?)?)?$/;
/** Absorbs the binary rounding of decimals, as in 0.3 - 0.1 - 0.2. */
const TOLERANCE = 1e-9;

/** Evaluates a `term` that holds only × and ÷. */
function evaluateTerm(term: string): number {
  return term.split(/(?=[×÷])/).reduce((product, factor) => {
    const value = Number(factor.replace(/[×÷]/, ''));
    return factor.startsWith('÷') ? product / value : product * value;
  }, 1);
}

function findInvalidReason(expression: string, answer: string | undefined): InvalidReason | null {
  if (/÷0+(\.0+)?(?![\d.])/.test(expression)) return 'divisionByZero';
  let total = 0;
  for (const term of expression.split(/(?=[-+])/)) {
    total += evaluateTerm(term);
    if (total < -TOLERANCE) return 'negativeResult';
  }
  const isWrong = answer !== undefined && Math.abs(total - Number(answer)) > TOLERANCE;
  return isWrong ? 'wrongAnswer' : null;
}

/**
 * Parses an unspaced `token` whose operators are `+`, `-`, `×` and `÷`. The `line` of a sum ends at
 * its equals sign, and `answer` is what was typed after it.
 */
export function parseExpression(
  token: string,
): { status: 'ok'; line: string; answer: string | undefined } | InvalidToken {
  if (NUMBER.test(token)) return { status: 'ok', line: token, answer: undefined };
  const [, expression, answer] = EXPRESSION.exec(token) ?? [];
  if (expression === undefined) return { status: 'invalid', token, reason: 'malformedExpression' };
  const reason = findInvalidReason(expression, answer);
  if (reason) return { status: 'invalid', token, reason };
  return { status: 'ok', line: `${expression.replace(/[-+×÷]/g, ' $& ')} =`, answer };
}
