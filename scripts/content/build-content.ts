import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_PATH, OUTPUT_DIRECTORY } from './content-paths';
import { hashBuildInputs } from './hash-build-inputs';

const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'content-manifest.json');
const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'content-inputs.sha256');
/** Hexadecimal digits of the database hash, which becomes part of a file name on the device. */
const MANIFEST_HASH_LENGTH = 16;

function writeFileAtomically(filePath: string, data: string | Uint8Array): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}

function isUpToDate(inputHash: string): boolean {
  return (
    [DATABASE_PATH, MANIFEST_PATH, INPUT_HASH_PATH].every(existsSync) &&
    readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash
  );
}

async function buildContent(): Promise<void> {
  const inputHash = await hashBuildInputs();
  if (isUpToDate(inputHash)) return;

  // Imported here because loading the font and dictionary packages would slow a skipped build.
  const { createDatabaseBytes } = await import('./create-database-bytes');
  const bytes = await createDatabaseBytes();
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, MANIFEST_HASH_LENGTH);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // The input hash is removed first and written last, so that an interrupted build is repeated.
  rmSync(INPUT_HASH_PATH, { force: true });
  writeFileAtomically(DATABASE_PATH, bytes);
  writeFileAtomically(MANIFEST_PATH, `${JSON.stringify({ hash })}\n`);
  writeFileAtomically(INPUT_HASH_PATH, inputHash);
  console.log(`Built generated/content.db: ${(bytes.length / 1e6).toFixed(1)} MB, hash ${hash}`);
}

buildContent().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
