import { listSheetSummaries } from './list-sheet-summaries';
import { saveSheets } from './save-sheet';
import { buildHanContent, buildSheet } from '../../../test/build-sheet';
import { saveSheet } from '../../../test/save-sheet';
import { createTestUserDatabase } from '../../../test/user-database';

const EARLIER = new Date('2027-01-10T12:00Z');
const LATER = new Date('2027-01-11T12:00Z');
const PEN_CONTROL = { kind: 'penControl', patternIds: ['wave'], rowsPerPattern: 1 };
const SHEETS = [
  {
    id: 'lesson',
    content: buildHanContent({ words: [{ text: '雪白', readings: ['xuě', 'bái'] }] }),
  },
  {
    id: 'poem',
    title: '静夜思',
    sourceType: 'classic',
    content: buildHanContent({ text: '明月光，\n疑是人', readings: [], attribution: '唐 李白' }),
  },
  {
    id: 'pinyin',
    title: '',
    sourceType: 'pinyin',
    content: { kind: 'pinyin', syllables: ['nǚ', 'hái'] },
  },
  {
    id: 'english',
    title: 'Ｗｅｅｋ 2',
    sourceType: 'english',
    content: { kind: 'english', lines: ["It's silver"] },
  },
  {
    id: 'numbers',
    title: '',
    sourceType: 'numbers',
    content: { kind: 'numbers', lines: ['3 × 4 ='], preset: null },
  },
  { id: 'percent', title: '100%', sourceType: 'penControl', content: PEN_CONTROL },
  { id: 'underscore', title: 'a_b\\', sourceType: 'penControl', content: PEN_CONTROL },
];

let database;
beforeEach(async () => {
  database = await createTestUserDatabase();
  await saveSheets(database, SHEETS.map(buildSheet), EARLIER);
});

async function listIds(filter) {
  return (await listSheetSummaries(database, filter)).map((summary) => summary.id);
}

test('the most recently saved sheets come first, up to the limit', async () => {
  await saveSheet(database, buildSheet(SHEETS[1]), LATER);

  expect(await listSheetSummaries(database, { limit: 2 })).toEqual([
    { id: 'poem', title: '静夜思', sourceType: 'classic', updatedAt: LATER },
    { id: 'lesson', title: '小蝌蚪找妈妈', sourceType: 'textbook', updatedAt: EARLIER },
  ]);
});

test('the source filter lists one source type', async () => {
  expect(await listIds({ sourceType: 'penControl' })).toEqual(['percent', 'underscore']);
});

test('the source filter and the query both apply', async () => {
  expect(await listIds({ sourceType: 'classic', query: '白' })).toEqual(['poem']);
});

test('a blank query lists every sheet', async () => {
  expect(await listIds({ query: ' \u3000\u200B' })).toHaveLength(7);
});

test.each([
  ['a title', '蝌蚪', ['lesson']],
  ['spaced characters, unspaced', '两条哪', ['lesson']],
  ['whitespace in the query', ' 两\u3000条\n', ['lesson']],
  ['a word of the lesson', '雪白', ['lesson']],
  ['an author', '李白', ['poem']],
  ['clauses without punctuation', '月光疑是', ['poem']],
  ['clauses with ASCII punctuation', '月光,疑是', ['poem']],
  ['a Kangxi radical', '是\u2F08', ['poem']],
  ['readings without tones', 'liang tiao', ['lesson']],
  ['readings with tones', 'liǎngtiáo', ['lesson']],
  ['decomposed tones', 'nu\u0308\u030C ha\u0301i', ['pinyin']],
  ['v for ü', 'nvhai', ['pinyin']],
  ['tone numbers', 'nv3 hai2', ['pinyin']],
  ['a digit after another word literally', 'week3', []],
  ['a digit after one letter literally', 'A4', []],
  ['a literal v', 'silver', ['english']],
  ['a full-width title', 'week2', ['english']],
  ['a full-width upper-case query', 'ＳＩＬ', ['english']],
  ['a curly apostrophe', 'it’', ['english']],
  ['* for ×', '3*4', ['numbers']],
  ['x for ×', '3 x 4', ['numbers']],
  ['a literal %', '%', ['percent']],
  ['a literal _', '_', ['underscore']],
  ["a literal '", "'", ['english']],
  ['a literal backslash', '\\', ['underscore']],
  ['nothing across the title and the content', '妈两', []],
  ['no JSON key', 'kind', []],
])('a search matches %s', async (_case, query, expected) => {
  expect(await listIds({ query })).toEqual(expected);
});
