import { groupBy } from 'es-toolkit';

import type { TextbookLesson } from '@/content/lessons';
import type { VolumeKey } from '@/content/volume-sequence';
import type { CurrentLesson, VolumeProgress } from '@/queries/load-volume-progress';

/** At most this many rows precede the current lesson on screen, which fits the smallest phone. */
const MAX_LEADING_ROW_COUNT = 3;

export interface UnitItem extends VolumeKey {
  type: 'unit';
  id: string;
  unit: number;
  /** Set for a unit whose lessons have their own number sequence. */
  kind: 'literacy' | 'pinyin' | null;
  hasWriteCharacters: boolean;
}

export interface LessonItem {
  type: 'lesson';
  id: string;
  lesson: TextbookLesson;
  isFirst: boolean;
  isLast: boolean;
  marker: 'nextLesson' | 'lastLesson' | null;
}

export type OutlineItem = UnitItem | LessonItem;

interface VolumeOutline {
  items: OutlineItem[];
  initialScrollIndex: number;
}

function getMarker(lesson: TextbookLesson, current: CurrentLesson): LessonItem['marker'] {
  if (lesson.id !== current.lesson.id) return null;
  return current.isVolumeFinished ? 'lastLesson' : 'nextLesson';
}

function listUnitItems(lessons: TextbookLesson[], current: CurrentLesson): OutlineItem[] {
  const [firstLesson] = lessons;
  if (!firstLesson) return [];
  const { grade, semester, unit, kind } = firstLesson;
  const unitItem: UnitItem = {
    type: 'unit',
    id: `unit-${unit}`,
    grade,
    semester,
    unit,
    kind: kind === 'literacy' || kind === 'pinyin' ? kind : null,
    hasWriteCharacters: lessons.some(({ writeChars }) => writeChars !== ''),
  };
  const lessonItems = lessons.map((lesson, index): LessonItem => ({
    type: 'lesson',
    id: lesson.id,
    lesson,
    isFirst: index === 0,
    isLast: index === lessons.length - 1,
    marker: getMarker(lesson, current),
  }));
  return [unitItem, ...lessonItems];
}

/** Returns the heading of the current unit, unless the current lesson is too far below it. */
function getInitialScrollIndex(items: readonly OutlineItem[]): number {
  const currentIndex = items.findIndex((item) => item.type === 'lesson' && item.marker !== null);
  const unitIndex = items.findLastIndex(
    ({ type }, index) => type === 'unit' && index < currentIndex,
  );
  return Math.max(0, unitIndex, currentIndex - MAX_LEADING_ROW_COUNT);
}

/** Returns the rows of the lesson list: each unit's heading, then its lessons. */
export function createVolumeOutline({ lessons, current }: VolumeProgress): VolumeOutline {
  const units = Object.values(groupBy(lessons, ({ unit }) => unit));
  const items = units.flatMap((unitLessons) => listUnitItems(unitLessons, current));
  return { items, initialScrollIndex: getInitialScrollIndex(items) };
}
