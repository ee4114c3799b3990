import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import type { Databases } from '@/services/services';

import { openSqliteConnection } from './sqlite-connection';

/** expo-sqlite's default directory, relative to the document directory on both platforms. */
const DATABASE_DIRECTORY_NAME = 'SQLite';
const CONTENT_FILE_PREFIX = 'content-';
/** Matches the copy that expo-asset leaves in the cache on Android and in development builds. */
const CACHED_ASSET_NAME_PATTERN = /^ExponentAsset-.+\.db$/;

interface ContentAsset {
  assetId: number;
  hash: string;
}

function deleteEntries(directory: Directory, isMatch: (name: string) => boolean): void {
  for (const entry of directory.list()) {
    if (isMatch(entry.name)) entry.delete();
  }
}

/** Copies under a temporary name, so that `destination` exists only when it is complete. */
async function copyAsset(assetId: number, destination: File): Promise<void> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${assetId} has no localUri after downloadAsync.`);

  const partialFile = new File(`${destination.uri}.partial`);
  await new File(localUri).copy(partialFile);
  await partialFile.move(destination);
}

/** Installs the content database unless it is present, and resolves to its file name. */
async function installContentDatabase({ assetId, hash }: ContentAsset): Promise<string> {
  const directory = new Directory(Paths.document, DATABASE_DIRECTORY_NAME);
  const file = new File(directory, `${CONTENT_FILE_PREFIX}${hash}.db`);
  if (!file.exists) {
    directory.create({ idempotent: true });
    // Outdated and partial copies are deleted first, which frees the space for the new one.
    deleteEntries(directory, (name) => name.startsWith(CONTENT_FILE_PREFIX));
    await copyAsset(assetId, file);
  }
  // expo-asset memoizes localUri, so its copy has to outlive a failed attempt for a retry to work.
  deleteEntries(Paths.cache, (name) => CACHED_ASSET_NAME_PATTERN.test(name));
  return file.name;
}

export function createDatabases(contentAsset: ContentAsset): Databases {
  return {
    async openContentConnection() {
      return openSqliteConnection(await installContentDatabase(contentAsset));
    },
    openUserConnection() {
      return openSqliteConnection('user.db');
    },
  };
}
