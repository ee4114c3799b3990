import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createLessonSheet } from '@/content/lesson-sheet';
import type { TextbookLesson } from '@/content/lessons';
import { useServices } from '@/services/services-context';
import { applyExercise } from '@/sheet/controls/layout-changes';
import type { SheetDraft } from '@/sheet/sheet';
import { useDefaultLayout } from '@/stores/use-default-layout';

export const UNIT_EXERCISES = ['drill', 'dictation'] as const;

export type UnitExercise = (typeof UNIT_EXERCISES)[number];

export interface LessonDraft {
  lesson: TextbookLesson;
  draft: SheetDraft;
}

/** Returns one draft per lesson that has characters to write. */
export function useUnitDrafts(
  lessons: readonly TextbookLesson[],
  exercise: UnitExercise,
): LessonDraft[] {
  const { t } = useTranslation('textbook');
  const { system } = useServices();
  const defaultLayout = useDefaultLayout();
  return useMemo(
    () =>
      lessons
        .filter(({ writeChars }) => writeChars !== '')
        .map((lesson) => {
          const { title, layout, ...sheet } = createLessonSheet(lesson, defaultLayout);
          const draft = {
            ...sheet,
            id: system.createUuid(),
            title: exercise === 'dictation' ? t('unit.dictationTitle', { title }) : title,
            layout: applyExercise(layout, exercise),
          };
          return { lesson, draft };
        }),
    [lessons, exercise, defaultLayout, system, t],
  );
}
