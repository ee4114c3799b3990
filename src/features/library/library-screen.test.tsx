import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getCheckIn, upsertCheckIn } from '@/storage/check-ins';
import { saveSheets } from '@/storage/sheets/save-sheet';
import { buildSheet } from '../../../test/build-sheet';
import { saveSheet } from '../../../test/save-sheet';

import { advanceTime, pressButton, pressControl } from '../../../test/screens/actions';
import {
  corruptPoemContent,
  openLibrary,
  SAVED_AT,
  searchLibrary,
  SHEETS,
} from '../../../test/screens/library';
import { setUpApp } from '../../../test/screens/set-up-app';

let services, connection, database, listSavedTitles, setReadOnly;

beforeEach(async () => {
  ({ services, connection, database, listSavedTitles, setReadOnly } = await setUpApp());
  await saveSheets(database, SHEETS, SAVED_AT);
});

function expectListedTitles(expected) {
  return waitFor(() => {
    const labels = screen.queryAllByLabelText(/^More actions: /).map(getLabel);
    expect(labels.map((label) => label.replace('More actions: ', '')).sort()).toEqual(expected);
  });
}

function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

async function deleteFromMenu(title) {
  await pressButton(`More actions: ${title}`);
  await pressButton('Delete');
}

describe('list', () => {
  test('a row shows the source, the page count and the day', async () => {
    await openLibrary(services);

    expect(await screen.findByLabelText(/, Classics · 1 page · Yesterday$/)).toBeOnTheScreen();
  });

  test('a textbook row names its volume and lesson', async () => {
    await openLibrary(services);

    const name = 'Lesson, Lesson 1 · 1 page · Yesterday, Grade 2, Semester 1';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('a tap opens the sheet in the editor', async () => {
    await openLibrary(services);

    await pressButton(/^Poem, /);

    expect(screen).toHavePathnameWithParams('/editor?sheetId=poem');
  });

  test('deleting the last sheet shows the empty state', async () => {
    await openLibrary(services);

    await deleteFromMenu('Poem');
    await deleteFromMenu('Lesson');

    expect(await screen.findByText('No sheets yet — make one from Home.')).toBeOnTheScreen();
  });

  test('"Duplicate" saves a copy at the top', async () => {
    await openLibrary(services);

    await pressButton('More actions: Poem');
    await pressButton('Duplicate');
    await screen.findByText('Poem (copy)');

    expect(await listSavedTitles()).toEqual(['Poem (copy)', 'Lesson', 'Poem']);
  });

  test('an unreadable sheet is marked, and a tap offers to delete it', async () => {
    await corruptPoemContent(connection);
    await openLibrary(services);

    await pressButton(/^Poem, .*Cannot be opened/);
    await pressButton('Delete');

    await expectListedTitles(['Lesson']);
  });
});

describe('search', () => {
  test.each([
    { query: '%', title: 'a/b: <c> 100% "x" (1)\\' },
    { query: '_', title: 'week_1' },
    { query: "'", title: "Li's words" },
    { query: '长', title: '长'.repeat(200) },
  ])('$query matches literally, and the title stays text', async ({ query, title }) => {
    await saveSheet(database, buildSheet({ id: 'match', title }), SAVED_AT);
    await openLibrary(services);

    searchLibrary(query);

    await expectListedTitles([title]);
  });

  test('a character of the content matches', async () => {
    await openLibrary(services);

    searchLibrary('月');

    await expectListedTitles(['Poem']);
  });

  test('a source chip filters the list', async () => {
    await openLibrary(services);

    await pressControl('radio', 'Classics');

    await expectListedTitles(['Poem']);
  });

  test('"Show all sheets" leaves a search without results', async () => {
    await openLibrary(services);
    searchLibrary('zzz');

    await pressButton('Show all sheets');

    await expectListedTitles(['Lesson', 'Poem']);
  });

  test('a paste of 1 MB is refused, and the query is kept', async () => {
    await openLibrary(services);
    searchLibrary('月');

    searchLibrary('字'.repeat(1_000_000));

    expect(screen.getByRole('alert')).toHaveTextContent(/too long to search/);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('月');
  });
});

describe('deletion', () => {
  test('undo restores the check-in link', async () => {
    await upsertCheckIn(database, { date: '2027-01-10', note: '', sheetId: 'poem' });
    await openLibrary(services);
    await deleteFromMenu('Poem');
    await expectListedTitles(['Lesson']);

    await pressButton('Undo');
    await expectListedTitles(['Lesson', 'Poem']);

    expect(await getCheckIn(database, '2027-01-10')).toMatchObject({ sheetId: 'poem' });
  });

  test('each of two deletions can be undone', async () => {
    await openLibrary(services);
    await deleteFromMenu('Poem');
    await deleteFromMenu('Lesson');
    await expectListedTitles([]);

    for (const button of screen.getAllByRole('button', { name: 'Undo' })) fireEvent.press(button);

    await expectListedTitles(['Lesson', 'Poem']);
  });

  test('a failed deletion says so and keeps the sheet', async () => {
    await openLibrary(services);
    await setReadOnly(true);

    await deleteFromMenu('Poem');

    expect(await screen.findByText(/^Could not delete “Poem”/)).toBeOnTheScreen();
    expect(await listSavedTitles()).toEqual(['Lesson', 'Poem']);
  });

  test('a failed undo can be retried after the undo period', async () => {
    await openLibrary(services);
    await deleteFromMenu('Poem');
    await expectListedTitles(['Lesson']);
    await setReadOnly(true);
    await pressButton('Undo');
    await screen.findByText('Could not restore “Poem”');
    await advanceTime(10_000);
    await setReadOnly(false);

    await pressButton('Try again');

    await expectListedTitles(['Lesson', 'Poem']);
  });
});
