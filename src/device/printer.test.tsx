import { printAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const file = { uri: 'file:///cache/a.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' };

function rejectPrintWith(code) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('printing passes the URI of the PDF', async () => {
  await printer.printPdf(file);

  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/a.pdf' });
});

test('an iOS dialog that closes without a job resolves', async () => {
  rejectPrintWith('ERR_PRINT_INCOMPLETE');

  await expect(printer.printPdf(file)).resolves.toBeUndefined();
});

test.each(['ERR_PRINTING_JOB_FAILED', 'ERR_INVALID_URL', 'ERR_UNEXPECTED_PRINT'])(
  'the failure %s rejects',
  async (code) => {
    rejectPrintWith(code);

    await expect(printer.printPdf(file)).rejects.toThrow(code);
  },
);
