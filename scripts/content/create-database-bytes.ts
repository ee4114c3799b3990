import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import initSqlJs from 'sql.js';

import { type ContentDatabase, createContentDatabase } from '@/content/content-database';
import * as schema from '@/content/schema';

import { createSqlJsConnection } from '../sqlite/sql-js-connection';
import { insertCharacterReadings } from './tables/insert-character-readings';
import { insertClassicPieces } from './tables/insert-classic-pieces';
import { insertHanGlyphs } from './tables/insert-han-glyphs';
import { insertLatinGlyphs } from './tables/insert-latin-glyphs';
import { insertLessons } from './tables/insert-lessons';
import { insertLicences } from './tables/insert-licences';
import { insertPhrases } from './tables/insert-phrases';
import { insertSimplifiedForms } from './tables/insert-simplified-forms';
import { insertStrokeOrders } from './tables/insert-stroke-orders';
import { insertVolumes } from './tables/insert-volumes';

/** One builder per table of `src/content/schema.ts`. */
const TABLE_BUILDERS: readonly ((database: ContentDatabase) => Promise<void>)[] = [
  insertVolumes,
  insertLessons,
  insertClassicPieces,
  insertHanGlyphs,
  insertStrokeOrders,
  insertLatinGlyphs,
  insertCharacterReadings,
  insertLicences,
  insertPhrases,
  insertSimplifiedForms,
];

/** Glyph rows are about 1 kB, so the default of 4 kB would leave more of each page unused. */
const PAGE_SIZE_BYTES = 16_384;

export async function createDatabaseBytes(): Promise<Uint8Array> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database();
  sqlite.run(`PRAGMA page_size = ${PAGE_SIZE_BYTES}`);

  const createStatements = await generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson(schema),
  );
  for (const statement of createStatements) sqlite.run(statement);

  const database = createContentDatabase(createSqlJsConnection(sqlite));
  for (const buildTable of TABLE_BUILDERS) await buildTable(database);

  sqlite.run('VACUUM');
  return sqlite.export();
}
