import { useMemo, useState } from 'react';

import { createUnitContent } from '@/content/lesson-content';
import { useServices } from '@/services/services-context';
import type { SheetDraft } from '@/sheet/sheet';

import type { LessonDraft } from './use-unit-drafts';

/**
 * Returns one draft with the words of all `lessonDrafts`, or null if there are none. It refers to
 * the last lesson, so that saving it moves the current lesson past the unit.
 */
export function useCombinedDraft(
  lessonDrafts: readonly LessonDraft[],
  title: string,
): SheetDraft | null {
  const { system } = useServices();
  const [id] = useState(() => system.createUuid());
  return useMemo(() => {
    const lastDraft = lessonDrafts.at(-1)?.draft;
    if (!lastDraft) return null;
    const content = createUnitContent(lessonDrafts.map(({ lesson }) => lesson));
    return { ...lastDraft, id, title, content };
  }, [lessonDrafts, id, title]);
}
