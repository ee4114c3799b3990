import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { getStrokeData } from '@/content/stroke-data';
import { updateSettings } from '@/storage/settings';
import { listTraceAttempts } from '@/storage/trace-attempts';
import { openUserDatabase } from '@/storage/user-database';
import { useDraftStore } from '@/stores/draft-store';
import { useSettingsStore } from '@/stores/settings-store';

import { openContentDatabase } from '../../../scripts/content/open-content-database';
import { createFakeServices } from '../../../test/fake-services';
import { failContentReads, pressControl } from '../../../test/picker-screen';
import { renderApp } from '../../../test/render-app';
import { drawStrokes, layOutBoard } from '../../../test/stroke-board';

// The mock ends every animation at once; the library itself follows the fake timers.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const UNAVAILABLE_MESSAGE = 'Stroke order not available for this character.';
const TAP = [[500, 500]];

let services;
let userDatabase;
/** The medians of 十. */
let across;
let down;

beforeAll(async () => {
  [across, down] = (await getStrokeData(await openContentDatabase(), '十')).medians;
});

beforeEach(async () => {
  services = await createFakeServices();
  userDatabase = await openUserDatabase(await services.databases.openUserConnection());
});

afterEach(() => jest.restoreAllMocks());

const pressButton = (name) => pressControl('button', name);
const advanceTime = (timeMs) => act(() => jest.advanceTimersByTimeAsync(timeMs));

async function openBoard(url) {
  renderApp(url, services);
  await layOutBoard();
}

async function searchFor(text) {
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
    await searchFor(input);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("a character of the current lesson opens with the lesson's list", async () => {
    await updateSettings(userDatabase, { textbookVolume: { grade: 2, semester: 1 } });
    renderApp('/stroke-order', services);
    const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } };
    fireEvent(await screen.findByTestId('character-grid'), 'layout', layoutEvent);
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', layoutEvent);
    await screen.findByText('Current lesson: 小蝌蚪找妈妈');
    // LegendList ignores presses until each of its rows has reported a layout.
    for (const tile of screen.getAllByRole('button')) fireEvent(tile, 'layout', layoutEvent);
    await advanceTime(500);

    await pressButton('条 tiáo');

    expect(screen).toHaveSearchParams({ character: '条', characters: '两条哪宽那短孩成' });
  });

  test('one typed character opens its demonstration', async () => {
    await searchFor(' “永” ');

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
    await updateSettings(userDatabase, { animSpeed: 2 });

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

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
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

describe('tracing', () => {
  test.each(['/trace', '/trace?character=abc'])('%s is not found', async (url) => {
    renderApp(url, services);

    expect(await screen.findByText('This page does not exist.')).toBeOnTheScreen();
  });

  test('a miss and a match play different haptics', async () => {
    await openBoard('/trace?character=十');

    await drawStrokes(TAP, across);

    expect(services.system.playHaptic.mock.calls).toEqual([['error'], ['success']]);
  });

  test('restart clears the strokes and the misses', async () => {
    await openBoard('/trace?character=十');
    await drawStrokes(across, TAP);

    await pressButton('Restart');

    expect(screen.getByLabelText('Stroke 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('0 misses')).toBeOnTheScreen();
  });

  test('watching again returns to the same stroke', async () => {
    await openBoard('/trace?character=十');
    await drawStrokes(across);

    await pressButton('Watch again');
    expect(screen.getByLabelText('Stroke order of 十')).toBeOnTheScreen();
    await screen.findByLabelText('Tracing canvas for 十', {}, { timeout: 10_000 });

    expect(screen.getByLabelText('Stroke 2 of 2')).toBeOnTheScreen();
  });

  test('a failed save is stated, and a retry stores one attempt', async () => {
    await openBoard('/trace?character=十');
    const connection = await services.databases.openUserConnection();
    const failure = jest.spyOn(connection, 'executeQuery').mockRejectedValue(new Error('ENOSPC'));
    await drawStrokes(across, TAP, down);
    await screen.findByText('Could not save this result.');

    failure.mockRestore();
    await pressButton('Try again');
    await advanceTime(100);

    expect(screen.queryByText('Could not save this result.')).toBeNull();
    expect(await listTraceAttempts(userDatabase, '十')).toMatchObject([
      { strokesTotal: 2, strokesCorrect: 1, misses: 1 },
    ]);
  });

  test('"Again" starts a separate attempt', async () => {
    await openBoard('/trace?character=十');
    await drawStrokes(across, down);

    await pressButton('Again');
    await drawStrokes(across, down);

    expect(await listTraceAttempts(userDatabase, '十')).toHaveLength(2);
  });

  test('"Next character" follows the list', async () => {
    await openBoard('/trace?character=十&characters=一十永');
    await drawStrokes(across, down);

    await pressButton('Next character');

    expect(await screen.findByLabelText('Stroke 1 of 5')).toBeOnTheScreen();
  });

  test('the last character of the list offers a sheet and no next character', async () => {
    await openBoard('/trace?character=十&characters=一十');

    await drawStrokes(across, down);

    expect(screen.getByRole('button', { name: 'Make a sheet' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next character' })).toBeNull();
  });
});
