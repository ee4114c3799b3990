import { readFile } from 'node:fs/promises';

/** Allows for a long export on a busy machine. */
export const DOWNLOAD_TIMEOUT_MS = 90_000;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Replaces the injected faults of the running app. `dev/faults.ts` lists their names. */
export function setFaults(page, faults) {
  return page.evaluate((value) => sessionStorage.setItem('faults', value), faults.join(','));
}

/** Runs `startExport` and returns the file that the app shares. */
export async function receiveDownload(page, startExport) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    startExport(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Starts the page's clock at noon on Monday, 11 January 2027. Call it before `page.goto`. */
export function startClock(page) {
  return page.clock.setSystemTime(new Date(2027, 0, 11, 12));
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function navigateBack(page, screenCount) {
  for (let index = 0; index < screenCount; index++) await getButton(page, 'Back').click();
}
