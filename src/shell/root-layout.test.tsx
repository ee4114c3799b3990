import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { listSheetSummaries } from '@/storage/sheets/list-sheet-summaries';

import { buildSheet } from '../../test/build-sheet';
import { renderApp } from '../../test/render-app';
import { saveSheet } from '../../test/save-sheet';
import { getButton, pressButton, pressControl } from '../../test/screens/actions';
import { setUpApp } from '../../test/screens/set-up-app';

const LESSON_URL = '/textbook/2024-g2-s1-u1-reading-1';
const PARTIAL_FAILURE_MESSAGE = 'Some content is missing';
const SCREEN_FAILURE_MESSAGE = 'Could not load this';

let services;
let database;
let querySpy;

beforeEach(async () => {
  ({ services, database } = await setUpApp());
  await saveSheet(database, buildSheet(), new Date(2027, 0, 10));
});

afterEach(() => querySpy?.mockRestore());

/** Makes each statement that matches `pattern` reject, until `querySpy` is restored. */
async function failQueries(databaseName, pattern) {
  const connection = await services.databases[`open${databaseName}Connection`]();
  const executeQuery = connection.executeQuery.bind(connection);
  querySpy = jest.spyOn(connection, 'executeQuery').mockImplementation(async (sql, parameters) => {
    if (pattern.test(sql)) throw new Error('SQLITE_IOERR');
    return executeQuery(sql, parameters);
  });
}

function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

describe('a failed read', () => {
  test.each([
    ['/', 'User', /from "sheets"/],
    ['/library', 'User', /from "sheets"/],
    ['/practice-log', 'User', /from "check_ins"/],
    ['/editor?sheetId=sheet-1', 'User', /from "sheets"/],
    ['/textbook', 'Content', /./],
    [LESSON_URL, 'Content', /./],
    ['/textbook/unit?grade=2&semester=1&unit=1', 'Content', /./],
    ['/classics/piece/tang-jing-ye-si', 'Content', /./],
    ['/trace?character=永', 'Content', /./],
    ['/about/licences', 'Content', /./],
  ])('of %s is reported, and a retry loads the screen', async (url, databaseName, pattern) => {
    await failQueries(databaseName, pattern);
    renderApp(url, services);
    await screen.findAllByText(SCREEN_FAILURE_MESSAGE);
    querySpy.mockRestore();

    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);

    await waitUntilAbsent(SCREEN_FAILURE_MESSAGE);
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    expect(screen.queryByText(SCREEN_FAILURE_MESSAGE)).toBeNull();
  });

  test('of the Latin faces is reported, and a reload enables Next', async () => {
    await failQueries('Content', /latin/);
    renderApp(LESSON_URL, services);
    await screen.findByText(PARTIAL_FAILURE_MESSAGE);
    querySpy.mockRestore();

    await pressButton('Reload');

    await waitFor(() => expect(getButton('Next')).toBeEnabled());
  });

  test('of glyphs is reported again after a reload that also fails', async () => {
    await failQueries('Content', /glyphs/);
    renderApp(LESSON_URL, services);

    await pressButton('Reload');

    expect(await screen.findByText(PARTIAL_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test("of today's check-in is reported on Home, and a reload shows the status", async () => {
    await failQueries('User', /from "check_ins"/);
    renderApp('/', services);
    await screen.findByText(PARTIAL_FAILURE_MESSAGE);
    querySpy.mockRestore();

    await pressButton('Reload');

    expect(await screen.findByRole('button', { name: /check/i })).toBeOnTheScreen();
  });
});

test('an error during rendering is reported, and a retry returns to the saved sheets', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  renderApp('/', services);
  await screen.findByRole('button', { name: '小蝌蚪找妈妈' });
  services.clock.getNow.mockImplementation(() => {
    throw new Error('Injected fault: clock');
  });
  await pressControl('tab', 'Practice log');
  await screen.findByText('Something went wrong');
  services.clock.getNow.mockReturnValue(new Date(2027, 0, 11));

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: '小蝌蚪找妈妈' })).toBeOnTheScreen();
  consoleSpy.mockRestore();
});

describe('a double tap', () => {
  async function pressTwice(name) {
    const button = await screen.findByRole('button', { name, disabled: false });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
  }

  async function openLesson() {
    renderApp('/', services);
    await screen.findByRole('tab', { name: 'Home' });
    act(() => router.navigate('/textbook'));
    act(() => router.navigate(LESSON_URL));
    await screen.findByRole('button', { name: 'Next', disabled: false });
  }

  test('on Back leaves one screen', async () => {
    await openLesson();

    await pressTwice('Back');

    expect(screen).toHavePathname('/textbook');
  });

  test('on Next opens one editor', async () => {
    await openLesson();

    await pressTwice('Next');

    await pressButton('Back');
    expect(screen).toHavePathname(LESSON_URL);
  });

  test('on a recent sheet opens one editor', async () => {
    renderApp('/', services);

    await pressTwice('小蝌蚪找妈妈');

    await screen.findByRole('button', { name: 'Save' });
    await pressButton('Back');
    expect(screen).toHavePathname('/');
  });
});

test('saving a lesson on two visits to the editor stores one sheet', async () => {
  renderApp(LESSON_URL, services);

  for (let visitIndex = 0; visitIndex < 2; visitIndex++) {
    fireEvent.press(await screen.findByRole('button', { name: 'Next', disabled: false }));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
    await screen.findByText('Saved to Library');
    await pressButton('Back');
  }

  expect(await listSheetSummaries(database, { query: '孩成' })).toHaveLength(1);
});
