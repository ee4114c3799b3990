import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { getSheet } from '@/storage/sheets/get-sheet';
import { useDraftStore } from '@/stores/draft-store';

import { buildSheet } from '../build-sheet';
import { renderApp } from '../render-app';
import { saveSheet } from '../save-sheet';
import { fireLayout } from './actions';
import { setUpApp } from './set-up-app';

/** Waits until no export runs, so that the export buttons accept a press. */
export function waitUntilExportable() {
  return waitFor(
    () => expect(screen.getByRole('button', { name: 'Print', busy: false })).toBeEnabled(),
    { timeout: 10_000 },
  );
}

/** Navigates to `href`, and gives the preview of the Layout editor a size. */
export async function navigateToEditor(href) {
  act(() => router.navigate(href));
  fireLayout(await screen.findByRole('status', { name: /^Page 1 of/ }));
  await screen.findByRole('img', { name: /^Page 1 of/ });
}

/** Mounts the app at Home, with `savedSheets` in its database. */
export async function renderHome(savedSheets = []) {
  const app = await setUpApp();
  const { services, database } = app;
  for (const sheet of savedSheets) await saveSheet(database, sheet, new Date(2027, 0, 1));
  renderApp('/', services);
  await screen.findByRole('tab', { name: 'Home' });
  return { ...app, getSavedSheet: async () => (await getSheet(database, 'sheet-1')).sheet };
}

/** Opens `buildSheet(overrides)` in the Layout editor as a new draft, as a picker does. */
export async function openNewSheet(overrides = {}) {
  const app = await renderHome();
  useDraftStore.setState({ draft: buildSheet(overrides) });
  await navigateToEditor('/editor');
  return app;
}

export async function openStoredSheet(overrides = {}) {
  const app = await renderHome([buildSheet(overrides)]);
  await navigateToEditor('/editor?sheetId=sheet-1');
  return app;
}
