import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { getSettings } from '@/storage/settings';
import { listSheetSummaries } from '@/storage/sheets/list-sheet-summaries';
import { useAddedCharactersStore } from '@/stores/added-characters-store';
import { useAlphanumericStore } from '@/stores/alphanumeric-store';
import { useDraftStore } from '@/stores/draft-store';
import { useFreeTextStore } from '@/stores/free-text-store';
import { useSettingsStore } from '@/stores/settings-store';
import { showToast } from '@/ui/toast-store';

import { buildSheet } from '../../../test/build-sheet';
import { renderApp } from '../../../test/render-app';
import { saveSheet } from '../../../test/save-sheet';
import { findButton, pressButton, pressControl } from '../../../test/screens/actions';
import { setUpApp } from '../../../test/screens/set-up-app';

let services, database, setReadOnly;

beforeEach(async () => {
  ({ services, database, setReadOnly } = await setUpApp());
  await saveSheet(database, buildSheet(), new Date(2027, 0, 10));
});

async function openSettings() {
  renderApp('/settings', services);
  await findButton('Clear all data');
}

async function confirmClearing() {
  await pressButton('Clear all data');
  await pressButton('Delete everything');
}

describe('preferences', () => {
  test.each([
    { option: 'Rice', expected: { gridType: 'rice' } },
    { option: 'Song', expected: { fontFamily: 'song' } },
    { option: 'Letter', expected: { paper: 'Letter' } },
    { option: '2×', expected: { animSpeed: 2 } },
  ])('choosing $option is stored', async ({ option, expected }) => {
    await openSettings();

    await pressControl('radio', option);
    await screen.findByRole('radio', { name: option, checked: true });

    expect(await getSettings(database)).toMatchObject(expected);
  });

  test('a failed write is reported and keeps the stored option selected', async () => {
    await openSettings();
    await setReadOnly(true);

    await pressControl('radio', 'Letter');
    await screen.findByText(/^Could not save/);

    expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
  });

  test('the system language returns after an override', async () => {
    await openSettings();
    await pressControl('radio', '简体中文');

    await pressControl('radio', '跟随系统');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('Clear all data', () => {
  test('cancelling deletes nothing', async () => {
    await openSettings();
    await pressButton('Clear all data');

    await pressButton('Cancel');

    expect(await listSheetSummaries(database)).toHaveLength(1);
  });

  test('confirming deletes the sheets and the temporary files', async () => {
    await openSettings();
    services.files.deleteTemporaryFiles.mockClear();

    await confirmClearing();
    await screen.findByText('All data cleared');

    expect(await listSheetSummaries(database)).toEqual([]);
    expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('confirming empties the stores', async () => {
    useDraftStore.setState({ draft: buildSheet() });
    useAddedCharactersStore.setState({ lesson: [{ text: '明', pinyin: 'míng' }] });
    useFreeTextStore.setState({ text: '王小明' });
    useAlphanumericStore.setState({ english: { typedText: 'Ming', preset: null } });
    await openSettings();

    await confirmClearing();
    await screen.findByText('All data cleared');

    expect(useDraftStore.getState().draft).toBeNull();
    expect(useAddedCharactersStore.getState()).toEqual({});
    expect(useFreeTextStore.getState().text).toBe('');
    expect(useAlphanumericStore.getState().english.typedText).toBe('');
    expect(useSettingsStore.getState().lastLessonId).toBeNull();
  });

  test('confirming withdraws a pending undo', async () => {
    await openSettings();
    const action = { label: 'Undo', onPress: jest.fn() };
    act(() => showToast({ variant: 'success', message: 'Deleted', action, timeoutMs: 60_000 }));

    await confirmClearing();
    await screen.findByText('All data cleared');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a failed write says that nothing was deleted, and keeps typed text', async () => {
    useFreeTextStore.setState({ text: '王小明' });
    await openSettings();
    await setReadOnly(true);

    await confirmClearing();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Nothing was deleted/);
    expect(await listSheetSummaries(database)).toHaveLength(1);
    expect(useFreeTextStore.getState().text).toBe('王小明');
  });

  test('a failed write can be retried', async () => {
    await openSettings();
    await setReadOnly(true);
    await confirmClearing();
    await screen.findByRole('alert');
    await setReadOnly(false);

    await pressButton('Try again');
    await screen.findByText('All data cleared');

    expect(await listSheetSummaries(database)).toEqual([]);
  });

  test('a failed file deletion says what remains, and can be retried', async () => {
    await openSettings();
    services.files.deleteTemporaryFiles.mockRejectedValueOnce(new Error('EACCES'));
    await confirmClearing();
    await screen.findByText(/^Your sheets and records are deleted, but/);

    await pressButton('Try again');

    expect(await screen.findByText('All data cleared')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('each of the 12 volumes has its edition', async () => {
    await openSettings();

    await pressButton('About');

    await waitFor(() => expect(screen.getAllByText('2024 ed.')).toHaveLength(9));
    expect(screen.getAllByText('2019 ed.')).toHaveLength(3);
  });

  test('the stroke data licence states the modifications', async () => {
    renderApp('/about/licences/0', services);

    expect(await screen.findByText(/^Modified in January 2027/)).toBeOnTheScreen();
  });

  test('the notice of modification follows the language', async () => {
    await openSettings();
    await pressControl('radio', '简体中文');

    act(() => router.navigate('/about/licences/0'));

    expect(await screen.findByText(/^2027 年 1 月作了如下修改/)).toBeOnTheScreen();
  });

  test('an unknown licence is not found', async () => {
    renderApp('/about/licences/none', services);

    expect(await screen.findByText('This page does not exist.')).toBeOnTheScreen();
  });
});
