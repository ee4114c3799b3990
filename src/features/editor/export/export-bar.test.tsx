import { printAsync } from 'expo-print';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { PixelRatio, StyleSheet } from 'react-native';

import { printer } from '@/device/printer';
import { DEFAULT_LAYOUT } from '@/sheet/layout';

import { buildHanContent } from '../../../../test/build-sheet';
import { readPdf } from '../../../../test/read-pdf';
import { fireLayout, getButton, pressButton, pressControl } from '../../../../test/screens/actions';
import {
  openNewSheet,
  openStoredSheet,
  waitUntilExportable,
} from '../../../../test/screens/editor';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const TWO_PAGE_CONTENT = buildHanContent({
  text: '永'.repeat(11),
  readings: Array(11).fill('yǒng'),
});

async function runExport(buttonName) {
  await pressButton(buttonName);
  await waitUntilExportable();
}

function readWrittenPdf({ files }) {
  // The PDF parser yields through timers, which are fake; `waitFor` advances them.
  return waitFor(() => readPdf(files.writeExport.mock.lastCall[2]));
}

function findOffscreenPage() {
  return screen.findByTestId('offscreen-page', { includeHiddenElements: true });
}

test('two quick taps on Export PDF share one file', async () => {
  const { services } = await openNewSheet();

  fireEvent.press(getButton('Export PDF'));
  fireEvent.press(getButton('Export PDF'));
  await waitUntilExportable();

  expect(services.files.shareExport).toHaveBeenCalledTimes(1);
});

test('two quick taps on Print make one job', async () => {
  const { services } = await openNewSheet();

  fireEvent.press(getButton('Print'));
  fireEvent.press(getButton('Print'));
  await waitUntilExportable();

  expect(services.printer.printPdf).toHaveBeenCalledTimes(1);
});

test('a print that iOS rejects as cancelled shows no error', async () => {
  const { services } = await openNewSheet();
  services.printer.printPdf.mockImplementation(printer.printPdf);
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await runExport('Print');

  expect(printAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/^Could not/)).toBeNull();
});

test('printing saves a new sheet', async () => {
  const { listSavedTitles } = await openNewSheet();

  await runExport('Print');

  expect(await listSavedTitles()).toEqual(['小蝌蚪找妈妈']);
});

test('printing does not write an unchanged saved sheet', async () => {
  const { getSavedSheet } = await openStoredSheet();

  await runExport('Print');

  expect((await getSavedSheet()).updatedAt).toEqual(new Date(2027, 0, 1));
});

test('printing proceeds when the save fails', async () => {
  const { services, setReadOnly } = await openNewSheet();
  await setReadOnly(true);

  await runExport('Print');

  expect(services.printer.printPdf).toHaveBeenCalledTimes(1);
  expect(screen.getByText('The sheet could not be saved to the Library.')).toBeOnTheScreen();
});

test('after "Could not save file." a retry exports the edited draft', async () => {
  const { services } = await openNewSheet();
  services.files.writeExport.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('tab', 'Page');
  await pressControl('radio', 'Letter');
  await runExport('Export PDF');
  expect(screen.getByText('Could not save file.')).toBeOnTheScreen();

  await runExport('Export PDF');

  const { pages } = await readWrittenPdf(services);
  expect(pages).toMatchObject([{ widthPt: 612, heightPt: 792 }]);
  expect(services.files.shareExport).toHaveBeenCalledTimes(1);
});

test('a title with reserved characters is kept in the PDF and made safe in its name', async () => {
  const { services } = await openNewSheet({ title: 'a/b: <c> 100% "x" (1)\\' });

  await runExport('Export PDF');

  const [fileName] = services.files.writeExport.mock.lastCall;
  expect(fileName).toBe('a b c 100 x (1).pdf');
  expect((await readWrittenPdf(services)).title).toBe('a/b: <c> 100% "x" (1)\\');
});

test.each([
  { input: 'A4', expected: [2480, 3508] },
  { input: 'Letter', expected: [2550, 3300] },
])('the captured view of $input paper measures $expected pixels', async ({ input, expected }) => {
  await openNewSheet({ layout: { ...DEFAULT_LAYOUT, paper: input } });

  await pressButton('Export PNG');

  const { width, height } = StyleSheet.flatten((await findOffscreenPage()).props.style);
  expect([width, height].map((size) => PixelRatio.getPixelSizeForLayoutSize(size))).toEqual(
    expected,
  );
});

test('"This page" shares the page in the preview', async () => {
  const { services } = await openNewSheet({ content: TWO_PAGE_CONTENT });
  await pressButton('Next page');

  await pressButton('Export PNG');
  await pressButton('This page');
  fireLayout(await findOffscreenPage());

  await waitFor(() =>
    expect(services.files.shareExport).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: '小蝌蚪找妈妈-2.png', mimeType: 'image/png' }),
    ),
  );
});

test('a failed capture shows "Could not save file."', async () => {
  const { services } = await openNewSheet();
  services.pageCapture.capturePng.mockRejectedValueOnce(new Error('Out of memory'));

  await pressButton('Export PNG');
  fireLayout(await findOffscreenPage());

  expect(await screen.findByText('Could not save file.')).toBeOnTheScreen();
});

test.each([
  {
    input: 'Export PDF',
    service: 'files',
    method: 'shareExport',
    expected: 'Could not save file.',
  },
  { input: 'Print', service: 'printer', method: 'printPdf', expected: /^Could not open the print/ },
])('a failure of $method is reported, and $input can be retried', async (row) => {
  const { services } = await openNewSheet();
  const serviceMethod = services[row.service][row.method];
  serviceMethod.mockRejectedValueOnce(new Error('No activity'));

  await runExport(row.input);
  expect(screen.getByText(row.expected)).toBeOnTheScreen();
  await runExport(row.input);

  expect(serviceMethod).toHaveBeenCalledTimes(2);
});

test('a dictation whose title holds an answer says that it prints another title', async () => {
  await openNewSheet({ title: '两只鸟', layout: { ...DEFAULT_LAYOUT, exercise: 'dictation' } });

  await pressControl('tab', 'Layout');

  expect(screen.getByText(/^The title holds an answer/)).toBeOnTheScreen();
});
