import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { PendingScreen } from '@/components/pending-screen';
import { listLessons } from '@/content/lessons';
import { useContentQuery } from '@/queries/use-content-query';

import { UnitPage } from './unit-page';

export function UnitScreen(): ReactElement {
  const parameters = useLocalSearchParams();
  const grade = Number(parameters.grade);
  const semester = Number(parameters.semester);
  const unit = Number(parameters.unit);
  const isValid = [grade, semester, unit].every(Number.isInteger);
  const query = useContentQuery(
    ['unitLessons', grade, semester, unit],
    async (database) => {
      const lessons = await listLessons(database, grade, semester);
      return lessons.filter((lesson) => lesson.unit === unit);
    },
    { isEnabled: isValid },
  );
  if (!isValid) return <NotFoundScreen />;
  if (!query.isSuccess) return <PendingScreen query={query} />;
  if (query.data.every(({ writeChars }) => writeChars === '')) return <NotFoundScreen />;
  return <UnitPage volume={{ grade, semester }} unit={unit} lessons={query.data} />;
}
