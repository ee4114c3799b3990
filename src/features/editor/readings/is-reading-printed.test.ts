import { DEFAULT_LAYOUT } from '@/sheet/layout';

import { isReadingPrinted } from './is-reading-printed';
import { buildHanContent } from '../../../../test/build-sheet';

const WORDS = [{ text: '哪里', readings: ['nǎ', 'lǐ'] }];

test.each([
  { exercise: 'drill', showPinyin: true, words: WORDS, wordIndex: null, expected: true },
  { exercise: 'drill', showPinyin: true, words: WORDS, wordIndex: 0, expected: false },
  { exercise: 'passage', showPinyin: false, words: [], wordIndex: null, expected: false },
  { exercise: 'dictation', showPinyin: false, words: [], wordIndex: null, expected: true },
  { exercise: 'dictation', showPinyin: true, words: WORDS, wordIndex: null, expected: false },
  { exercise: 'dictation', showPinyin: true, words: WORDS, wordIndex: 0, expected: true },
])(
  '$exercise with showPinyin $showPinyin, $words.length words and wordIndex $wordIndex gives $expected',
  ({ exercise, showPinyin, words, wordIndex, expected }) => {
    const layout = { ...DEFAULT_LAYOUT, exercise, showPinyin };

    expect(isReadingPrinted({ wordIndex, index: 0 }, buildHanContent({ words }), layout)).toBe(
      expected,
    );
  },
);
