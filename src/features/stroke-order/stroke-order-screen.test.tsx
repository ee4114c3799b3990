import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { listLessons } from '@/content/lessons';
import { updateSettings } from '@/storage/settings';
import { useDraftStore } from '@/stores/draft-store';
import { useSettingsStore } from '@/stores/settings-store';

import { openContentDatabase } from '../../../scripts/content/open-content-database';
import { renderApp } from '../../../test/render-app';
import { advanceTime, findButton, fireLayout, pressButton } from '../../../test/screens/actions';
import { failContentReads, setUpApp } from '../../../test/screens/set-up-app';
import { fireBoardLayout } from '../../../test/screens/stroke-board';

// The mock ends every animation at once; the library itself follows the fake timers.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const UNAVAILABLE_MESSAGE = 'Stroke order not available for this character.';

let services;
let database;

beforeEach(async () => {
  ({ services, database } = await setUpApp());
});

afterEach(() => jest.restoreAllMocks());

async function openBoard(url) {
  renderApp(url, services);
  await fireBoardLayout();
}

async function openSuggestions() {
  renderApp('/stroke-order', services);
  fireLayout(await screen.findByTestId('character-grid'), 390, 700);
}

async function enterQuery(text) {
  renderApp('/stroke-order', services);
  fireEvent.changeText(await screen.findByLabelText('Type a character or pinyin'), text);
}

describe('search', () => {
  test.each([
    { input: '123 😀', expected: 'No Chinese character or pinyin syllable here' },
    { input: 'gei1', expected: 'No character has this reading' },
    { input: '〇', expected: UNAVAILABLE_MESSAGE },
    { input: '永'.repeat(100_000), expected: 'Too much text' },
  ])('shows "$expected"', async ({ input, expected }) => {
    await enterQuery(input);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("a character of the current lesson opens with the lesson's list", async () => {
    await updateSettings(database, { textbookVolume: { grade: 2, semester: 1 } });
    await openSuggestions();
    await screen.findByText('Current lesson: 小蝌蚪找妈妈');
    await advanceTime(500);

    await pressButton('条 tiáo');

    expect(screen).toHaveSearchParams({ character: '条', characters: '两条哪宽那短孩成' });
  });

  test('the lesson of the latest sheet comes before the next lesson', async () => {
    const [{ id }] = await listLessons(await openContentDatabase(), 2, 1);
    await updateSettings(database, { lastLessonId: id });

    await openSuggestions();

    expect(await screen.findByText('Current lesson: 小蝌蚪找妈妈')).toBeOnTheScreen();
    expect(await screen.findByText('Next lesson: 我是什么')).toBeOnTheScreen();
  });

  test('one typed character opens its demonstration', async () => {
    await enterQuery(' “永” ');

    expect(await screen.findByLabelText('Stroke 1 of 5')).toBeOnTheScreen();
    expect(await screen.findByLabelText('yǒng')).toBeOnTheScreen();
  });
});

describe('demonstration', () => {
  test('a viewed character becomes the most recent one', async () => {
    await openBoard('/stroke-order?character=永');

    await waitFor(() => expect(useSettingsStore.getState().recentCharacters).toEqual(['永']));
  });

  test('the speed starts at the setting', async () => {
    await updateSettings(database, { animSpeed: 2 });

    await openBoard('/stroke-order?character=永');

    expect(screen.getByRole('radio', { name: '2×' })).toBeChecked();
  });

  test('playback continues to the next stroke', async () => {
    await openBoard('/stroke-order?character=永');

    await advanceTime(1300);

    expect(screen.getByLabelText('Stroke 2 of 5')).toBeOnTheScreen();
  });

  test('pause holds the current stroke', async () => {
    await openBoard('/stroke-order?character=永');

    await pressButton('Pause');
    await advanceTime(3000);

    expect(screen.getByLabelText('Stroke 1 of 5')).toBeOnTheScreen();
  });

  test('a step of the strip selects its stroke', async () => {
    await openBoard('/stroke-order?character=永');

    await pressButton('Stroke 4: Left sweep');

    expect(screen.getByLabelText('Stroke 4 of 5')).toBeOnTheScreen();
  });

  test('playback pauses when the screen loses focus', async () => {
    await openBoard('/stroke-order?character=永');

    await pressButton('Trace');
    await screen.findByText('Restart');
    act(() => router.back());

    expect(await findButton('Play')).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    const failure = await failContentReads(services);
    renderApp('/stroke-order?character=永', services);
    await screen.findByText('Could not load this');

    failure.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByLabelText('Stroke 1 of 5')).toBeOnTheScreen();
  });

  test('a character without stroke data can go on a sheet', async () => {
    renderApp('/stroke-order?character=〇', services);

    await pressButton('Make a sheet');

    await waitFor(() => expect(screen).toHavePathname('/editor'));
    expect(useDraftStore.getState().draft.content.text).toBe('〇');
  });
});
