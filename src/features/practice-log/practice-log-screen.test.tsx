import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { listCheckIns, upsertCheckIn } from '@/storage/check-ins';
import { deleteSheet } from '@/storage/sheets/delete-sheet';

import { buildSheet } from '../../../test/build-sheet';
import { renderApp } from '../../../test/render-app';
import { saveSheet } from '../../../test/save-sheet';
import {
  advanceTime,
  findButton,
  getButton,
  pressButton,
  pressControl,
} from '../../../test/screens/actions';
import { setUpApp } from '../../../test/screens/set-up-app';

let services, database, setReadOnly;

beforeEach(async () => {
  ({ services, database, setReadOnly } = await setUpApp());
  await saveSheet(database, buildSheet({ id: 'old', title: 'Old' }), new Date(2027, 0, 10, 9));
});

function saveTodaysSheet() {
  return saveSheet(database, buildSheet({ id: 'new', title: 'New' }), new Date(2027, 0, 11, 9));
}

function saveCheckIn(date, note = '', sheetId = null) {
  return upsertCheckIn(database, { date, note, sheetId });
}

async function openLog() {
  renderApp('/practice-log', services);
  await screen.findByText('January 2027');
}

async function openDialog(buttonName = 'Check in today') {
  await openLog();
  await pressButton(buttonName);
}

function typeNote(note) {
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
}

async function submitDialog(buttonName = 'Check in') {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByLabelText('Note (optional)')).not.toBeOnTheScreen());
  return listCheckIns(database, '2027-01');
}

function setClock(now) {
  services.clock.getNow.mockReturnValue(now);
  return advanceTime(60_000);
}

describe('check-in', () => {
  test('a check-in extends the streak, with a haptic', async () => {
    await saveCheckIn('2027-01-10');
    await openDialog();

    await submitDialog();

    expect(await screen.findByLabelText('2-day streak')).toBeOnTheScreen();
    expect(services.system.playHaptic.mock.calls).toEqual([['success']]);
  });

  test("today's latest sheet is linked by default", async () => {
    await saveTodaysSheet();
    await openDialog();
    await screen.findByText('New');

    expect(await submitDialog()).toMatchObject([{ date: '2027-01-11', sheetId: 'new' }]);
  });

  test('an older sheet is not linked by default', async () => {
    await openDialog();
    await advanceTime(100);

    expect(await submitDialog()).toMatchObject([{ sheetId: null }]);
  });

  test.each([
    { option: 'Old, Yesterday', expected: 'old' },
    { option: 'No linked sheet', expected: null },
  ])('choosing "$option" sets the link and keeps the note', async ({ option, expected }) => {
    await saveTodaysSheet();
    await openDialog();
    typeNote('Neat');

    await pressButton('Linked sheet: New');
    await pressControl('radio', option);

    expect(await submitDialog()).toMatchObject([{ note: 'Neat', sheetId: expected }]);
  });

  test('a sheet that is deleted while the dialog is open is not linked', async () => {
    await saveTodaysSheet();
    await openDialog();
    await screen.findByText('New');

    await deleteSheet(database, 'new');

    expect(await submitDialog()).toMatchObject([{ sheetId: null }]);
  });

  test('a note of 200 code points is saved whole', async () => {
    await openDialog();

    typeNote('𬨎'.repeat(200));

    expect(await submitDialog()).toMatchObject([{ note: '𬨎'.repeat(200) }]);
  });

  test.each([201, 350_000])('a note of %i characters is kept, but not saved', async (length) => {
    await openDialog();

    typeNote('字'.repeat(length));

    expect(screen.getByText(`${length} / 200`)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Keep the note to 200 characters.');
    expect(getButton('Check in')).toBeDisabled();
  });

  test('a failed write says so, and a retry saves the note', async () => {
    await openDialog();
    typeNote('Neat');
    await setReadOnly(true);

    await pressButton('Check in');
    await screen.findByText(/^Could not save\./);
    await setReadOnly(false);

    expect(await submitDialog()).toMatchObject([{ note: 'Neat' }]);
  });

  test('closing the dialog with a typed note asks first', async () => {
    await openDialog();
    typeNote('Neat');

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Neat');
    expect(await submitDialog('Discard note')).toEqual([]);
  });
});

describe('midnight', () => {
  test('the open log moves to the new day and month', async () => {
    services.clock.getNow.mockReturnValue(new Date(2027, 0, 31, 23, 59));
    await saveCheckIn('2027-01-31');
    await openLog();

    await setClock(new Date(2027, 1, 1, 0, 0));

    expect(await findButton('Check in today')).toBeOnTheScreen();
    expect(screen.getByText('February 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
  });

  test('a new check-in takes the day on which it is saved', async () => {
    await openDialog();
    typeNote('Late');

    await setClock(new Date(2027, 0, 12, 0, 1));

    expect(await submitDialog()).toMatchObject([{ date: '2027-01-12', note: 'Late' }]);
  });

  test('an edit stays on the day of its check-in', async () => {
    await saveCheckIn('2027-01-11', 'First');
    await openDialog('Edit check-in');
    typeNote('Second');

    await setClock(new Date(2027, 0, 12, 0, 1));

    expect(await submitDialog('Save')).toMatchObject([{ date: '2027-01-11', note: 'Second' }]);
  });

  test('a clock that returns to a checked-in day does not replace its note', async () => {
    await saveCheckIn('2027-01-10', 'Kept');
    await openDialog();

    await setClock(new Date(2027, 0, 10, 23));

    expect(await submitDialog()).toMatchObject([{ note: 'Kept' }, { date: '2027-01-11' }]);
  });
});

describe('calendar', () => {
  test('a day of an earlier month shows its note and opens its sheet', async () => {
    await saveCheckIn('2026-12-24', 'Neat', 'old');
    await openLog();

    await pressButton('Previous month');
    await pressButton('Thursday, December 24, checked in');
    await screen.findByText('Neat');
    await pressButton('Open Old');

    expect(screen).toHavePathnameWithParams('/editor?sheetId=old');
  });
});
