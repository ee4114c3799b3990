import { getLesson } from '@/content/lessons';

import { addTypedCharacters } from './add-typed-characters';
import { createSelection, listSelectedCharacters, setSelected } from './character-selection';
import { openContentDatabase } from '../../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

/** The default lesson's write table is 转夹, and its recognise table is 朗雾暴雷阵冻夹. */
async function loadSelection(lessonId = '2024-g2-s1-u1-garden') {
  return createSelection(await getLesson(database, lessonId));
}

function formatSelected(selection) {
  return listSelectedCharacters(selection).map(({ text, pinyin }) => text + pinyin);
}

function buildDistinctText(length) {
  return [
    ...'天地玄黄宇宙洪荒日月盈昃辰宿列张寒来暑往秋收冬藏闰余成岁律吕调阳云腾致雨露结为霜金生丽水玉出昆冈剑号巨',
  ]
    .slice(0, length)
    .join('');
}

test('a character in both tables with one reading prints once', async () => {
  const selection = setSelected(await loadSelection(), 'recognise', ['朗', '夹'], true);

  expect(formatSelected(selection)).toEqual(['转zhuǎn', '夹jiā', '朗lǎng']);
});

test('a character in both tables with two readings prints with each', async () => {
  const initial = await loadSelection('2024-g1-s2-u3-reading-6');

  const selection = setSelected(initial, 'recognise', ['乐'], true);

  expect(formatSelected(selection).filter((entry) => entry.startsWith('乐'))).toEqual([
    '乐lè',
    '乐yuè',
  ]);
});

test.each([
  { input: '春天', expected: ['春chūn', '天tiān'] },
  { input: '长大', expected: ['长zhǎng', '大dà'] },
  { input: '春，天。春', expected: ['春chūn', '天tiān'] },
  { input: '\uFEFF春\u3000\r\n天\u200B', expected: ['春chūn', '天tiān'] },
  { input: '\u2F08\u2F1D', expected: ['人rén', '口kǒu'] },
  { input: '一会儿', expected: ['一yī', '会huì', '儿ér'] },
  { input: '不要', expected: ['不bù', '要yào'] },
  { input: '桌子', expected: ['桌zhuō', '子zǐ'] },
  { input: '學', expected: ['學xué'] },
])('adding $input appends $expected', async ({ input, expected }) => {
  const result = await addTypedCharacters(database, await loadSelection(), input);

  expect(formatSelected(result.selection).slice(2)).toEqual(expected);
});

test('adding a character of the recognise table selects it there', async () => {
  const result = await addTypedCharacters(database, await loadSelection(), '雷');

  expect(result).toMatchObject({ added: [], existing: ['雷'] });
  expect(formatSelected(result.selection)).toEqual(['转zhuǎn', '夹jiā', '雷léi']);
});

test('adding a deselected write character selects it again', async () => {
  const selection = setSelected(await loadSelection(), 'write', ['转'], false);

  const result = await addTypedCharacters(database, selection, '转');

  expect(formatSelected(result.selection)).toEqual(['转zhuǎn', '夹jiā']);
});

test('letters and emoji are reported as removed', async () => {
  const result = await addTypedCharacters(database, await loadSelection(), '春a😀');

  expect(result).toMatchObject({ added: ['春'], removed: ['a', '😀'] });
});

test.each([
  { title: 'only letters', input: 'abc', expected: 'noCharacters' },
  { title: 'only punctuation', input: '，。', expected: 'noCharacters' },
  { title: '50 new characters', input: buildDistinctText(50), expected: 'ok' },
  { title: '51 new characters', input: buildDistinctText(51), expected: 'tooMany' },
  { title: 'a 1 MB paste', input: '字'.repeat(350_000), expected: 'tooMany' },
])('adding $title has the status $expected', async ({ input, expected }) => {
  const result = await addTypedCharacters(database, await loadSelection(), input);

  expect(result.status).toBe(expected);
});

test('the limit counts earlier additions', async () => {
  const { selection } = await addTypedCharacters(
    database,
    await loadSelection(),
    buildDistinctText(50),
  );

  expect(await addTypedCharacters(database, selection, '春')).toEqual({ status: 'tooMany' });
});
