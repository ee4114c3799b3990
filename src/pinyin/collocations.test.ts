import { findCollocationReading } from './collocations';

test('an adjacent pattern overrides a word elsewhere in the clause', () => {
  expect(findCollocationReading('倒', '茶杯_在地上')).toBe('dǎo');
});

test('the longest adjacent pattern applies', () => {
  expect(findCollocationReading('长', '_了一点')).toBe('cháng');
});

test('the nearest word applies if no adjacent pattern occurs', () => {
  expect(findCollocationReading('背', '课文要_三遍再装进包')).toBe('bèi');
});

test('a pattern with $ applies at the end of the clause', () => {
  expect(findCollocationReading('还', '没_')).toBe('huán');
});

test('a pattern with $ does not apply before the end of the clause', () => {
  expect(findCollocationReading('还', '没_好')).toBeNull();
});

test('returns null for a character without collocations', () => {
  expect(findCollocationReading('山', '高_上')).toBeNull();
});
