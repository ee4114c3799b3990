import type { ContentDatabase } from '@/content/content-database';
import { lessons } from '@/content/schema';

import { insertRows } from '../insert-rows';
import { readVolumes } from '../sources/read-volumes';

export async function insertLessons(database: ContentDatabase): Promise<void> {
  const rows = readVolumes()
    .flatMap(({ grade, semester, edition, lessons: volumeLessons }) =>
      volumeLessons.map((lesson) => ({ ...lesson, grade, semester, edition })),
    )
    .map((lesson, sortIndex) => ({ ...lesson, sortIndex }));
  await insertRows(database, lessons, rows);
}
