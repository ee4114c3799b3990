import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { CalendarDay } from '@/calendar/calendar-day';

import { listLinkedDays, relinkCheckIns } from '../check-ins';
import { layouts, sheets } from '../schema';
import type { UserDatabase } from '../user-database';

/** The unparsed rows of a deleted sheet. */
export interface SheetSnapshot {
  sheetRow: Omit<typeof sheets.$inferSelect, 'content'>;
  /** Hexadecimal, because damaged content (NUL, invalid UTF-8) does not survive as a string. */
  contentHex: string;
  layoutRow: typeof layouts.$inferSelect;
  linkedDays: CalendarDay[];
}

/**
 * Deletes sheet `id` with its layout, and unlinks its check-ins. Resolves to the snapshot for
 * `restoreSheet`, or to null if there is no such sheet.
 */
export function deleteSheet(database: UserDatabase, id: string): Promise<SheetSnapshot | null> {
  const { content, ...otherColumns } = getTableColumns(sheets);
  return database.write(async (session) => {
    const rows = await session
      .select({
        sheetRow: otherColumns,
        contentHex: sql<string>`hex(${content})`,
        layoutRow: layouts,
      })
      .from(sheets)
      .innerJoin(layouts, eq(layouts.id, sheets.layoutId))
      .where(eq(sheets.id, id))
      .get();
    if (!rows) return null;

    const linkedDays = await listLinkedDays(session, id);
    await session.delete(sheets).where(eq(sheets.id, id));
    await session.delete(layouts).where(eq(layouts.id, rows.layoutRow.id));
    return { ...rows, linkedDays };
  });
}

/** Undoes `deleteSheet`. A save of the sheet or a check-in link made since then is kept. */
export function restoreSheet(database: UserDatabase, snapshot: SheetSnapshot): Promise<void> {
  const { sheetRow, contentHex, layoutRow, linkedDays } = snapshot;
  return database.write(async (session) => {
    await session.insert(layouts).values(layoutRow).onConflictDoNothing();
    await session
      .insert(sheets)
      .values({ ...sheetRow, content: sql`cast(unhex(${contentHex}) as text)` })
      .onConflictDoNothing();
    await relinkCheckIns(session, linkedDays, sheetRow.id);
  });
}
