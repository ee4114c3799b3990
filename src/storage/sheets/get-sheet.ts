import { eq, inArray } from 'drizzle-orm';
import { attempt } from 'es-toolkit';

import type { Sheet } from '@/sheet/sheet';
import { layoutSchema, sheetContentSchema } from '@/sheet/sheet-schema';

import { layouts, sheets } from '../schema';
import type { Session, UserDatabase } from '../user-database';

export type SheetResult =
  | { status: 'found'; sheet: Sheet }
  | { status: 'missing'; id: string }
  /** The stored content or layout is invalid. The sheet can still be listed and deleted. */
  | { status: 'unreadable'; id: string; title: string };

interface JoinedRow {
  sheets: typeof sheets.$inferSelect;
  layouts: typeof layouts.$inferSelect;
}

export async function getSheet(database: UserDatabase, id: string): Promise<SheetResult> {
  const [row] = await database.read((session) => selectJoinedRows(session, [id]));
  return parseJoinedRow(id, row);
}

/** Resolves to one result per element of `ids`, in the same order. */
export async function getSheets(
  database: UserDatabase,
  ids: readonly string[],
): Promise<SheetResult[]> {
  const rows = await database.read((session) => selectJoinedRows(session, ids));
  const rowsById = new Map(rows.map((row) => [row.sheets.id, row]));
  return ids.map((id) => parseJoinedRow(id, rowsById.get(id)));
}

function selectJoinedRows(session: Session, ids: readonly string[]): Promise<JoinedRow[]> {
  return session
    .select()
    .from(sheets)
    .innerJoin(layouts, eq(layouts.id, sheets.layoutId))
    .where(inArray(sheets.id, ids));
}

function parseJoinedRow(id: string, row: JoinedRow | undefined): SheetResult {
  if (!row) return { status: 'missing', id };

  const { title, sourceType, sourceRef, createdAt, updatedAt } = row.sheets;
  const [, json] = attempt((): unknown => JSON.parse(row.sheets.content));
  const content = sheetContentSchema.safeParse(json).data;
  const layout = layoutSchema.safeParse(row.layouts).data;
  if (!content || !layout) return { status: 'unreadable', id, title };

  const sheet = { id, title, sourceType, sourceRef, content, layout, createdAt, updatedAt };
  return { status: 'found', sheet };
}
