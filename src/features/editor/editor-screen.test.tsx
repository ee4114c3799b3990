import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { DEFAULT_LAYOUT } from '@/sheet/layout';
import { useDraftStore } from '@/stores/draft-store';

import { buildHanContent, buildSheet } from '../../../test/build-sheet';
import { advanceTime, getButton, pressButton, pressControl } from '../../../test/screens/actions';
import {
  navigateToEditor,
  openNewSheet,
  openStoredSheet,
  renderHome,
} from '../../../test/screens/editor';
import { failContentReads } from '../../../test/screens/set-up-app';

function buildRepeatedContent(characterCount) {
  const readings = Array(characterCount).fill('yǒng');
  return buildHanContent({ text: '永'.repeat(characterCount), readings });
}

async function saveDraft() {
  await pressButton('Save');
  await screen.findByText('Saved to Library');
}

async function typeTitle(text) {
  await pressButton(/^Edit title/);
  fireEvent.changeText(screen.getByDisplayValue('小蝌蚪找妈妈'), text);
}

async function saveFromLeaveDialog() {
  await pressButton('Back');
  fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1));
}

describe('opening', () => {
  test.each([
    { input: '/editor', expected: 'No sheet is open' },
    { input: '/editor?sheetId=deleted', expected: 'This sheet is gone' },
    { input: '/editor?sheetId=sheet-1', expected: 'This sheet cannot be opened' },
  ])('$input shows "$expected"', async ({ input, expected }) => {
    const { connection } = await renderHome([buildSheet()]);
    await connection.executeQuery("UPDATE sheets SET content = '{'", []);

    act(() => router.navigate(input));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a saved sheet opens instead of the draft of another sheet', async () => {
    await renderHome([buildSheet()]);
    useDraftStore.setState({ draft: buildSheet({ id: 'other', title: '旧草稿' }) });

    await navigateToEditor('/editor?sheetId=sheet-1');

    expect(getButton('Edit title: 小蝌蚪找妈妈')).toBeOnTheScreen();
  });
});

describe('saving and leaving', () => {
  test('a double tap on Save stores one sheet', async () => {
    const { listSavedTitles } = await openNewSheet();

    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
    await screen.findByText('Saved to Library');

    expect(await listSavedTitles()).toEqual(['小蝌蚪找妈妈']);
  });

  test('a failed save stays in the editor, and a retry stores the edit', async () => {
    const { setReadOnly, getSavedSheet } = await openNewSheet();
    await pressControl('radio', 'Rice');
    await setReadOnly(true);
    await saveFromLeaveDialog();
    await screen.findByText(/^Could not save\./);
    await setReadOnly(false);

    await saveDraft();

    expect((await getSavedSheet()).layout.gridType).toBe('rice');
  });

  test.each([
    { name: 'new draft', openSheet: openNewSheet },
    { name: 'saved sheet', openSheet: openStoredSheet },
  ])('an untouched $name leaves without a question', async ({ openSheet }) => {
    await openSheet();

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  test('"Keep editing" keeps the edit', async () => {
    await openStoredSheet();
    await pressControl('radio', 'Rice');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('radio', { name: 'Rice' })).toBeChecked();
  });

  test('a discarded edit is absent when the sheet opens again', async () => {
    await openStoredSheet();
    await pressControl('radio', 'Rice');

    await pressButton('Back');
    await pressButton('Discard changes');
    await navigateToEditor('/editor?sheetId=sheet-1');

    expect(screen.getByRole('radio', { name: 'Field' })).toBeChecked();
  });

  test('an edit saved on leaving is present when the sheet opens again', async () => {
    await openStoredSheet();
    await pressControl('radio', 'Rice');

    await saveFromLeaveDialog();
    await waitFor(() => expect(screen).toHavePathname('/'));
    await navigateToEditor('/editor?sheetId=sheet-1');

    expect(screen.getByRole('radio', { name: 'Rice' })).toBeChecked();
  });
});

describe('title', () => {
  test.each([
    { input: 'a/b: <c> 100% "x" (1)\\', expected: 'a/b: <c> 100% "x" (1)\\' },
    { input: '字'.repeat(200), expected: '字'.repeat(200) },
    { input: '  ', expected: '两条哪' },
  ])('a title of $input.length characters is saved', async ({ input, expected }) => {
    const { listSavedTitles } = await openNewSheet();

    await typeTitle(input);
    await pressButton('Done');
    await saveDraft();

    expect(await listSavedTitles()).toEqual([expected]);
  });

  test.each([201, 350_000])('a title of %i characters is refused', async (length) => {
    await openNewSheet();

    await typeTitle('字'.repeat(length));

    expect(screen.getByText('A title can have at most 200 characters.')).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });
});

describe('preview and controls', () => {
  test('a swipe composes only the page that it reaches', async () => {
    await openNewSheet({ content: buildRepeatedContent(600) });

    fireEvent.scroll(screen.getByRole('img', { name: /^Page/ }), {
      nativeEvent: { contentOffset: { x: 390 * 59 } },
    });

    await screen.findByRole('img', { name: /^Page 60 of 60/ });
    expect(screen.getAllByRole('img', { name: /^Page/ })).toHaveLength(1);
  });

  test('the previous page stays on screen until an edit is drawn', async () => {
    await openNewSheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Rice' }));

    expect(screen.getAllByTestId('guide:field')).not.toHaveLength(0);
    expect(await screen.findAllByTestId('guide:rice')).not.toHaveLength(0);
  });

  test('a page that fails to load is drawn after "Try again"', async () => {
    const { services } = await openNewSheet();
    const failure = await failContentReads(services);
    await pressControl('tab', 'Typeface');
    await pressControl('radio', 'Sans');
    await screen.findByText('Could not load this');
    failure.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByTestId('model:两:hei')).toBeOnTheScreen();
  });

  test('past 60 pages export is disabled until a control makes the sheet fit', async () => {
    await openNewSheet({ content: buildRepeatedContent(600) });

    await pressControl('radio', 'L 20 mm');
    expect(screen.getByText('Too much text — split into several sheets.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Export|Print)/, disabled: true })).toHaveLength(
      3,
    );
    await pressControl('radio', 'M 15 mm');

    expect(getButton('Print')).toBeEnabled();
  });

  test('a notice lists the characters that the typeface lacks', async () => {
    const content = buildHanContent({ text: '學习隨', readings: ['xué', 'xí', 'suí'] });

    await openNewSheet({ content, layout: { ...DEFAULT_LAYOUT, fontFamily: 'hand' } });

    expect(await screen.findByText(/shown in regular script: 學 隨$/)).toBeOnTheScreen();
  });

  test('a pen-control sheet explains its ruling and offers no grid', async () => {
    await openNewSheet({
      content: { kind: 'penControl', patternIds: ['wave'], rowsPerPattern: 1 },
    });

    expect(screen.getByText('Pen-control sheets are locked to blank ruling.')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Rice' })).toBeNull();
  });

  test('"New problems" generates another set of the same preset', async () => {
    const content = { kind: 'numbers', lines: ['1 × 1 ='], preset: 'timesTables' };
    const { getSavedSheet } = await openNewSheet({ content });

    await pressButton('New problems');
    await saveDraft();

    const { lines } = (await getSavedSheet()).content;
    expect(lines).toEqual(Array(30).fill(expect.stringMatching(/^\d × \d =$/)));
  });

  test('a chosen reading changes one occurrence and is saved', async () => {
    const content = buildHanContent({ text: '长长', readings: ['cháng', 'cháng'] });
    const { getSavedSheet } = await openNewSheet({ content });
    await pressControl('tab', 'Layout');
    await pressButton('Check readings');
    await screen.findByLabelText('长「长」');
    await advanceTime(100);

    fireEvent.press(
      within(screen.getByLabelText('长「长」')).getByRole('radio', { name: 'zhǎng' }),
    );
    await pressButton('Done');
    await saveDraft();

    expect((await getSavedSheet()).content.readings).toEqual(['cháng', 'zhǎng']);
  });
});
