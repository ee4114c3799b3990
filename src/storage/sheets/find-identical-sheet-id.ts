import { and, eq } from 'drizzle-orm';
import { isEqual, omit } from 'es-toolkit';

import type { SheetDraft } from '@/sheet/sheet';
import { sheetContentSchema } from '@/sheet/sheet-schema';

import { layouts, sheets } from '../schema';
import type { Session } from '../user-database';

/** Resolves to the id of a stored sheet that equals `draft` in every other field, if there is one. */
export async function findIdenticalSheetId(
  session: Session,
  draft: SheetDraft,
): Promise<string | undefined> {
  const content = JSON.stringify(sheetContentSchema.parse(draft.content));
  const candidates = await session
    .select({ id: sheets.id, sourceRef: sheets.sourceRef, layout: layouts })
    .from(sheets)
    .innerJoin(layouts, eq(layouts.id, sheets.layoutId))
    .where(
      and(
        eq(sheets.title, draft.title),
        eq(sheets.sourceType, draft.sourceType),
        eq(sheets.content, content),
      ),
    );
  return candidates.find(
    ({ sourceRef, layout }) =>
      sourceRef === draft.sourceRef && isEqual(omit(layout, ['id']), draft.layout),
  )?.id;
}
