import { createLayout } from '@/sheet/controls/layout-changes';
import type { Layout } from '@/sheet/layout';
import type { SheetDraft } from '@/sheet/sheet';

import { createLessonContent, type LessonCharacter } from './lesson-content';
import type { TextbookLesson } from './lessons';

/** Returns a new sheet of `characters`, which default to the lesson's write table. */
export function createLessonSheet(
  lesson: TextbookLesson,
  defaultLayout: Partial<Layout>,
  characters?: readonly LessonCharacter[],
): Omit<SheetDraft, 'id'> {
  const content = createLessonContent(lesson, characters);
  return {
    title: lesson.title,
    sourceType: 'textbook',
    sourceRef: lesson.id,
    content,
    layout: createLayout(content, defaultLayout),
  };
}
