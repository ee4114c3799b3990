import { screen, waitFor } from 'expo-router/testing-library';

import { insertTraceAttempt } from '@/storage/trace-attempts';
import { useDraftStore } from '@/stores/draft-store';

import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/screens/actions';
import { setUpApp } from '../../../test/screens/set-up-app';

let services, database;

beforeEach(async () => {
  ({ services, database } = await setUpApp());
});

function saveAttempt(character, strokesCorrect, day) {
  return insertTraceAttempt(database, {
    id: `${character}-${day}`,
    character,
    strokesTotal: 5,
    strokesCorrect,
    misses: 5 - strokesCorrect,
    createdAt: new Date(2027, 0, day, 9),
  });
}

async function openLog() {
  renderApp('/practice-log', services);
  await screen.findByText('January 2027');
}

test('the empty state leads to stroke order', async () => {
  await openLog();

  await pressButton('Trace a character');

  expect(screen).toHavePathname('/stroke-order');
});

test('a character lists its attempts, and leads to tracing it again', async () => {
  await saveAttempt('永', 2, 9);
  await saveAttempt('永', 4, 11);
  await openLog();

  await pressButton('永, 4 / 5 strokes right, 2 tries · Today');
  await screen.findByText('Jan 9 · 3 misses');
  await pressButton('Trace again');

  expect(screen).toHavePathname('/trace');
  expect(screen).toHaveSearchParams({ character: '永' });
});

test('the sheet of mistakes holds the missed characters, worst first', async () => {
  await saveAttempt('永', 4, 11);
  await saveAttempt('本', 5, 10);
  await saveAttempt('生', 1, 9);
  await openLog();

  await pressButton('Make a review sheet');
  await waitFor(() => expect(screen).toHavePathname('/editor'));

  expect(useDraftStore.getState().draft.content).toMatchObject({
    text: '生 永',
    readings: ['shēng', 'yǒng'],
  });
});
