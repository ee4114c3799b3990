import { delay } from 'es-toolkit';

import type { Files, Printer } from '@/services/services';

import { hasFault, throwIfFault } from './faults';

const POLL_INTERVAL_MS = 200;
const exportUris: string[] = [];

/** Exports are object URLs, and sharing one downloads it. */
export const previewFiles: Files = {
  async writeExport(fileName, mimeType, bytes) {
    while (hasFault('fileWritePending')) await delay(POLL_INTERVAL_MS);
    throwIfFault('fileWrite');
    const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    exportUris.push(uri);
    return { uri, fileName, mimeType };
  },

  async shareExport({ uri, fileName }) {
    throwIfFault('share');
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },

  async deleteTemporaryFiles() {
    throwIfFault('fileDelete');
    exportUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
  },
};

/** Opens the PDF in a new tab, from which the browser prints it. */
export const previewPrinter: Printer = {
  async printPdf({ uri }) {
    throwIfFault('print');
    window.open(uri);
  },
};
