import { and, eq } from 'drizzle-orm';

import type { Outline } from '@/sheet/glyph';

import type { ContentDatabase } from './content-database';
import type { Median } from './median-codec';
import { hanGlyphs, strokeOrders } from './schema';
import type { StrokeName } from './stroke-names';

/** The lists are parallel and in stroke order. Coordinates are in the em box, with y down. */
export interface StrokeData {
  character: string;
  strokes: Outline[];
  medians: Median[];
  /** Null where the name is not certain. */
  strokeNames: (StrokeName | null)[];
}

export async function getStrokeData(
  database: ContentDatabase,
  character: string,
): Promise<StrokeData | null> {
  const [strokeData] = await database
    .select({
      character: strokeOrders.character,
      strokes: hanGlyphs.outlines,
      medians: strokeOrders.medians,
      strokeNames: strokeOrders.strokeNames,
    })
    .from(strokeOrders)
    .innerJoin(
      hanGlyphs,
      and(eq(hanGlyphs.fontFamily, 'kai'), eq(hanGlyphs.character, strokeOrders.character)),
    )
    .where(eq(strokeOrders.character, character));
  return strokeData ?? null;
}
