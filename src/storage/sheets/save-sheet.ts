import { eq, max } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { SheetDraft } from '@/sheet/sheet';
import { layoutSchema, sheetContentSchema } from '@/sheet/sheet-schema';

import { layouts, sheets } from '../schema';
import { mergeSettings } from '../settings';
import type { Session, UserDatabase } from '../user-database';
import { findIdenticalSheetId } from './find-identical-sheet-id';
import { getSheet, type SheetResult } from './get-sheet';
import { buildSearchText } from './search-text';

export interface SheetTableRows {
  layoutRow: typeof layouts.$inferInsert;
  sheetRow: typeof sheets.$inferInsert;
}

/**
 * Saves all of `drafts` or none. A draft replaces the sheet with its id, or else an identical sheet,
 * and keeps that sheet's `createdAt`. Listings show the drafts in the given order. The last new
 * textbook sheet sets `lastLessonId`.
 */
export function saveSheets(
  database: UserDatabase,
  drafts: readonly SheetDraft[],
  now: Date,
): Promise<void> {
  return database.write(async (session) => {
    const resolvedDrafts: SheetDraft[] = [];
    for (const draft of drafts) {
      const isNew = (await session.$count(sheets, eq(sheets.id, draft.id))) === 0;
      const identicalId = isNew ? await findIdenticalSheetId(session, draft) : undefined;
      resolvedDrafts.push({ ...draft, id: identicalId ?? draft.id });
      if (isNew && draft.sourceType === 'textbook') {
        await mergeSettings(session, { lastLessonId: draft.sourceRef });
      }
    }
    await upsertSheets(session, resolvedDrafts, now);
  });
}

async function upsertSheets(
  session: Session,
  drafts: readonly SheetDraft[],
  now: Date,
): Promise<void> {
  const latest = await session
    .select({ saveSequence: max(sheets.saveSequence) })
    .from(sheets)
    .where(eq(sheets.updatedAt, now))
    .get();
  const highestSequence = (latest?.saveSequence ?? 0) + drafts.length;

  for (const [index, draft] of drafts.entries()) {
    const { layoutRow, sheetRow } = buildSheetRows(draft, now, highestSequence - index);
    await session
      .insert(layouts)
      .values(layoutRow)
      .onConflictDoUpdate({ target: layouts.id, set: omit(layoutRow, ['id']) });
    await session
      .insert(sheets)
      .values(sheetRow)
      .onConflictDoUpdate({ target: sheets.id, set: omit(sheetRow, ['id', 'createdAt']) });
  }
}

/** Saves a copy of sheet `id` and resolves to the copy, or to the reason that there is none. */
export async function duplicateSheet(
  database: UserDatabase,
  id: string,
  copy: Pick<SheetDraft, 'id' | 'title'>,
  now: Date,
): Promise<SheetResult> {
  const original = await getSheet(database, id);
  if (original.status !== 'found') return original;

  const sheet = { ...original.sheet, ...copy, createdAt: now, updatedAt: now };
  await database.write((session) => upsertSheets(session, [sheet], now));
  return { status: 'found', sheet };
}

/** Throws a `ZodError` if `draft` would be unreadable once stored. */
export function buildSheetRows(draft: SheetDraft, now: Date, saveSequence: number): SheetTableRows {
  const { id, title, sourceType, sourceRef } = draft;
  const content = sheetContentSchema.parse(draft.content);
  return {
    // No two sheets share a layout, so the layout takes the id of its sheet.
    layoutRow: { ...layoutSchema.parse(draft.layout), id },
    sheetRow: {
      id,
      title,
      sourceType,
      sourceRef,
      layoutId: id,
      createdAt: now,
      updatedAt: now,
      saveSequence,
      searchText: buildSearchText(title, content),
      content: JSON.stringify(content),
    },
  };
}
