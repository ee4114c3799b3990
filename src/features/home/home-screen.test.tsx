import { range } from 'es-toolkit';
import { screen } from 'expo-router/testing-library';

import { upsertCheckIn } from '@/storage/check-ins';
import { updateSettings } from '@/storage/settings';
import { saveSheets } from '@/storage/sheets/save-sheet';
import { useDraftStore } from '@/stores/draft-store';

import { buildSheet } from '../../../test/build-sheet';
import { renderApp } from '../../../test/render-app';
import { findButton, pressButton } from '../../../test/screens/actions';
import { setUpApp } from '../../../test/screens/set-up-app';

async function renderHome(arrange = async (_database) => undefined) {
  const { services, database } = await setUpApp();
  await arrange(database);
  renderApp('/', services);
}

function saveFreeTextSheets(database, count) {
  const drafts = range(count).map((index) =>
    buildSheet({ id: `sheet-${index}`, title: `Sheet ${index}`, sourceType: 'freeText' }),
  );
  return saveSheets(database, drafts, new Date(2027, 0, 10));
}

test('a fresh install invites the user to choose a textbook', async () => {
  await renderHome();

  await pressButton('Choose a textbook');

  expect(screen).toHavePathname('/textbook');
});

test('the card opens the first lesson of a chosen volume with the default layout', async () => {
  await renderHome((database) =>
    updateSettings(database, { textbookVolume: { grade: 2, semester: 1 }, gridType: 'rice' }),
  );

  await pressButton('Make this lesson’s sheet');

  expect(useDraftStore.getState().draft).toMatchObject({
    title: '小蝌蚪找妈妈',
    sourceRef: '2024-g2-s1-u1-reading-1',
    content: { text: '两 条 哪 宽 那 短 孩 成' },
    layout: { gridType: 'rice' },
  });
});

test('the lesson after the last one made opens its lesson page', async () => {
  await renderHome((database) =>
    updateSettings(database, { lastLessonId: '2024-g2-s1-u1-reading-1' }),
  );

  await pressButton('Lesson 2, 我是什么, 升连起海洋许作法');

  expect(screen).toHavePathname('/textbook/2024-g2-s1-u1-reading-2');
});

test('a finished volume leads to the first lesson of the next one', async () => {
  await renderHome((database) =>
    updateSettings(database, { lastLessonId: '2024-g1-s2-u8-garden' }),
  );

  await pressButton('Start Grade 2, Semester 1');

  expect(await findButton(/^Lesson 1, 小蝌蚪找妈妈/)).toBeOnTheScreen();
});

test('the end of the last volume leads to the lesson list', async () => {
  await renderHome((database) =>
    updateSettings(database, { lastLessonId: '2019-g6-s2-u5-reading-16' }),
  );

  await pressButton('Choose a lesson');

  expect(screen).toHavePathname('/textbook');
});

test.each([
  { input: [], expected: 'Not checked in' },
  { input: ['2027-01-09', '2027-01-10'], expected: 'Not checked in · 2-day streak' },
  { input: ['2027-01-11'], expected: 'Checked in · 1-day streak' },
])('check-ins on $input show "$expected", which opens the log', async ({ input, expected }) => {
  await renderHome((database) =>
    Promise.all(input.map((date) => upsertCheckIn(database, { date, note: '', sheetId: null }))),
  );

  await pressButton(expected);

  expect(screen).toHavePathname('/practice-log');
});

test.each([
  { input: 'Pen control', expected: '/pen-control' },
  { input: 'Stroke order', expected: '/stroke-order' },
  { input: 'Classics', expected: '/classics' },
  { input: 'Pinyin, English, Numbers', expected: '/alphanumeric' },
  { input: 'Free text', expected: '/free-text' },
  { input: 'Photo', expected: '/photo-scan' },
])('the $input tile opens $expected', async ({ input, expected }) => {
  await renderHome();

  await pressButton(input);

  await findButton('Back');
  expect(screen).toHavePathname(expected);
});

test('an empty library explains where recent sheets come from', async () => {
  await renderHome();

  expect(await screen.findByText('Sheets that you save or print appear here.')).toBeOnTheScreen();
});

test('recent sheets are limited to five', async () => {
  await renderHome((database) => saveFreeTextSheets(database, 6));

  const buttons = await screen.findAllByRole('button', { name: /^Sheet \d$/ });

  expect(buttons).toHaveLength(5);
});

test('a recent sheet opens in the editor', async () => {
  await renderHome((database) => saveFreeTextSheets(database, 2));

  await pressButton('Sheet 1');

  expect(screen).toHavePathnameWithParams('/editor?sheetId=sheet-1');
});
