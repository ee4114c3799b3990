import { loadHanGlyphs } from './glyphs';
import { getStrokeData } from './stroke-data';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

test('medians have y pointing down', async () => {
  const { medians } = await getStrokeData(database, '永');

  expect(medians[0]).toEqual([
    [428, 76],
    [503, 119],
    [533, 144],
    [539, 159],
  ]);
});

test('the strokes are the outlines of the kai glyph', async () => {
  const glyph = (await loadHanGlyphs(database, 'kai', '肠')).get('肠');

  expect((await getStrokeData(database, '肠')).strokes).toEqual(glyph.outlines);
});

test.each([
  { input: '肠', strokeIndex: 4, expected: [452, 214] },
  { input: '盖', strokeIndex: 4, expected: [475, 290] },
  { input: '滚', strokeIndex: 5, expected: [440, 281] },
  { input: '翰', strokeIndex: 8, expected: [616, 97] },
])(
  'the corrected stroke $strokeIndex of $input starts at $expected',
  async ({ input, strokeIndex, expected }) => {
    expect((await getStrokeData(database, input)).medians[strokeIndex][0]).toEqual(expected);
  },
);

test.each([
  { input: '永', expected: '点 横折钩 横撇 撇 捺' },
  { input: '肠', expected: '撇 横折钩 横 横 横折折折钩 撇 撇' },
  { input: '盖', expected: '点 撇 横 横 竖 横 竖 横折 竖 竖 横' },
  { input: '心', expected: '点 卧钩 点 点' },
  { input: '我', expected: '撇 横 竖钩 提 斜钩 撇 点' },
  { input: '山', expected: '竖 竖折 竖' },
  { input: '四', expected: '竖 横折 撇 竖弯 横' },
  { input: '九', expected: '撇 横折弯钩' },
  { input: '风', expected: '撇 横斜钩 撇 点' },
  { input: '队', expected: '横撇弯钩 竖 撇 捺' },
  { input: '买', expected: '横钩 点 点 横 撇 点' },
  { input: '饭', expected: '撇 横钩 竖提 撇 撇 横撇 捺' },
])('the strokes of $input are $expected', async ({ input, expected }) => {
  expect((await getStrokeData(database, input)).strokeNames.join(' ')).toBe(expected);
});

test('a stroke whose name is disputed has none', async () => {
  expect((await getStrokeData(database, '子')).strokeNames).toEqual([null, null, '横']);
});

test.each(['玥', '珺', '〇', '鬒'])('%s has a kai glyph and no stroke data', async (character) => {
  const glyph = (await loadHanGlyphs(database, 'kai', character)).get(character);

  expect(glyph).toMatchObject({ hasStrokeOrder: false, outlines: { length: 1 } });
  expect(await getStrokeData(database, character)).toBeNull();
});
