import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { CONTENT_DIRECTORY, PROJECT_DIRECTORY } from './content-paths';

/** Hashes the files in `content/`, the lockfile and every module that the build imports. */
export async function hashBuildInputs(): Promise<string> {
  const hash = createHash('sha256');

  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [path.join(__dirname, 'build-content.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  for (const bundle of outputFiles) hash.update(bundle.contents);

  for (const name of readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' }).sort()) {
    const filePath = path.join(CONTENT_DIRECTORY, name);
    if (statSync(filePath).isFile()) hash.update(name).update(readFileSync(filePath));
  }

  return hash.update(readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'))).digest('hex');
}
