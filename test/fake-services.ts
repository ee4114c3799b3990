import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createTestConnection } from './user-database';
import { DATABASE_PATH } from '../scripts/content/content-paths';

const FAKE_RECOGNIZED_TEXT = '春眠不觉晓';

let contentConnection;

/** Returns `Services` with real in-memory databases, and a `jest.fn` for each device call. */
export async function createFakeServices() {
  contentConnection ??= await createTestConnection(await readFile(DATABASE_PATH));
  const userConnection = await createTestConnection();
  return {
    databases: {
      openContentConnection: jest.fn(async () => contentConnection),
      openUserConnection: jest.fn(async () => userConnection),
    },
    textRecognizer: { recognize: jest.fn(async () => FAKE_RECOGNIZED_TEXT) },
    imagePicker: {
      isPermissionDenied: jest.fn(async () => false),
      pickImage: jest.fn(async () => ({
        status: 'picked',
        image: { imageUri: 'file:///photo.jpg', aspectRatio: 1 },
      })),
      cropImage: jest.fn(async () => 'file:///cropped.jpg'),
    },
    files: {
      writeExport: jest.fn(async (fileName, mimeType) => ({
        uri: `file:///exports/${fileName}`,
        fileName,
        mimeType,
      })),
      shareExport: jest.fn(async () => undefined),
      deleteTemporaryFiles: jest.fn(async () => undefined),
    },
    printer: { printPdf: jest.fn(async () => undefined) },
    pageCapture: { capturePng: jest.fn(async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47)) },
    system: {
      openSettings: jest.fn(async () => undefined),
      playHaptic: jest.fn(),
      createUuid: () => randomUUID(),
    },
    clock: { getNow: jest.fn(() => new Date(2027, 0, 11, 19)) },
  };
}
