import { parseText } from './parse-text';
import { ALPHABET_TEXT, createNumbersPreset, PINYIN_PRESET_TEXTS } from './presets';

function createRandom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

test.each([
  ['initials', 23],
  ['finals', 24],
  ['wholeSyllables', 16],
])('the %s preset parses to its %i items', (preset, count) => {
  const { syllables } = parseText('pinyin', PINYIN_PRESET_TEXTS[preset]).content;

  expect(syllables).toHaveLength(count);
  expect(syllables.join(' ')).toBe(PINYIN_PRESET_TEXTS[preset]);
});

test('the alphabet has one letter pair a line', () => {
  const { lines } = parseText('english', ALPHABET_TEXT).content;

  expect([lines.length, lines[0], lines[25]]).toEqual([26, 'Aa', 'Zz']);
});

test('the digits are in order', () => {
  expect(createNumbersPreset('digits', createRandom(1)).lines.join('')).toBe('0123456789');
});

describe.each(['addition', 'subtraction', 'timesTables'])('%s', (preset) => {
  const { lines } = createNumbersPreset(preset, createRandom(1));

  test('has 30 distinct problems', () => {
    expect(new Set(lines).size).toBe(30);
  });

  test('has only problems that are valid as typed text', () => {
    expect(parseText('numbers', lines.join('\n'))).toMatchObject({ content: { lines } });
  });

  test('differs for another random source', () => {
    expect(createNumbersPreset(preset, createRandom(2)).lines).not.toEqual(lines);
  });
});
