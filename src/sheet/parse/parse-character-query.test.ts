import { parseCharacterQuery } from './parse-character-query';

test.each([
  ['永远, 永\u2F08 abc', { kind: 'characters', characters: ['永', '远', '人'] }],
  [' Yong ', { kind: 'syllable', letters: 'yong', tone: null }],
  ['yǒng', { kind: 'syllable', letters: 'yong', tone: 3 }],
  ['lv4', { kind: 'syllable', letters: 'lü', tone: 4 }],
  ['ma 5', { kind: 'syllable', letters: 'ma', tone: 5 }],
  ['nihao', { kind: 'none' }],
  ['zh', { kind: 'none' }],
  ['😀', { kind: 'none' }],
  ['', { kind: 'none' }],
])('parses %j', (input, expected) => {
  expect(parseCharacterQuery(input)).toEqual(expected);
});

test('refuses text past the length limit', () => {
  expect(parseCharacterQuery('永'.repeat(2001))).toEqual({ kind: 'tooLong' });
});
