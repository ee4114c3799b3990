import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { retry } from 'es-toolkit';

import { startProductionServer } from './start-production-server';
import { PROJECT_DIRECTORY } from '../content/content-paths';

const DEV_PORT = 8097;
const PRODUCTION_PORT = 8096;
const STARTUP_RETRY = { retries: 240, delay: 500 };

/** Runs `callback` with the URL of the production preview, and then stops its servers. */
export async function withProductionPreview<Result>(
  callback: (baseUrl: string) => Promise<Result>,
): Promise<Result> {
  const server = await startProductionServer(PRODUCTION_PORT, DEV_PORT);
  const devServer = spawn('npm', ['run', 'dev', '--', '--port', String(DEV_PORT)], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
    // Leads a process group, so that one signal also reaches Metro.
    detached: true,
  });
  await once(devServer, 'spawn');
  const stopDevServer = (): boolean => process.kill(-Number(devServer.pid));
  process.once('SIGINT', stopDevServer);
  try {
    await retry(() => fetch(`http://localhost:${DEV_PORT}/status`), STARTUP_RETRY);
    return await callback(`http://localhost:${PRODUCTION_PORT}`);
  } finally {
    process.off('SIGINT', stopDevServer);
    stopDevServer();
    server.close();
  }
}
