import { useState } from 'react';

import { toCalendarDay } from '@/calendar/calendar-day';
import { useUserQuery } from '@/queries/use-user-query';
import { listSheetSummaries, type SheetSummary } from '@/storage/sheets/list-sheet-summaries';

import type { CheckInTarget } from './use-save-check-in';

export type LinkedSheet = Pick<SheetSummary, 'id' | 'title'> | null;

/** The sheet of a check-in being edited. A new check-in starts with the day's latest sheet. */
export function useLinkedSheet({
  openedDay,
  checkIn,
}: CheckInTarget): [LinkedSheet, (sheet: LinkedSheet) => void] {
  const [chosenSheet, setChosenSheet] = useState<LinkedSheet>();
  const { data: latestSheets } = useUserQuery(
    ['latestSheet'],
    (database) => listSheetSummaries(database, { limit: 1 }),
    { isEnabled: checkIn === null, cacheTimeMs: 0 },
  );

  function getInitialSheet(): LinkedSheet {
    if (checkIn === null) {
      return latestSheets?.find(({ updatedAt }) => toCalendarDay(updatedAt) === openedDay) ?? null;
    }
    return checkIn.sheetId === null
      ? null
      : { id: checkIn.sheetId, title: checkIn.sheetTitle ?? '' };
  }

  return [chosenSheet === undefined ? getInitialSheet() : chosenSheet, setChosenSheet];
}
