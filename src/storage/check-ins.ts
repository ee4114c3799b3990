import { and, between, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import { type CalendarDay, calendarDaySchema } from '@/calendar/calendar-day';
import type { CalendarMonth } from '@/calendar/calendar-month';
import { countStreak } from '@/calendar/count-streak';

import { checkIns, sheets } from './schema';
import type { Session, UserDatabase } from './user-database';

/** In code points. */
export const MAX_NOTE_LENGTH = 200;

export interface CheckIn {
  date: CalendarDay;
  note: string;
  sheetId: string | null;
}

export interface CheckInWithSheetTitle extends CheckIn {
  sheetTitle: string | null;
}

export type UpsertCheckInResult = { status: 'saved' } | { status: 'noteTooLong' };

/** Returns the length that is compared with `MAX_NOTE_LENGTH`. */
export function countNoteLength(note: string): number {
  return Array.from(note).length;
}

/** Creates or replaces the check-in of `checkIn.date`. The id of a deleted sheet becomes null. */
export async function upsertCheckIn(
  database: UserDatabase,
  checkIn: CheckIn,
): Promise<UpsertCheckInResult> {
  if (countNoteLength(checkIn.note) > MAX_NOTE_LENGTH) return { status: 'noteTooLong' };

  const date = calendarDaySchema.parse(checkIn.date);
  const fields = {
    note: checkIn.note,
    sheetId: sql`(select ${sheets.id} from ${sheets} where ${sheets.id} = ${checkIn.sheetId})`,
  };
  await database.write((session) =>
    session
      .insert(checkIns)
      .values({ date, ...fields })
      .onConflictDoUpdate({ target: checkIns.date, set: fields }),
  );
  return { status: 'saved' };
}

export async function getCheckIn(
  database: UserDatabase,
  date: CalendarDay,
): Promise<CheckInWithSheetTitle | null> {
  const [checkIn] = await selectCheckIns(database, eq(checkIns.date, date));
  return checkIn ?? null;
}

/** Lists the check-ins of `month` in chronological order. */
export function listCheckIns(
  database: UserDatabase,
  month: CalendarMonth,
): Promise<CheckInWithSheetTitle[]> {
  return selectCheckIns(database, between(checkIns.date, `${month}-01`, `${month}-31`));
}

export async function getStreak(database: UserDatabase, today: CalendarDay): Promise<number> {
  const rows = await database.read((session) =>
    session.select({ date: checkIns.date }).from(checkIns),
  );
  const days = rows.map((row) => row.date);
  return countStreak(days, today);
}

/** Lists the days whose check-in links to `sheetId`. */
export async function listLinkedDays(session: Session, sheetId: string): Promise<CalendarDay[]> {
  const rows = await session
    .select({ date: checkIns.date })
    .from(checkIns)
    .where(eq(checkIns.sheetId, sheetId));
  return rows.map((row) => row.date);
}

/** Links `sheetId` to each check-in of `days` that has no link. */
export async function relinkCheckIns(
  session: Session,
  days: readonly CalendarDay[],
  sheetId: string,
): Promise<void> {
  await session
    .update(checkIns)
    .set({ sheetId })
    .where(and(inArray(checkIns.date, days), isNull(checkIns.sheetId)));
}

function selectCheckIns(database: UserDatabase, condition: SQL): Promise<CheckInWithSheetTitle[]> {
  return database.read((session) =>
    session
      .select({
        date: checkIns.date,
        note: checkIns.note,
        sheetId: checkIns.sheetId,
        sheetTitle: sheets.title,
      })
      .from(checkIns)
      .leftJoin(sheets, eq(sheets.id, checkIns.sheetId))
      .where(condition)
      .orderBy(checkIns.date),
  );
}
