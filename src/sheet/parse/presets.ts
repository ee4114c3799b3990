import { range, sortBy } from 'es-toolkit';

import { FINALS, INITIALS, WHOLE_SYLLABLES } from '@/pinyin/syllables';

import type { NumberPreset, NumbersContent } from '../sheet-content';

/** Text for the pinyin field: 声母, 韵母 and 整体认读音节. */
export const PINYIN_PRESET_TEXTS = {
  initials: INITIALS.join(' '),
  finals: FINALS.join(' '),
  wholeSyllables: WHOLE_SYLLABLES.join(' '),
};

/** Text for the English field: one letter pair a line. */
export const ALPHABET_TEXT = [...'abcdefghijklmnopqrstuvwxyz']
  .map((letter) => letter.toUpperCase() + letter)
  .join('\n');

/** Fits one page of 15 mm cells on both papers. */
const PROBLEM_COUNT = 30;
const OPERANDS = range(1, 10);
const OPERATORS = { addition: '+', subtraction: '-', timesTables: '×' };

/**
 * Returns the digits 0-9, or distinct single-digit problems drawn with `getRandom`, which returns
 * a number in the range [0, 1) like `Math.random`.
 */
export function createNumbersPreset(preset: NumberPreset, getRandom: () => number): NumbersContent {
  if (preset === 'digits') return { kind: 'numbers', lines: range(10).map(String), preset };
  const problems = OPERANDS.flatMap((left) =>
    OPERANDS.filter((right) => preset !== 'subtraction' || right <= left).map((right) => ({
      line: `${left} ${OPERATORS[preset]} ${right} =`,
      sortKey: getRandom(),
    })),
  );
  const lines = sortBy(problems, ['sortKey'])
    .slice(0, PROBLEM_COUNT)
    .map(({ line }) => line);
  return { kind: 'numbers', lines, preset };
}
