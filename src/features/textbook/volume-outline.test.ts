import { listLessons } from '@/content/lessons';

import { createVolumeOutline } from './volume-outline';
import { openContentDatabase } from '../../../scripts/content/open-content-database';

let lessons;
beforeAll(async () => {
  lessons = await listLessons(await openContentDatabase(), 1, 1);
});

function createOutline(currentLessonId, isVolumeFinished = false) {
  const lesson = lessons.find(({ id }) => id === currentLessonId);
  return createVolumeOutline({ lessons, current: { lesson, isVolumeFinished } });
}

test('a unit with its own number sequence is labelled with its kind', () => {
  const { items } = createOutline('2024-g1-s1-u1-literacy-2');

  const kinds = items.filter(({ type }) => type === 'unit').map(({ kind }) => kind);

  expect(kinds).toEqual(['literacy', 'pinyin', 'pinyin', 'pinyin', null, 'literacy', null, null]);
});

test.each([
  { input: '2024-g1-s1-u1-literacy-2', expected: 'unit-1' },
  { input: '2024-g1-s1-u6-literacy-7', expected: 'unit-6' },
  { input: '2024-g1-s1-u4-garden', expected: '2024-g1-s1-u4-pinyin-12' },
])('with the current lesson $input, the list starts at $expected', ({ input, expected }) => {
  const { items, initialScrollIndex } = createOutline(input);

  expect(items[initialScrollIndex].id).toBe(expected);
});

test('a finished volume marks only its last lesson', () => {
  const { items } = createOutline('2024-g1-s1-u8-garden', true);

  expect(items.filter(({ marker }) => marker)).toMatchObject([
    { id: '2024-g1-s1-u8-garden', marker: 'lastLesson' },
  ]);
});
