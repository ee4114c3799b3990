import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { listSheetSummaries } from '@/storage/sheets/list-sheet-summaries';
import { insertTraceAttempt } from '@/storage/trace-attempts';

import { buildSheet } from './build-sheet';
import { renderApp } from './render-app';
import { saveSheet } from './save-sheet';
import { pressButton } from './screens/actions';
import { failContentReads, setUpApp } from './screens/set-up-app';

const SAVED_AT = new Date(2027, 0, 10);

let services;
let database;
let setReadOnly;

beforeEach(async () => {
  ({ services, database, setReadOnly } = await setUpApp());
});

/** Presses the button `name` while `content.db` fails, until `message` is shown. */
async function pressWithFailingContent(name, message) {
  const button = await screen.findByRole('button', { name, disabled: false });
  const failure = await failContentReads(services);
  fireEvent.press(button);
  await screen.findByText(message).finally(() => failure.mockRestore());
}

test('a failed deletion of old exports does not prevent a launch', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  services.files.deleteTemporaryFiles.mockRejectedValue(new Error('EACCES'));

  renderApp('/', services);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a failed permission check leaves the camera usable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  services.imagePicker.isPermissionDenied.mockRejectedValue(new Error('No activity'));
  renderApp('/photo-scan', services);

  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Read text' })).toBeOnTheScreen();
});

test('a failed duplication is reported and keeps the sheet', async () => {
  await saveSheet(database, buildSheet({ title: 'Poem' }), SAVED_AT);
  renderApp('/library', services);
  await pressButton('More actions: Poem');
  await setReadOnly(true);

  await pressButton('Duplicate');

  expect(await screen.findByText(/^Could not save\./)).toBeOnTheScreen();
  expect(await listSheetSummaries(database)).toMatchObject([{ title: 'Poem' }]);
});

test('a failed lookup of added characters keeps the text for a retry', async () => {
  renderApp('/textbook/2024-g2-s1-u1-reading-1', services);
  await pressButton('Add characters');
  fireEvent.changeText(screen.getByLabelText('Characters to add'), '永');
  await pressWithFailingContent('Add to lesson', /^Could not look up these characters/);

  await pressButton('Add to lesson');

  expect(await screen.findByRole('checkbox', { name: '永 yǒng' })).toBeChecked();
});

test('a failed sheet of one character is reported, and a retry opens the editor', async () => {
  renderApp('/stroke-order?character=永', services);
  await pressWithFailingContent('Make a sheet', 'Could not load this');

  await pressButton('Make a sheet');

  await waitFor(() => expect(screen).toHavePathname('/editor'));
});

test('a failed sheet of mistakes is reported, and a retry opens the editor', async () => {
  const score = { strokesTotal: 5, strokesCorrect: 3, misses: 2 };
  await insertTraceAttempt(database, { id: '1', character: '永', createdAt: SAVED_AT, ...score });
  renderApp('/practice-log', services);
  await pressWithFailingContent('Make a review sheet', /^Could not make the sheet/);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Make a review sheet', disabled: false }),
  );

  await waitFor(() => expect(screen).toHavePathname('/editor'));
});
