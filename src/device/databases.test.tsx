import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabases } from './databases';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const databases = createDatabases({ assetId: 1, hash: 'new' });
const databaseDirectory = new Directory(Paths.document, 'SQLite');
const cachedAsset = new File(Paths.cache, 'ExponentAsset-0a1b.db');
const bundledAsset = new File(Paths.bundle, 'content.db');

function provideAsset(file) {
  file.write('content');
  jest.mocked(Asset.fromModule).mockReturnValue({
    downloadAsync: async () => ({ localUri: file.uri }),
  });
}

function writeDatabaseFile(fileName, text) {
  databaseDirectory.create({ idempotent: true });
  new File(databaseDirectory, fileName).write(text);
}

function readDatabaseFiles() {
  return Object.fromEntries(databaseDirectory.list().map((file) => [file.name, file.textSync()]));
}

/** Makes the next copy write half of the file and reject. */
function interruptNextCopy() {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.write('con');
    throw new Error('No space left on device');
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  if (databaseDirectory.exists) databaseDirectory.delete();
  provideAsset(cachedAsset);
});

test('the first launch opens a copy of the asset under its hashed name', async () => {
  await databases.openContentConnection();

  expect(readDatabaseFiles()).toEqual({ 'content-new.db': 'content' });
  expect(openDatabaseAsync).toHaveBeenCalledWith('content-new.db', expect.anything());
});

test('a later launch does not load the asset', async () => {
  writeDatabaseFile('content-new.db', 'content');

  await databases.openContentConnection();

  expect(Asset.fromModule).not.toHaveBeenCalled();
});

test('an interrupted copy is not stored under the final name', async () => {
  interruptNextCopy();

  await expect(databases.openContentConnection()).rejects.toThrow('No space left on device');
  expect(readDatabaseFiles()).toEqual({ 'content-new.db.partial': 'con' });
});

test('a retry after an interrupted copy installs the whole file', async () => {
  interruptNextCopy();
  await Promise.allSettled([databases.openContentConnection()]);

  await databases.openContentConnection();

  expect(readDatabaseFiles()).toEqual({ 'content-new.db': 'content' });
});

test('an update deletes the outdated copy and keeps user.db', async () => {
  writeDatabaseFile('content-old.db', 'outdated');
  writeDatabaseFile('user.db', 'sheets');

  await databases.openContentConnection();

  expect(readDatabaseFiles()).toEqual({ 'content-new.db': 'content', 'user.db': 'sheets' });
});

test('the copy that expo-asset leaves in the cache is deleted', async () => {
  await databases.openContentConnection();

  expect(cachedAsset.exists).toBe(false);
});

test('an asset inside the app bundle is kept', async () => {
  provideAsset(bundledAsset);

  await databases.openContentConnection();

  expect(bundledAsset.exists).toBe(true);
});

test('the user connection opens user.db', async () => {
  await databases.openUserConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', expect.anything());
});
