import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { saveSheets } from '@/storage/sheets/save-sheet';

import { buildHanContent, buildSheet } from '../../../test/build-sheet';
import { readPdf } from '../../../test/read-pdf';
import { saveSheet } from '../../../test/save-sheet';
import { getButton, pressButton, pressControl } from '../../../test/screens/actions';
import {
  corruptPoemContent,
  openLibrary,
  SAVED_AT,
  searchLibrary,
  SHEETS,
} from '../../../test/screens/library';
import { setUpApp } from '../../../test/screens/set-up-app';

let services, connection, database;

beforeEach(async () => {
  ({ services, connection, database } = await setUpApp());
  await saveSheets(database, SHEETS, SAVED_AT);
});

async function selectSheets(...titles) {
  await pressButton('Select');
  for (const title of titles) await pressControl('checkbox', new RegExp(`^${title}, `));
}

test('a long press selects the sheet and hides the tab bar', async () => {
  await openLibrary(services);

  fireEvent(getButton(/^Poem, /), 'longPress');

  expect(await screen.findByRole('checkbox', { name: /^Poem, / })).toBeChecked();
  expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
});

test('the order of selection survives a search', async () => {
  await openLibrary(services);
  await selectSheets('Poem');

  searchLibrary('Lesson');
  await waitFor(() => expect(screen.queryByText('Poem')).not.toBeOnTheScreen());
  await pressControl('checkbox', /^Lesson, /);

  expect(await screen.findByRole('checkbox', { name: /^Lesson, .*number 2$/ })).toBeChecked();
});

if (Platform.OS === 'android') {
  test('the back button ends the selection', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openLibrary(services);
    await selectSheets('Poem');

    const [, handleBack] = addListener.mock.lastCall;
    act(() => void handleBack());

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
  });
}

test('each page of a batch keeps its paper size', async () => {
  await openLibrary(services);
  await selectSheets('Poem', 'Lesson');

  await pressButton('Export as one PDF');
  await waitFor(() => expect(services.files.shareExport).toHaveBeenCalled());

  const [, , bytes] = services.files.writeExport.mock.lastCall;
  // The PDF parser yields through timers, which `waitFor` advances.
  const { pages } = await waitFor(() => readPdf(bytes));
  expect(pages.map(({ widthPt }) => Math.round(widthPt))).toEqual([612, 595]);
});

test('two quick taps on "Print" start one job', async () => {
  await openLibrary(services);
  await selectSheets('Poem', 'Lesson');

  fireEvent.press(getButton('Print'));
  fireEvent.press(getButton('Print'));
  await waitFor(() => expect(getButton('Print')).toBeEnabled());

  expect(services.printer.printPdf).toHaveBeenCalledTimes(1);
});

test('a failed export says so and keeps the selection', async () => {
  services.files.writeExport.mockRejectedValue(new Error('ENOSPC'));
  await openLibrary(services);
  await selectSheets('Poem', 'Lesson');

  await pressButton('Export as one PDF');

  expect(await screen.findByText('Could not save file.')).toBeOnTheScreen();
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('a batch names its unreadable sheet', async () => {
  await corruptPoemContent(connection);
  await openLibrary(services);
  await selectSheets('Lesson', 'Poem');

  await pressButton('Export as one PDF');

  expect(await screen.findByText(/^“Poem” cannot be opened/)).toBeOnTheScreen();
  expect(services.files.writeExport).not.toHaveBeenCalled();
});

test('a batch names its sheet that is past the page limit', async () => {
  const content = buildHanContent({ text: '永'.repeat(900), readings: Array(900).fill('yǒng') });
  await saveSheet(database, buildSheet({ id: 'long', title: 'Long', content }), SAVED_AT);
  await openLibrary(services);
  await selectSheets('Lesson', 'Long');

  await pressButton('Export as one PDF');

  expect(await screen.findByText(/^“Long” has too much text/)).toBeOnTheScreen();
  expect(services.files.writeExport).not.toHaveBeenCalled();
});
