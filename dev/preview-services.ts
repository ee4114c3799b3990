import { noop } from 'es-toolkit';

import type { Services } from '@/services/services';

import { loadFaultsFromUrl, throwIfFault } from './faults';
import { previewDatabases } from './preview-databases';
import { previewFiles, previewPrinter } from './preview-files';
import { previewPageCapture } from './preview-page-capture';
import { previewImagePicker, previewTextRecognizer } from './preview-photo';

export function createPreviewServices(): Services {
  loadFaultsFromUrl();
  return {
    databases: previewDatabases,
    textRecognizer: previewTextRecognizer,
    imagePicker: previewImagePicker,
    files: previewFiles,
    printer: previewPrinter,
    pageCapture: previewPageCapture,
    system: {
      async openSettings() {
        throwIfFault('openSettings');
        window.alert('A phone opens the system settings of this app here.');
      },
      playHaptic: noop,
      createUuid: () => crypto.randomUUID(),
    },
    clock: { getNow: () => new Date() },
  };
}
