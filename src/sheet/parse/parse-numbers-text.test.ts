import { parseText } from './parse-text';

test.each(['3*4', '3x4', '3 X 4', '3×4＝', '３ ✖️ ４ = ?', '3×4=（ ）', '3×4=__', '(1) 3×4'])(
  '%j is 3 × 4 =',
  (input) => {
    expect(parseText('numbers', input)).toEqual({
      status: 'ok',
      content: { kind: 'numbers', lines: ['3 × 4 ='], preset: null },
      removedCharacters: [],
    });
  },
);

test.each([
  ['8/2\n8÷2', ['8 ÷ 2 =', '8 ÷ 2 =']],
  ['1 2，3、3.14', ['1', '2', '3', '3.14']],
  ['3 + 4 = 5 − 1 =', ['3 + 4 =', '5 - 1 =']],
  ['3+4=5+6=', ['3 + 4 =', '5 + 6 =']],
  ['3+4=\n7', ['3 + 4 =', '7']],
  ['7-2×3 0.3-0.1-0.2', ['7 - 2 × 3 =', '0.3 - 0.1 - 0.2 =']],
  ['100，200，300', ['100', '200', '300']],
])('the lines of %j are %j', (input, lines) => {
  expect(parseText('numbers', input)).toMatchObject({ content: { lines } });
});

test.each([
  ['1+1 3-5', '3-5', 'negativeResult'],
  ['3-5+4', '3-5+4', 'negativeResult'],
  ['3+', '3+', 'malformedExpression'],
  ['3++4', '3++4', 'malformedExpression'],
  ['3a+4', '3a+4', 'malformedExpression'],
  ['2²', '2²', 'malformedExpression'],
  ['3+□=7', '3+□=7', 'malformedExpression'],
  ['4÷0', '4÷0', 'divisionByZero'],
  ['3 × 4 = 13', '3×4=13', 'wrongAnswer'],
  ['1,000+1', '1,000', 'ambiguousNumber'],
])('%j names %j as %s', (input, token, reason) => {
  expect(parseText('numbers', input)).toEqual({ status: 'invalid', token, reason });
});

test('a correct answer is left blank and named', () => {
  expect(parseText('numbers', '3 × 4 = 12')).toMatchObject({
    content: { lines: ['3 × 4 ='] },
    removedCharacters: ['12'],
  });
});

test('a heading is removed and named', () => {
  expect(parseText('numbers', '口算\n1+1')).toMatchObject({
    content: { lines: ['1 + 1 ='] },
    removedCharacters: ['口', '算'],
  });
});
