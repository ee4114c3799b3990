import { screen } from 'expo-router/testing-library';

import { getStrokeData } from '@/content/stroke-data';
import { listTraceAttempts } from '@/storage/trace-attempts';

import { openContentDatabase } from '../../../scripts/content/open-content-database';
import { renderApp } from '../../../test/render-app';
import { advanceTime, pressButton } from '../../../test/screens/actions';
import { setUpApp } from '../../../test/screens/set-up-app';
import { drawStrokes, fireBoardLayout } from '../../../test/screens/stroke-board';

// The mock ends every animation at once; the library itself follows the fake timers.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const TAP = [[500, 500]];

let services;
let database;
/** The medians of 十. */
let horizontalMedian;
let verticalMedian;

beforeAll(async () => {
  [horizontalMedian, verticalMedian] = (
    await getStrokeData(await openContentDatabase(), '十')
  ).medians;
});

beforeEach(async () => {
  ({ services, database } = await setUpApp());
});

afterEach(() => jest.restoreAllMocks());

async function openBoard(url) {
  renderApp(url, services);
  await fireBoardLayout();
}

describe('tracing', () => {
  test.each(['/trace', '/trace?character=abc'])('%s is not found', async (url) => {
    renderApp(url, services);

    expect(await screen.findByText('This page does not exist.')).toBeOnTheScreen();
  });

  test('a miss and a match play different haptics', async () => {
    await openBoard('/trace?character=十');

    await drawStrokes(TAP, horizontalMedian);

    expect(services.system.playHaptic.mock.calls).toEqual([['error'], ['success']]);
  });

  test('restart clears the strokes and the misses', async () => {
    await openBoard('/trace?character=十');
    await drawStrokes(horizontalMedian, TAP);

    await pressButton('Restart');

    expect(screen.getByLabelText('Stroke 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('0 misses')).toBeOnTheScreen();
  });

  test('watching again returns to the same stroke', async () => {
    await openBoard('/trace?character=十');
    await drawStrokes(horizontalMedian);

    await pressButton('Show me');
    expect(screen.getByLabelText('Stroke order of 十')).toBeOnTheScreen();
    await screen.findByLabelText('Tracing canvas for 十', {}, { timeout: 10_000 });

    expect(screen.getByLabelText('Stroke 2 of 2')).toBeOnTheScreen();
  });

  test('a failed save is stated, and a retry stores one attempt', async () => {
    await openBoard('/trace?character=十');
    const connection = await services.databases.openUserConnection();
    const failure = jest.spyOn(connection, 'executeQuery').mockRejectedValue(new Error('ENOSPC'));
    await drawStrokes(horizontalMedian, TAP, verticalMedian);
    await screen.findByText('Could not save this result.');

    failure.mockRestore();
    await pressButton('Try again');
    await advanceTime(100);

    expect(screen.queryByText('Could not save this result.')).toBeNull();
    expect(await listTraceAttempts(database, '十')).toMatchObject([
      { strokesTotal: 2, strokesCorrect: 1, misses: 1 },
    ]);
  });

  test('"Again" starts a separate attempt', async () => {
    await openBoard('/trace?character=十');
    await drawStrokes(horizontalMedian, verticalMedian);

    await pressButton('Again');
    await drawStrokes(horizontalMedian, verticalMedian);

    expect(await listTraceAttempts(database, '十')).toHaveLength(2);
  });

  test('"Next character" follows the list', async () => {
    await openBoard('/trace?character=十&characters=一十永');
    await drawStrokes(horizontalMedian, verticalMedian);

    await pressButton('Next character');

    expect(await screen.findByLabelText('Stroke 1 of 5')).toBeOnTheScreen();
  });

  test('the last character of the list offers a sheet and no next character', async () => {
    await openBoard('/trace?character=十&characters=一十');

    await drawStrokes(horizontalMedian, verticalMedian);

    expect(screen.getByRole('button', { name: 'Make a sheet' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next character' })).toBeNull();
  });

  test('the title shows the position in the list', async () => {
    await openBoard('/trace?character=十&characters=一十永');

    expect(screen.getByRole('heading', { name: 'Trace 2 of 3' })).toBeOnTheScreen();
  });

  test('the last result of the list leads to the practice log', async () => {
    await openBoard('/trace?character=十&characters=一十');
    await drawStrokes(horizontalMedian, verticalMedian);

    await pressButton('See all results');

    expect(await screen.findByRole('tab', { name: 'Practice log' })).toBeSelected();
  });
});
