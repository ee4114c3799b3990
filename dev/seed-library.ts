import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, range, uniq } from 'es-toolkit';

import { toCalendarDay } from '@/calendar/calendar-day';
import { listHanCharacters } from '@/pinyin/han-characters';
import type { CheckIn } from '@/storage/check-ins';
import { checkIns, layouts, sheets, traceAttempts } from '@/storage/schema';
import { buildSheetRows, type SheetTableRows } from '@/storage/sheets/save-sheet';
import type { TraceAttempt } from '@/storage/trace-attempts';
import type { Session, UserDatabase } from '@/storage/user-database';

import { SAMPLE_SHEETS } from './sample-sheets';

const LIBRARY_SIZES = {
  small: { sheetCount: 12, checkInCount: 6, attemptCount: 7 },
  large: { sheetCount: 2000, checkInCount: 1826, attemptCount: 20_000 },
};
const SHEET_INTERVAL_HOURS = 21;
const ATTEMPT_INTERVAL_HOURS = 2;
const ROWS_PER_STATEMENT = 1000;
/** The stroke counts of the first sample sheet, 两条哪宽那短孩成. Later characters reuse them. */
const STROKE_COUNTS = [7, 7, 9, 10, 6, 12, 9, 6];
const NOTES = ['', '今天写得很认真', '横画还不够平', '', 'Two pages before dinner'];

/**
 * Writes sheets, trace attempts, and a check-in on each of the days before `now`. The ids are
 * fixed, so a second call adds no sheet or attempt.
 */
export function seedLibrary(
  userDatabase: UserDatabase,
  size: keyof typeof LIBRARY_SIZES,
  now: Date,
): Promise<void> {
  const { sheetCount, checkInCount, attemptCount } = LIBRARY_SIZES[size];
  const sheetRows = range(sheetCount).map((index) => buildSheet(index, now));
  return userDatabase.write(async (session) => {
    await insertRows(
      session,
      layouts,
      sheetRows.map((rows) => rows.layoutRow),
    );
    await insertRows(
      session,
      sheets,
      sheetRows.map((rows) => rows.sheetRow),
    );
    await insertRows(session, checkIns, buildCheckIns(checkInCount, now));
    await insertRows(session, traceAttempts, buildAttempts(attemptCount, now));
  });
}

function buildSheet(index: number, now: Date): SheetTableRows {
  const sample = getCyclicElement(SAMPLE_SHEETS, index);
  const copyNumber = Math.floor(index / SAMPLE_SHEETS.length) + 1;
  const title = copyNumber === 1 ? sample.title : `${sample.title} ${copyNumber}`;
  const draft = { ...sample, id: getSheetId(index), title };
  return buildSheetRows(draft, subHours(now, index * SHEET_INTERVAL_HOURS), 1);
}

function buildCheckIns(count: number, now: Date): CheckIn[] {
  return range(count).map((index) => ({
    date: toCalendarDay(subDays(now, index + 1)),
    note: getCyclicElement(NOTES, index),
    sheetId: index % 3 === 2 ? null : getSheetId(index),
  }));
}

function buildAttempts(count: number, now: Date): TraceAttempt[] {
  const texts = SAMPLE_SHEETS.map(({ content }) => (content.kind === 'han' ? content.text : ''));
  const characters = uniq(listHanCharacters(texts.join('')));
  return range(count).map((index) => {
    const strokesTotal = getCyclicElement(STROKE_COUNTS, index % characters.length);
    const incorrectStrokeCount = Math.max(0, (index % 7) - 3);
    return {
      id: `seed-attempt-${index}`,
      character: getCyclicElement(characters, index),
      strokesTotal,
      strokesCorrect: strokesTotal - incorrectStrokeCount,
      misses: incorrectStrokeCount * (1 + (index % 2)),
      createdAt: subHours(now, index * ATTEMPT_INTERVAL_HOURS),
    };
  });
}

async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await session.insert(table).values(batch).onConflictDoNothing();
  }
}

function getSheetId(index: number): string {
  return `seed-sheet-${index}`;
}

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) throw new RangeError('elements must not be empty');
  return element;
}
