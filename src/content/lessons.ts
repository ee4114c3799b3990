import { and, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { ContentDatabase } from './content-database';
import { lessons, volumes } from './schema';

export type TextbookVolume = typeof volumes.$inferSelect;
export type TextbookLesson = Omit<typeof lessons.$inferSelect, 'sortIndex'>;

const lessonColumns = omit(getTableColumns(lessons), ['sortIndex']);

export async function listVolumes(database: ContentDatabase): Promise<TextbookVolume[]> {
  return database.select().from(volumes).orderBy(volumes.grade, volumes.semester);
}

/** Returns the lessons of one volume in book order. */
export async function listLessons(
  database: ContentDatabase,
  grade: number,
  semester: number,
): Promise<TextbookLesson[]> {
  return database
    .select(lessonColumns)
    .from(lessons)
    .where(and(eq(lessons.grade, grade), eq(lessons.semester, semester)))
    .orderBy(lessons.sortIndex);
}

export async function getLesson(
  database: ContentDatabase,
  id: string,
): Promise<TextbookLesson | null> {
  const [lesson] = await database.select(lessonColumns).from(lessons).where(eq(lessons.id, id));
  return lesson ?? null;
}
