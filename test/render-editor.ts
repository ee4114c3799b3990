import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getSheet } from '@/storage/sheets/get-sheet';
import { listSheetSummaries } from '@/storage/sheets/list-sheet-summaries';
import { saveSheet } from '@/storage/sheets/save-sheet';
import { openUserDatabase } from '@/storage/user-database';
import { useDraftStore } from '@/stores/draft-store';

import { buildSheet } from './build-sheet';
import { createFakeServices } from './fake-services';
import { renderApp } from './render-app';

export function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

export function fireLayout(element, width = 390, height = 500) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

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
  const services = await createFakeServices();
  const connection = await services.databases.openUserConnection();
  const database = await openUserDatabase(connection);
  for (const sheet of savedSheets) await saveSheet(database, sheet, new Date(2027, 0, 1));
  renderApp('/', services);
  await screen.findByRole('tab', { name: 'Home' });
  return {
    services,
    connection,
    listSavedTitles: async () => (await listSheetSummaries(database)).map(({ title }) => title),
    getSavedSheet: async (id = 'sheet-1') => (await getSheet(database, id)).sheet,
    /** Makes SQLite refuse every write. */
    setReadOnly: (isReadOnly) => connection.executeQuery(`PRAGMA query_only = ${isReadOnly}`, []),
  };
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
