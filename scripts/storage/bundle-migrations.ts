// Copies the migrations into one JSON module, which Metro, jest and tsx import without a loader.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS_DIRECTORY, readMigrationStatements } from './read-migration-statements';

writeFileSync(
  path.join(MIGRATIONS_DIRECTORY, 'statements.json'),
  `${JSON.stringify(readMigrationStatements(), null, 2)}\n`,
);
