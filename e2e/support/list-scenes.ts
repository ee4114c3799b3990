import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const SCENE_DIRECTORY = join(__dirname, '../scenes');

/**
 * Lists every screen state. A file in `e2e/scenes` default-exports functions `(page, t)` by state
 * name. Each starts from a fresh install and resolves once its state is visible.
 */
export function listScenes() {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) =>
    Object.entries(loadModule(join(SCENE_DIRECTORY, fileName)).default).map(([state, open]) => ({
      name: `${basename(fileName, '.ts')}-${state}`,
      open,
    })),
  );
}
