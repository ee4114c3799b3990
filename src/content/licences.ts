import type { ContentDatabase } from './content-database';
import { licences } from './schema';

export type Licence = typeof licences.$inferSelect;

/** Returns the data, font and library credits in display order, each with its full text. */
export async function listLicences(database: ContentDatabase): Promise<Licence[]> {
  return database.select().from(licences).orderBy(licences.sortIndex);
}
