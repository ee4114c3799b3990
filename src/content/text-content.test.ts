import { range } from 'es-toolkit';

import { parseText } from '@/sheet/parse/parse-text';

import { getGlyphCoverage, loadLatinFaces } from './glyphs';
import { characterReadings } from './schema';
import { createTextContent } from './text-content';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

test('a character in no typeface is removed and named, and readings stay aligned', async () => {
  expect(await createTextContent(database, 'han', '𠀀𬨎测a试')).toMatchObject({
    content: { text: '𬨎测 试', readings: ['yóu', 'cè', 'shì'] },
    removedCharacters: ['𠀀', 'a'],
  });
});

test('text is empty if no typeface has any of its characters', async () => {
  expect(await createTextContent(database, 'han', '𠀀')).toEqual({
    status: 'empty',
    removedCharacters: ['𠀀'],
  });
});

test('traditional and name characters are kept', async () => {
  expect(await createTextContent(database, 'han', '學隨玥珺〇')).toMatchObject({
    content: { text: '學隨玥珺〇', readings: ['xué', 'suí', 'yuè', 'jùn', 'líng'] },
    removedCharacters: [],
  });
});

test('text pasted from a PDF gives the same content as clean text', async () => {
  const pasted = await createTextContent(
    database,
    'han',
    '\uFEFF\u2ED3\u200B\u2F24了,\r\n\r\n\u2F08\u2F1D',
  );

  expect(pasted).toEqual(await createTextContent(database, 'han', '长大了，\n人口'));
});

test('Han characters become syllables on a pinyin sheet', async () => {
  expect(await createTextContent(database, 'pinyin', '女孩 ma1 一会儿𠀀')).toEqual({
    status: 'ok',
    content: { kind: 'pinyin', syllables: ['nǚ', 'hái', 'mā', 'yí', 'huìr'] },
    removedCharacters: ['𠀀'],
  });
});

test.each(['han', 'pinyin', 'english', 'numbers'])(
  'a 1 MB paste of %s text is refused without a query',
  async (kind) => {
    expect(await createTextContent(null, kind, 'a'.repeat(1_000_000))).toEqual({
      status: 'tooLong',
      length: 1_000_000,
    });
  },
);

test('every stored reading is a valid syllable on a pinyin sheet', async () => {
  const rows = await database
    .selectDistinct({ pinyin: characterReadings.pinyin })
    .from(characterReadings);

  const changedRows = rows.filter(
    ({ pinyin }) => parseText('pinyin', pinyin).content?.syllables[0] !== pinyin,
  );

  expect(changedRows).toEqual([]);
});

test('all punctuation that Han text keeps has a glyph', async () => {
  const symbols = String.fromCodePoint(
    ...range(0x21, 0x7f),
    ...range(0x2010, 0x2030),
    ...range(0x3001, 0x3020),
  );
  const { content } = await createTextContent(database, 'han', `永${[...symbols].join('永')}`);

  const coverage = await getGlyphCoverage(database, 'kai', content.text.replace(/\s/g, ''));

  expect(coverage.missingCharacters).toEqual([]);
});

test('every character that English text keeps has a glyph', async () => {
  const { content } = await createTextContent(
    database,
    'english',
    String.fromCodePoint(...range(0x21, 0x250)),
  );

  const { glyphs } = (await loadLatinFaces(database)).english;

  expect([...content.lines.join('')].filter((character) => !glyphs.has(character))).toEqual([]);
});
