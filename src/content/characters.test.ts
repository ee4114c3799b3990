import { listCharacterReadings, searchCharactersByPinyin } from './characters';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

async function searchCharacters(letters, tone, limit) {
  const matches = await searchCharactersByPinyin(database, { letters, tone }, limit);
  return matches.map(({ character }) => character).join('');
}

test.each([
  { input: '了', expected: ['le', 'liǎo'] },
  { input: '一', expected: ['yī'] },
  { input: '不', expected: ['bù'] },
  { input: '的', expected: ['de', 'dí', 'dì', 'dī'] },
  { input: '地', expected: ['dì', 'de'] },
  { input: '咳', expected: ['ké', 'hāi'] },
  { input: '差', expected: ['chà', 'chā', 'chāi', 'cī'] },
  { input: '叶', expected: ['yè'] },
  { input: '學', expected: ['xué'] },
  { input: '𬨎', expected: ['yóu'] },
  { input: '〇', expected: ['líng'] },
  { input: 'a', expected: undefined },
])('the readings of $input are $expected', async ({ input, expected }) => {
  expect((await listCharacterReadings(database, input)).get(input)).toEqual(expected);
});

test.each([
  { letters: 'wo', tone: null, expected: '我' },
  { letters: 'yi', tone: null, expected: '一' },
  { letters: 'yong', tone: 3, expected: '永' },
  { letters: 'nü', tone: 3, expected: '女' },
  { letters: 'ma', tone: 5, expected: '吗' },
])(
  'the first match for $letters with tone $tone is $expected',
  async ({ letters, tone, expected }) => {
    expect(await searchCharacters(letters, tone, 1)).toBe(expected);
  },
);

test('a search finds a polyphone by its second reading', async () => {
  expect(await searchCharactersByPinyin(database, { letters: 'zhang', tone: 3 }, 1)).toEqual([
    { character: '长', pinyin: 'zhǎng' },
  ]);
});

test('a character that matches in two tones is returned once', async () => {
  expect((await searchCharacters('hao', null, 100)).match(/好/g)).toEqual(['好']);
});

test('letters that are no syllable match nothing', async () => {
  expect(await searchCharacters('%', null, 10)).toBe('');
});
