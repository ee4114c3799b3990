import { saveSheets } from '@/storage/sheets/save-sheet';

import { loadVolumeProgress } from './load-volume-progress';
import { openContentDatabase } from '../../scripts/content/open-content-database';
import { buildSheet } from '../../test/build-sheet';
import { createTestUserDatabase } from '../../test/user-database';

const OTHER_VOLUME_LESSON_ID = '2024-g4-s1-u1-reading-1';

let contentDatabase;
beforeAll(async () => {
  contentDatabase = await openContentDatabase();
});

async function loadCurrent(userDatabase, grade, lastLessonId) {
  const databases = { contentDatabase, userDatabase };
  const { current } = await loadVolumeProgress(databases, { grade, semester: 1 }, lastLessonId);
  return [current.lesson.id, current.isVolumeFinished];
}

function saveLessons(userDatabase, lessonIds, now) {
  const drafts = lessonIds.map((id) => buildSheet({ id, sourceRef: id }));
  return saveSheets(userDatabase, drafts, now);
}

test.each([
  {
    title: 'starts at the first lesson with characters to write',
    input: null,
    expected: ['2024-g1-s1-u1-literacy-2', false],
  },
  {
    title: 'follows the last lesson',
    input: '2024-g1-s1-u1-literacy-2',
    expected: ['2024-g1-s1-u1-literacy-3', false],
  },
  {
    title: 'skips lessons with nothing to write',
    input: '2024-g1-s1-u1-garden',
    expected: ['2024-g1-s1-u2-garden', false],
  },
  {
    title: 'stays at the end of a finished volume',
    input: '2024-g1-s1-u8-garden',
    expected: ['2024-g1-s1-u8-garden', true],
  },
  {
    title: 'ignores a last lesson of another volume',
    input: OTHER_VOLUME_LESSON_ID,
    expected: ['2024-g1-s1-u1-literacy-2', false],
  },
])('the current lesson $title', async ({ input, expected }) => {
  expect(await loadCurrent(await createTestUserDatabase(), 1, input)).toEqual(expected);
});

test('a volume resumes after its latest sheet when another volume was used since', async () => {
  const userDatabase = await createTestUserDatabase();
  await saveLessons(userDatabase, ['2024-g2-s1-u3-reading-5'], new Date(2027, 0, 9));
  await saveLessons(userDatabase, ['2024-g2-s1-u1-reading-2'], new Date(2027, 0, 10));

  const current = await loadCurrent(userDatabase, 2, OTHER_VOLUME_LESSON_ID);

  expect(current).toEqual(['2024-g2-s1-u1-reading-3', false]);
});

test('a volume resumes after the last sheet of a batch', async () => {
  const userDatabase = await createTestUserDatabase();
  const lessonIds = ['2024-g2-s1-u1-reading-1', '2024-g2-s1-u1-reading-2'];
  await saveLessons(userDatabase, lessonIds, new Date(2027, 0, 10));

  const current = await loadCurrent(userDatabase, 2, OTHER_VOLUME_LESSON_ID);

  expect(current).toEqual(['2024-g2-s1-u1-reading-3', false]);
});
