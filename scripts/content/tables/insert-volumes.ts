import type { ContentDatabase } from '@/content/content-database';
import { volumes } from '@/content/schema';

import { insertRows } from '../insert-rows';
import { readVolumes } from '../sources/read-volumes';

export async function insertVolumes(database: ContentDatabase): Promise<void> {
  await insertRows(database, volumes, readVolumes());
}
