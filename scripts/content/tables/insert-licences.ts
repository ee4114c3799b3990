import type { ContentDatabase } from '@/content/content-database';
import { licences } from '@/content/schema';

import { insertRows } from '../insert-rows';
import { listDataLicences, listFontLicences, listLibraryLicences } from '../licences/list-licences';

export async function insertLicences(database: ContentDatabase): Promise<void> {
  const rows = [...listDataLicences(), ...listFontLicences(), ...listLibraryLicences()];
  await insertRows(
    database,
    licences,
    rows.map((licence, sortIndex) => ({ ...licence, sortIndex })),
  );
}
