import type { UseMutationResult } from '@tanstack/react-query';

import { toCalendarDay, type CalendarDay } from '@/calendar/calendar-day';
import { useUserMutation } from '@/queries/use-user-mutation';
import { useServices } from '@/services/services-context';
import {
  getCheckIn,
  upsertCheckIn,
  type CheckIn,
  type CheckInWithSheetTitle,
  type UpsertCheckInResult,
} from '@/storage/check-ins';
import type { UserDatabase } from '@/storage/user-database';

/** The state of the log when the check-in dialog opened. */
export interface CheckInTarget {
  openedDay: CalendarDay;
  /** The check-in to edit, or null for a new one. */
  checkIn: CheckInWithSheetTitle | null;
}

type CheckInFields = Omit<CheckIn, 'date'>;

/** Saves an edit on the day of its check-in, and a new check-in on the day of the save. */
export function useSaveCheckIn(
  { openedDay, checkIn }: CheckInTarget,
  onSaved: () => void,
): UseMutationResult<UpsertCheckInResult, Error, CheckInFields> {
  const { clock } = useServices();

  async function resolveDay(database: UserDatabase): Promise<CalendarDay> {
    if (checkIn) return checkIn.date;
    const today = toCalendarDay(clock.getNow());
    // A change of time zone can return to a day whose note must not be replaced.
    return (await getCheckIn(database, today)) ? openedDay : today;
  }

  return useUserMutation(
    async (database, fields: CheckInFields) =>
      upsertCheckIn(database, { ...fields, date: await resolveDay(database) }),
    {
      showsErrorToast: false,
      onSuccess: ({ status }) => {
        if (status === 'saved') onSaved();
      },
    },
  );
}
