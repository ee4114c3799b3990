import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writePdf(fileName, bytes = [1]) {
  return files.writeExport(fileName, 'application/pdf', new Uint8Array(bytes));
}

test.each(['小蝌蚪找妈妈.pdf', '100% #1 (a).pdf', '[唐] 李白.pdf'])(
  'an export keeps the file name %s',
  async (fileName) => {
    const { uri } = await writePdf(fileName);

    expect(new File(uri).name).toBe(fileName);
  },
);

test('an export URI escapes the characters that java.net.URI rejects', async () => {
  const { uri } = await writePdf('[a] |^{b}.pdf');

  expect(uri.split('/').at(-1)).toBe('%5Ba%5D%20%7C%5E%7Bb%7D.pdf');
});

test('a second export of the same name does not replace the first', async () => {
  const first = await writePdf('春晓.pdf', [1, 2]);

  await writePdf('春晓.pdf', [3]);

  expect([...(await new File(first.uri).bytes())]).toEqual([1, 2]);
});

test('a failed write rejects', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(writePdf('春晓.pdf')).rejects.toThrow('No space left on device');
});

test('sharing passes the MIME type, by which Android selects the target apps', async () => {
  await files.shareExport({ uri: 'file:///a.zip', fileName: 'a.zip', mimeType: 'application/zip' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'a.zip',
  });
});

test('deleteTemporaryFiles deletes exports and photos, and nothing else', async () => {
  await writePdf('春晓.pdf');
  new Directory(Paths.cache, 'ImagePicker').create();
  new File(Paths.cache, 'ImagePicker', 'photo.jpg').write('photo');
  new Directory(Paths.cache, 'ImageManipulator').create();
  new File(Paths.cache, 'ImageManipulator', 'crop.jpg').write('crop');
  new File(Paths.cache, 'other.txt').write('other');

  await files.deleteTemporaryFiles();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['other.txt']);
});

test('deleteTemporaryFiles resolves when there is nothing to delete', async () => {
  await files.deleteTemporaryFiles();

  await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
});
