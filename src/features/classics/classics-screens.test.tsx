import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fake-services';
import { renderApp } from '../../../test/render-app';
import { findButton, getButton, pressButton, pressControl } from '../../../test/screens/actions';
import { submitPicker } from '../../../test/screens/picker';
import { failContentReads } from '../../../test/screens/set-up-app';

const PIECE_URL = '/classics/piece/tang-jing-ye-si';

async function searchPieces(url, searchText) {
  renderApp(url, await createFakeServices());
  fireEvent.changeText(await screen.findByRole('searchbox'), searchText);
}

test.each(['静夜', '李白', '疑是地上霜'])('a search for %s finds 静夜思', async (searchText) => {
  await searchPieces('/classics', searchText);

  expect(await findButton('静夜思, 唐·李白')).toBeOnTheScreen();
});

test.each(['/classics', '/classics/song'])('%s refuses a search of 1 MB', async (url) => {
  await searchPieces(url, '字'.repeat(350_000));

  expect(screen.getByText(/^That is too long to search for/)).toBeOnTheScreen();
});

test('a search in one collection also finds the pieces of another', async () => {
  await searchPieces('/classics/song', '静夜思');

  expect(await findButton('静夜思, 唐·李白')).toBeOnTheScreen();
});

test('a search without results leads to Free text', async () => {
  await searchPieces('/classics', '再别康桥');

  await pressButton('Type it in Free text');

  expect(screen).toHavePathname('/free-text');
});

test('a piece starts as a passage of every line', async () => {
  renderApp(PIECE_URL, await createFakeServices());

  expect(await submitPicker()).toMatchObject({
    title: '静夜思',
    sourceType: 'classic',
    sourceRef: 'tang-jing-ye-si',
    content: { text: '床前明月光，\n疑是地上霜。\n举头望明月，\n低头思故乡。' },
    layout: { exercise: 'passage', repeats: 3 },
  });
});

test('"Character by character" makes a drill', async () => {
  renderApp(PIECE_URL, await createFakeServices());
  await pressControl('radio', 'Character by character');

  const { layout } = await submitPicker();

  expect(layout).toMatchObject({ exercise: 'drill', repeats: 12 });
});

test('Next is disabled without a line', async () => {
  renderApp(PIECE_URL, await createFakeServices());

  await pressButton('Select none');

  expect(screen.getByText('Pick a line')).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

test.each(['/classics/ming', '/classics/piece/unknown'])('%s is not found', async (url) => {
  renderApp(url, await createFakeServices());

  expect(await screen.findByText('This page does not exist.')).toBeOnTheScreen();
});

test('a failed read of a collection can be retried', async () => {
  const services = await createFakeServices();
  renderApp('/classics', services);
  await screen.findByText('45 poems');
  const failure = await failContentReads(services);
  await pressButton('Tang poems, 45 poems');
  await screen.findByText('Could not load this');
  failure.mockRestore();

  await pressButton('Try again');

  expect(await findButton('咏鹅, 唐·骆宾王')).toBeOnTheScreen();
});
