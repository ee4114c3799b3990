import { parseRenderRequest } from './render-request';
import { renderSheet } from './render-sheet';
import { getContentDatabase } from '../../test/sheet-pages';

async function renderSummary(json) {
  return (await renderSheet(await getContentDatabase(), parseRenderRequest(json))).summary;
}

test.each([
  {
    request: { sourceType: 'textbook', sourceRef: '2024-g2-s1-u1-reading-1' },
    expected: '两条哪宽那短孩成',
  },
  {
    request: { sourceType: 'classic', sourceRef: 'tang-jing-ye-si', lineIndexes: [1] },
    expected: '疑是地上霜',
  },
  { request: { sourceType: 'penControl', patternIds: ['spiral'] }, expected: 'spiral' },
  { request: { sourceType: 'pinyin', text: 'nv3 hai2' }, expected: 'nǚhái' },
  { request: { sourceType: 'english', text: 'Hello' }, expected: 'Hello' },
  { request: { sourceType: 'numbers', preset: 'digits' }, expected: '0123456789' },
  { request: { sourceType: 'photo', text: '春天' }, expected: '春天' },
])('a $request.sourceType request prints $expected', async ({ request, expected }) => {
  const { items } = await renderSummary(request);

  expect(items.map((item) => item.text).join('')).toBe(expected);
});

test('the summary has the readings and the removed and fallback characters', async () => {
  const request = { sourceType: 'freeText', text: '永😀學', layout: { fontFamily: 'hand' } };

  expect(await renderSummary(request)).toEqual({
    pageCount: 1,
    elapsedMs: expect.any(Number),
    items: [
      { text: '永', pinyin: 'yǒng' },
      { text: '學', pinyin: 'xué' },
    ],
    removedCharacters: ['😀'],
    fallbackCharacters: ['學'],
  });
});

test.each([
  { request: { sourceType: 'textbook', sourceRef: 'x' }, expected: 'No lesson has the id "x"' },
  {
    request: { sourceType: 'classic', sourceRef: 'tang-jing-ye-si', lineIndexes: [4] },
    expected: 'must be in 0..3',
  },
  {
    request: { sourceType: 'freeText', text: '永', layout: { cellSizeMm: 14 } },
    expected: 'layout.cellSizeMm',
  },
  {
    request: { sourceType: 'freeText', text: '永', layout: { grid: 'rice' } },
    expected: 'Unrecognized key: "grid"',
  },
  { request: { sourceType: 'freeText', text: '！' }, expected: 'nothing to print' },
  {
    request: { sourceType: 'freeText', text: '永'.repeat(601) },
    expected: 'Too much text — split into several sheets.',
  },
  { request: { sourceType: 'english' }, expected: 'exactly one of "text" and "preset"' },
])('a bad request is refused with: $expected', async ({ request, expected }) => {
  await expect(renderSummary(request)).rejects.toThrow(expected);
});
