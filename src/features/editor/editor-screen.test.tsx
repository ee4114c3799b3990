import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { DEFAULT_LAYOUT } from '@/sheet/layout';
import { useDraftStore } from '@/stores/draft-store';

import { buildHanContent, buildSheet } from '../../../test/build-sheet';
import { failContentReads } from '../../../test/picker-screen';
import {
  fireLayout,
  navigateToEditor,
  openNewSheet,
  openStoredSheet,
  pressControl,
  renderHome,
} from '../../../test/render-editor';

function buildRepeatedContent(characterCount) {
  const readings = Array(characterCount).fill('yǒng');
  return buildHanContent({ text: '永'.repeat(characterCount), readings });
}

async function saveDraft() {
  pressControl('Save');
  await screen.findByText('Saved to Library');
}

function typeTitle(text) {
  pressControl(/^Edit title/);
  fireEvent.changeText(screen.getByDisplayValue('小蝌蚪找妈妈'), text);
}

function saveFromLeaveDialog() {
  pressControl('Back');
  fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1));
}

beforeEach(() => useDraftStore.setState({ draft: null }));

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
    useDraftStore.setState({ draft: buildSheet({ id: 'other', title: '旧草稿' }) });

    await openStoredSheet();

    expect(screen.getByRole('button', { name: 'Edit title: 小蝌蚪找妈妈' })).toBeOnTheScreen();
  });
});

describe('saving and leaving', () => {
  test('a double tap on Save stores one sheet', async () => {
    const { listSavedTitles } = await openNewSheet();

    pressControl('Save');
    await saveDraft();

    expect(await listSavedTitles()).toEqual(['小蝌蚪找妈妈']);
  });

  test('a failed save stays in the editor, and a retry stores the edit', async () => {
    const { setReadOnly, getSavedSheet } = await openNewSheet();
    pressControl('Rice', 'radio');
    await setReadOnly(true);
    saveFromLeaveDialog();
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

    pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  test('"Keep editing" keeps the edit', async () => {
    await openStoredSheet();
    pressControl('Rice', 'radio');

    pressControl('Back');
    pressControl('Keep editing');

    expect(screen.getByRole('radio', { name: 'Rice' })).toBeChecked();
  });

  test('a discarded edit is absent when the sheet opens again', async () => {
    await openStoredSheet();
    pressControl('Rice', 'radio');

    pressControl('Back');
    pressControl('Discard changes');
    await navigateToEditor('/editor?sheetId=sheet-1');

    expect(screen.getByRole('radio', { name: 'Field' })).toBeChecked();
  });

  test('an edit saved on leaving is present when the sheet opens again', async () => {
    await openStoredSheet();
    pressControl('Rice', 'radio');

    saveFromLeaveDialog();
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

    typeTitle(input);
    pressControl('Done');
    await saveDraft();

    expect(await listSavedTitles()).toEqual([expected]);
  });

  test.each([201, 350_000])('a title of %i characters is refused', async (length) => {
    await openNewSheet();

    typeTitle('字'.repeat(length));

    expect(screen.getByText('A title can have at most 200 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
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

    pressControl('Rice', 'radio');

    expect(screen.getAllByTestId('guide:field')).not.toHaveLength(0);
    expect(await screen.findAllByTestId('guide:rice')).not.toHaveLength(0);
  });

  test('a page that fails to load is drawn after "Try again"', async () => {
    const { services } = await openNewSheet();
    const failure = await failContentReads(services);
    pressControl('Typeface', 'tab');
    pressControl('Sans', 'radio');
    await screen.findByText('Could not load this');
    failure.mockRestore();

    pressControl('Try again');

    expect(await screen.findByTestId('model:两:hei')).toBeOnTheScreen();
  });

  test('past 60 pages export is disabled until a control makes the sheet fit', async () => {
    await openNewSheet({ content: buildRepeatedContent(600) });

    pressControl('L 20 mm', 'radio');
    expect(screen.getByText('Too much text — split into several sheets.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Export|Print)/, disabled: true })).toHaveLength(
      3,
    );
    pressControl('M 15 mm', 'radio');

    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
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

    pressControl('New problems');
    await saveDraft();

    const { lines } = (await getSavedSheet()).content;
    expect(lines).toEqual(Array(24).fill(expect.stringMatching(/^\d × \d =$/)));
  });

  test('a chosen reading changes one occurrence and is saved', async () => {
    const content = buildHanContent({ text: '长长', readings: ['cháng', 'cháng'] });
    const { getSavedSheet } = await openNewSheet({ content });
    pressControl('Layout', 'tab');
    fireEvent.press(await screen.findByRole('button', { name: 'Check readings' }));
    fireLayout(screen.UNSAFE_getAllByType(ScrollView).at(-1));
    const rows = await screen.findAllByLabelText(/「长」/);
    for (const row of rows) fireLayout(row, 390, 57);
    await act(() => jest.advanceTimersByTimeAsync(100));

    fireEvent.press(
      within(screen.getByLabelText('长「长」')).getByRole('radio', { name: 'zhǎng' }),
    );
    pressControl('Done');
    await saveDraft();

    expect((await getSavedSheet()).content.readings).toEqual(['cháng', 'zhǎng']);
  });
});
