import type { ContentDatabase } from './content-database';
import { getLesson, getNextLesson, listLessons, type TextbookLesson } from './lessons';

export type VolumeKey = Pick<TextbookLesson, 'grade' | 'semester'>;

export interface CurrentLesson {
  /** The next lesson that has characters to write or, in a finished volume, the last one made. */
  lesson: TextbookLesson;
  isVolumeFinished: boolean;
}

export function isSameVolume(first: VolumeKey, second: VolumeKey): boolean {
  return first.grade === second.grade && first.semester === second.semester;
}

/**
 * Returns the position in `chosenVolume`, which defaults to the volume of `lastLessonId`.
 * Returns null if there is neither.
 */
export async function getCurrentLesson(
  database: ContentDatabase,
  chosenVolume: VolumeKey | null,
  lastLessonId: string | null,
): Promise<CurrentLesson | null> {
  const lastLesson = lastLessonId === null ? null : await getLesson(database, lastLessonId);
  const volume = chosenVolume ?? lastLesson;
  if (!volume) return null;

  if (lastLesson && isSameVolume(lastLesson, volume)) {
    const nextLesson = await getNextLesson(database, lastLesson.id);
    return nextLesson && isSameVolume(nextLesson, volume)
      ? { lesson: nextLesson, isVolumeFinished: false }
      : { lesson: lastLesson, isVolumeFinished: true };
  }

  const lessons = await listLessons(database, volume.grade, volume.semester);
  const firstLesson = lessons.find(({ writeChars }) => writeChars !== '');
  return firstLesson ? { lesson: firstLesson, isVolumeFinished: false } : null;
}
