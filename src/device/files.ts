import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/services/services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectories of expo-image-picker and expo-image-manipulator on both platforms. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export const files: Files = {
  async writeExport(fileName, mimeType, bytes) {
    // Another app may still be reading an earlier export that has the same fileName.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    // `new File(directory, fileName)` leaves [ ] and | unescaped, which java.net.URI rejects.
    const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
    file.write(bytes);
    return { uri: file.uri, fileName, mimeType };
  },

  shareExport({ uri, fileName, mimeType }) {
    return shareAsync(uri, { mimeType, dialogTitle: fileName });
  },

  async deleteTemporaryFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, ...PHOTO_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
