import { parseText } from './parse-text';

test.each([
  ['It’s “fine” — yes…', ['It\'s "fine" - yes...']],
  ['ＡＢＣ１２３', ['ABC123']],
  ['Hello，world。', ['Hello, world.']],
  ['cat\r\n\r\n  a\u00A0dog ', ['cat', 'a dog']],
  ['cafe\u0301', ['café']],
])('the lines of %j are %j', (input, lines) => {
  expect(parseText('english', input)).toEqual({
    status: 'ok',
    content: { kind: 'english', lines },
    removedCharacters: [],
  });
});

test('Han characters and emoji are removed and named', () => {
  expect(parseText('english', 'apple苹果🍎.')).toMatchObject({
    content: { lines: ['apple.'] },
    removedCharacters: ['苹', '果', '🍎'],
  });
});

test('punctuation alone is empty', () => {
  expect(parseText('english', '... !')).toEqual({ status: 'empty', removedCharacters: [] });
});
