import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getSettings } from '@/storage/settings';

import { useDraftStore } from '@/stores/draft-store';
import { renderApp } from '../../../test/render-app';
import { findButton, getButton, pressButton, pressControl } from '../../../test/screens/actions';
import { submitPicker } from '../../../test/screens/picker';
import { setUpApp } from '../../../test/screens/set-up-app';

const LESSON_URL = '/textbook/2024-g2-s1-u1-reading-1';
const UNIT_URL = '/textbook/unit?grade=1&semester=1&unit=1';
const UNIT_TITLES = ['金木水火土', '口耳目手足', '日月山川', '语文园地一'];
const EXPORT_TIMEOUT_MS = 20_000;

async function renderRoute(url) {
  const app = await setUpApp();
  renderApp(url, app.services);
  return app;
}

async function addText(text) {
  await pressButton('Add characters');
  fireEvent.changeText(screen.getByLabelText('Characters to add'), text);
  await pressButton('Add to lesson');
}

async function runExport(name) {
  await pressButton(name);
  await screen.findByRole('button', { name, busy: true });
  await screen.findByRole('button', { name, busy: false }, { timeout: EXPORT_TIMEOUT_MS });
}

test.each([
  '/textbook/no-such-lesson',
  '/textbook/unit',
  '/textbook/unit?grade=9&semester=1&unit=1',
  '/textbook/unit?grade=2&semester=1&unit=x',
])('%s shows the not-found screen', async (url) => {
  await renderRoute(url);

  expect(await screen.findByText('This page does not exist.')).toBeOnTheScreen();
});

describe('the volume picker', () => {
  test('stores the chosen volume', async () => {
    const { database } = await renderRoute('/textbook');

    await pressControl('radio', 'Grade 3');
    await pressControl('radio', 'Semester 2');

    await waitFor(async () =>
      expect((await getSettings(database)).textbookVolume).toEqual({ grade: 3, semester: 2 }),
    );
  });

  test('labels the earlier edition, even when the choice cannot be stored', async () => {
    const { setReadOnly } = await renderRoute('/textbook');
    await screen.findByText('2024 edition');
    await setReadOnly(true);

    await pressControl('radio', 'Grade 4');
    await pressControl('radio', 'Semester 2');

    expect(await screen.findByText('Earlier edition (2019)')).toBeOnTheScreen();
  });
});

describe('the lesson page', () => {
  test('passes the ticked characters to the editor in book order', async () => {
    await renderRoute(LESSON_URL);
    await pressButton('Select none: To write');
    await pressControl('checkbox', '蝌 kē');
    await pressControl('checkbox', '哪 nǎ');

    const { content } = await submitPicker();

    expect(content).toMatchObject({
      text: '哪 蝌',
      readings: ['nǎ', 'kē'],
    });
  });

  test('"Select all" ticks a whole section', async () => {
    await renderRoute(LESSON_URL);

    await pressButton('Select all: To recognise');

    expect(screen.getByText('24 characters')).toBeOnTheScreen();
  });

  test('a lesson with no write characters explains why Next is disabled', async () => {
    await renderRoute('/textbook/2024-g1-s1-u1-literacy-1');

    expect(await screen.findByText(/^This lesson has no characters to write/)).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('a lesson with no characters accepts added ones', async () => {
    await renderRoute('/textbook/2024-g1-s1-u2-pinyin-1');

    await addText('鹅');

    expect(await screen.findByRole('checkbox', { name: '鹅 é' })).toBeChecked();
  });

  test('a pinyin lesson opens a sheet of its finals', async () => {
    await renderRoute('/textbook/2024-g1-s1-u2-pinyin-1');

    await pressButton('Write this lesson’s pinyin');

    expect(useDraftStore.getState().draft.content.syllables).toEqual(['a', 'o', 'e']);
  });

  test('an addition names the added, existing and removed characters', async () => {
    await renderRoute(LESSON_URL);

    await addText('春两a');

    expect(await screen.findByText(/^Added/)).toHaveTextContent(
      'Added: 春 Already in this lesson, and ticked: 两 Left out, not printable as Chinese characters: a',
    );
  });

  test('an added character is still there after leaving the lesson', async () => {
    await renderRoute(LESSON_URL);
    await addText('永');
    await screen.findByRole('checkbox', { name: '永 yǒng' });

    await pressButton('Back');
    act(() => router.navigate(LESSON_URL));

    expect(await screen.findByRole('checkbox', { name: '永 yǒng' })).toBeChecked();
  });

  test('text without a Han character is explained and stays in the field', async () => {
    await renderRoute(LESSON_URL);

    await addText('chun');

    expect(await screen.findByText(/^There are no Chinese characters/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('chun')).toBeOnTheScreen();
  });

  test.each([
    ['longPress', undefined],
    ['accessibilityAction', { nativeEvent: { actionName: 'showStrokeOrder' } }],
  ])('%s on a character opens its stroke order', async (eventName, event) => {
    await renderRoute(LESSON_URL);

    fireEvent(await screen.findByRole('checkbox', { name: '条 tiáo' }), eventName, event);

    expect(screen).toHavePathname('/stroke-order');
    expect(screen).toHaveSearchParams({ character: '条', characters: '两条哪宽那短孩成' });
  });
});

describe('the whole unit', () => {
  test('names the lessons that it leaves out', async () => {
    await renderRoute(UNIT_URL);

    expect(
      await screen.findByText('Left out, with no characters to write: 天地人'),
    ).toBeOnTheScreen();
  });

  test('printing and then exporting saves each lesson once', async () => {
    const { services, listSavedTitles } = await renderRoute(UNIT_URL);

    await runExport('Print');
    await runExport('Export PDF');

    expect(services.printer.printPdf).toHaveBeenCalledTimes(1);
    expect(services.files.shareExport).toHaveBeenCalledTimes(1);
    expect(await listSavedTitles()).toEqual(UNIT_TITLES);
  });

  test('a second visit saves no second set of sheets', async () => {
    const { listSavedTitles } = await renderRoute(UNIT_URL);
    await runExport('Print');
    await pressButton('Back');
    act(() => router.navigate(UNIT_URL));

    await runExport('Print');

    expect(await listSavedTitles()).toEqual(UNIT_TITLES);
  });

  test('a retry after a failed file write saves each lesson once', async () => {
    const { services, listSavedTitles } = await renderRoute(UNIT_URL);
    services.files.writeExport.mockRejectedValueOnce(new Error('ENOSPC'));
    await runExport('Export PDF');
    expect(screen.getByText('Could not save file.')).toBeOnTheScreen();

    await runExport('Export PDF');

    expect(services.files.shareExport).toHaveBeenCalledTimes(1);
    expect(await listSavedTitles()).toEqual(UNIT_TITLES);
  });

  test('a failed save is reported and prints nothing', async () => {
    const { services, setReadOnly } = await renderRoute(UNIT_URL);
    await findButton('Print');
    await setReadOnly(true);

    await runExport('Print');

    expect(screen.getByText('Could not save file.')).toBeOnTheScreen();
    expect(services.printer.printPdf).not.toHaveBeenCalled();
  });

  test('a combined dictation is saved as one sheet', async () => {
    const { listSavedTitles } = await renderRoute(UNIT_URL);
    await pressControl('radio', 'Dictation');
    await pressControl('switch', 'Combine into one sheet');

    await runExport('Print');

    expect(await listSavedTitles()).toEqual(['Grade 1, Semester 1 Unit 1 (Dictation)']);
  });

  test('a dictation is saved beside the writing practice', async () => {
    const { listSavedTitles } = await renderRoute('/textbook/unit?grade=1&semester=1&unit=2');
    await runExport('Print');
    await pressControl('radio', 'Dictation');

    await runExport('Print');

    expect(await listSavedTitles()).toEqual(['语文园地二 (Dictation)', '语文园地二']);
  });
});
