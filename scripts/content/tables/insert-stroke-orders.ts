import cnchar from 'cnchar';
import cncharOrder from 'cnchar-order';
import { z } from 'zod';

import type { ContentDatabase } from '@/content/content-database';
import { strokeOrders } from '@/content/schema';

import { insertRows } from '../insert-rows';
import { readStrokeSources } from '../sources/read-stroke-sources';
import { resolveStrokeNames } from '../strokes/resolve-stroke-names';

cnchar.use(cncharOrder);

/** Returns one letter per stroke, or an empty string if cnchar-order lacks `character`. */
function getStrokeCodes(character: string): string {
  const [codes] = z.array(z.string().optional()).parse(cnchar.stroke(character, 'order'));
  return codes ?? '';
}

export async function insertStrokeOrders(database: ContentDatabase): Promise<void> {
  const rows = [...readStrokeSources()].map(([character, { medians }]) => ({
    character,
    medians,
    strokeNames: resolveStrokeNames(getStrokeCodes(character), medians),
  }));
  await insertRows(database, strokeOrders, rows);
}
