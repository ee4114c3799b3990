import { listLessons, type TextbookLesson } from '@/content/lessons';
import type { VolumeKey } from '@/content/volume-sequence';
import { findLatestSourceRef } from '@/storage/sheets/find-latest-source-ref';

import type { OpenDatabases } from './databases-context';

export interface CurrentLesson {
  /** The next lesson that has characters to write or, in a finished volume, the last one made. */
  lesson: TextbookLesson;
  isVolumeFinished: boolean;
}

export interface VolumeProgress {
  /** In book order. */
  lessons: TextbookLesson[];
  current: CurrentLesson;
}

/**
 * Returns the lessons of `volume` and the position after `lastLessonId`. If that lesson is in
 * another volume, the position follows the latest saved sheet, so that each volume keeps its own.
 */
export async function loadVolumeProgress(
  { contentDatabase, userDatabase }: OpenDatabases,
  { grade, semester }: VolumeKey,
  lastLessonId: string | null,
): Promise<VolumeProgress> {
  const lessons = await listLessons(contentDatabase, grade, semester);
  const lessonIds = lessons.map(({ id }) => id);
  const previousId =
    lessonIds.find((id) => id === lastLessonId) ??
    (await findLatestSourceRef(userDatabase, lessonIds));
  const previousIndex = lessons.findIndex(({ id }) => id === previousId);
  const nextLesson = lessons.slice(previousIndex + 1).find(({ writeChars }) => writeChars !== '');
  const lesson = nextLesson ?? lessons[previousIndex];
  if (!lesson) throw new RangeError(`No lessons for grade ${grade}, semester ${semester}`);
  return { lessons, current: { lesson, isVolumeFinished: !nextLesson } };
}
