import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns `CHROMIUM_PATH` if it is set, or else the first Chromium executable on `PATH`. */
export function findChromiumPath(
  environment: Record<string, string | undefined> = process.env,
): string {
  if (environment.CHROMIUM_PATH) return environment.CHROMIUM_PATH;

  const executablePath = (environment.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
