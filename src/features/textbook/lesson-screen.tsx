import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { PendingScreen } from '@/components/pending-screen';
import { getLesson } from '@/content/lessons';
import { useContentQuery } from '@/queries/use-content-query';

import { LessonPage } from './lesson-page';

export function LessonScreen(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const query = useContentQuery(['lesson', lessonId], (database) => getLesson(database, lessonId));
  if (!query.isSuccess) return <PendingScreen query={query} />;
  return query.data ? <LessonPage key={lessonId} lesson={query.data} /> : <NotFoundScreen />;
}
