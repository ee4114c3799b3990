import { printAsync } from 'expo-print';

import type { Printer } from '@/services/services';

import { hasErrorCode } from './has-error-code';

/** iOS rejects with this code when its dialog closes without a job: cancelled, or no printer. */
const PRINT_INCOMPLETE_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  // expo-print has no paper option for a PDF file: the user selects it in the system dialog.
  async printPdf(file) {
    try {
      await printAsync({ uri: file.uri });
    } catch (error) {
      if (!hasErrorCode(error, PRINT_INCOMPLETE_CODE)) throw error;
    }
  },
};
