import { assembleText } from './assemble-text';
import { buildRecognizedLine } from '../../../test/build-recognized-line';

/** A textbook poem in a 12-megapixel photo, in the block order of a recognizer. */
const POEM_PAGE = [
  ['处处闻啼鸟。', [1620, 1128, 1010, 132]],
  ['花落知多少。', [1624, 1452, 1004, 136]],
  ['chù chù wén tí niǎo', [1610, 1046, 900, 72]],
  ['春晓', [1290, 560, 420, 190]],
  ['chūn mián bù jué xiǎo', [400, 1040, 930, 76]],
  ['春眠不觉晓，', [412, 1122, 1000, 138]],
  ['yè lái fēng yǔ shēng', [420, 1366, 940, 80]],
  ['夜来风雨声，', [408, 1446, 1008, 134]],
  ['huā luò zhī duō shǎo', [1618, 1374, 910, 66]],
  ['chūn xiǎo', [1280, 462, 440, 84]],
  ['[唐]孟浩然', [1240, 842, 520, 92]],
];

function assemblePage(page, skewDegrees = 0) {
  return assembleText(page.map(([text, frame]) => buildRecognizedLine(text, frame, skewDegrees)));
}

describe('reading order', () => {
  test.each([0, 3, -8, 20, 90, 180])('a page rotated by %d° is read in rows', (skewDegrees) => {
    expect(assemblePage(POEM_PAGE, skewDegrees)).toBe(
      '春晓\n[唐]孟浩然\n春眠不觉晓， 处处闻啼鸟。\n夜来风雨声， 花落知多少。',
    );
  });

  test('a word table with uneven baselines is read in rows', () => {
    const page = [
      ['天空', [100, 112, 200, 100]],
      ['工作', [100, 240, 200, 100]],
      ['海洋', [500, 96, 200, 104]],
      ['孩子', [500, 228, 200, 98]],
      ['田野', [900, 84, 200, 100]],
    ];

    expect(assemblePage(page)).toBe('天空 海洋 田野\n工作 孩子');
  });

  test('a tall lesson number does not merge the two rows beside it', () => {
    const page = [
      ['1', [0, 100, 120, 230]],
      ['小蝌蚪找妈妈', [220, 100, 600, 100]],
      ['池塘里', [200, 230, 300, 100]],
    ];

    expect(assemblePage(page)).toBe('1 小蝌蚪找妈妈\n池塘里');
  });

  test('a line without corner points is appended', () => {
    const lines = [{ text: '秋天' }, buildRecognizedLine('春天', [0, 0, 200, 100])];

    expect(assembleText(lines)).toBe('春天\n秋天');
  });

  test('no lines give the empty string', () => {
    expect(assembleText([])).toBe('');
  });
});

describe('a line above Han characters', () => {
  function assembleAbove(text, heightPx) {
    return assemblePage([
      [text, [100, 190 - heightPx, 600, heightPx]],
      ['春眠不觉晓', [100, 200, 600, 100]],
    ]);
  }

  test.each([
    { input: 'chun mian bu jue xiao', heightPx: 55 },
    { input: 'chOn mi&n bU jwé xido', heightPx: 55 },
    { input: 'chūn mián 凸 jué xiǎo', heightPx: 55 },
    { input: 'chün mi6n bu jue xiäo', heightPx: 90 },
    { input: 'chunmian bujue xiao', heightPx: 90 },
    { input: 'chūn miɑ́n bù jué xiɑ̌o', heightPx: 90 },
  ])('$input at $heightPx% of their height is removed', ({ input, heightPx }) => {
    expect(assembleAbove(input, heightPx)).toBe('春眠不觉晓');
  });

  test.each([
    { input: 'Spring morning', heightPx: 90, expected: 'Spring morning\n春眠不觉晓' },
    { input: '孟浩然', heightPx: 55, expected: '孟浩然\n春眠不觉晓' },
    { input: 'A组', heightPx: 55, expected: 'A组\n春眠不觉晓' },
    { input: '12', heightPx: 55, expected: '12\n春眠不觉晓' },
  ])('$input at $heightPx% of their height is kept', ({ input, heightPx, expected }) => {
    expect(assembleAbove(input, heightPx)).toBe(expected);
  });
});

test.each([
  { input: 'chūn mián 春眠不觉晓', expected: '春眠不觉晓' },
  { input: '小kē蝌 dǒu 蚪', expected: '小蝌蚪' },
  { input: 'chun mian bu 春眠不', expected: '春眠不' },
  { input: 'chí t6ng 池塘 li 里', expected: '池塘里' },
  { input: '蝌(kē)蚪（dǒu）', expected: '蝌蚪' },
  { input: 'dì 第 3 kè 课', expected: '第3课' },
  { input: '维生素A和卡拉OK hěn 很好', expected: '维生素A和卡拉OK很好' },
  { input: '我的 name 是小明', expected: '我的 name 是小明' },
  { input: '树木 森林 2024年', expected: '树木 森林 2024年' },
])('the mixed line $input becomes $expected', ({ input, expected }) => {
  expect(assemblePage([[input, [100, 100, 900, 160]]])).toBe(expected);
});

test('pinyin whose characters were cropped off is removed', () => {
  const page = [
    ['春眠不觉晓', [100, 100, 600, 100]],
    ['chù chù wén tí niǎo', [100, 260, 600, 55]],
  ];

  expect(assemblePage(page)).toBe('春眠不觉晓');
});

test.each([
  { input: ['Can you see me', 'He made a pie'], expected: 'Can you see me\nHe made a pie' },
  { input: ['bā bá bǎ bà', 'mā má mǎ mà'], expected: 'bā bá bǎ bà\nmā má mǎ mà' },
])('a page without Han characters keeps $input', ({ input, expected }) => {
  const page = [
    [input[0], [100, 100, 600, 50]],
    [input[1], [100, 170, 600, 100]],
  ];

  expect(assemblePage(page)).toBe(expected);
});
