import { sumBy } from 'es-toolkit';

import { getLesson, listLessons, listVolumes } from './lessons';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

test.each([
  [1, 1, '2024', 100, 280, null],
  [1, 2, '2024', 200, 410, null],
  [2, 1, '2024', 250, 460, 236],
  [2, 2, '2024', 250, 450, 240],
  [3, 1, '2024', 250, 250, 250],
  [3, 2, '2024', 250, 250, 271],
  [4, 1, '2024', 250, 250, 220],
  [4, 2, '2019', 250, 250, null],
  [5, 1, '2024', 220, 200, 213],
  [5, 2, '2019', 180, 200, null],
  [6, 1, '2024', 180, null, 215],
  [6, 2, '2019', 120, null, null],
])(
  'grade %i semester %i (edition %s) has the printed totals %p, %p and %p',
  async (grade, semester, edition, writeCount, recogniseCount, wordCount) => {
    const lessons = await listLessons(database, grade, semester);
    const countEntries = (field) => sumBy(lessons, (lesson) => [...lesson[field]].length);

    expect(await listVolumes(database)).toContainEqual({
      grade,
      semester,
      edition,
      printing: expect.any(String),
      printedWriteCount: writeCount,
      printedRecogniseCount: recogniseCount,
      printedWordCount: wordCount,
    });
    expect(countEntries('writeChars')).toBe(writeCount);
    expect(countEntries('recogniseChars') - countEntries('polyphoneChars')).toBe(
      recogniseCount ?? 0,
    );
    if (wordCount !== null) expect(countEntries('words')).toBe(wordCount);
  },
);

test('a lesson has its volume, characters and readings', async () => {
  expect(await getLesson(database, '2024-g2-s1-u1-reading-1')).toMatchObject({
    grade: 2,
    semester: 1,
    edition: '2024',
    title: '小蝌蚪找妈妈',
    writeChars: '两条哪宽那短孩成',
    writePinyin: 'liǎng tiáo nǎ kuān nà duǎn hái chéng',
  });
});

test('an unknown id has no lesson', async () => {
  expect(await getLesson(database, 'unknown')).toBeNull();
});
