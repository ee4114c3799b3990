import { normalizeText } from './normalize-text';

test.each([
  ['CRLF and blank lines', '春眠\r\n\r\n \r不觉晓\u2028', '春眠\n不觉晓'],
  ['a byte-order mark', '\uFEFF春眠', '春眠'],
  ['wide and non-breaking spaces', '\u3000\u3000春\u00A0\t眠', '春 眠'],
  ['zero-width characters', '春\u200B\u200D\u2060\u00AD\u202A眠', '春眠'],
  ['variation selectors', '春\uFE00眠\u{E0100}', '春眠'],
  ['control characters', '春\0\u001B眠', '春眠'],
  ['Kangxi radicals', '\u2F08\u2F1D\u2F3E', '人口户'],
  ['the radicals supplement', '\u2ED3\u2ED4\u2EC4\u2EA0\u2EDB', '长门西民风'],
  ['compatibility ideographs', '\uF900\uF967', '\u8C48不'],
  ['full-width letters and digits', 'ＡＢＣ１２３', 'ABC123'],
  ['decomposed tone marks', 'a\u0304 u\u0308\u030C', 'ā ǚ'],
  ['textbook letter forms', 'ɡɑ\u0304', 'gā'],
  ['apostrophes', 'It’s I´m', "It's I'm"],
  ['a lone surrogate', '春\uD83D', '春\uFFFD'],
])('normalises %s', (_name, input, expected) => {
  expect(normalizeText(input)).toBe(expected);
});

test.each(['學隨', '2²', '①', '👨‍👩‍👧', '❤️', '㊗️', '……'])('keeps %s as typed', (input) => {
  expect(normalizeText(input)).toBe(input);
});

test('maps the radicals ⺟ and ⻳ to their ideographs', () => {
  expect(normalizeText('⺟⻳')).toBe('母龟');
});
