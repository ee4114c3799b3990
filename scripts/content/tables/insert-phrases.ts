import type { ContentDatabase } from '@/content/content-database';
import { phrases } from '@/content/schema';

import { insertRows } from '../insert-rows';
import { readPhrases } from '../sources/read-phrases';

export async function insertPhrases(database: ContentDatabase): Promise<void> {
  const rows = readPhrases().map(([text, { readings, frequency }]) => ({
    text,
    pinyin: readings.join(' '),
    frequency,
  }));
  await insertRows(database, phrases, rows);
}
