import { NativeModules, Platform } from 'react-native';

import { buildRecognizedLine } from '../../test/build-recognized-line';

const recognizeNatively = jest.fn();

/** Links only the native module of the current platform, and then imports the adapter. */
function loadTextRecognizer() {
  if (Platform.OS === 'ios') {
    globalThis.expo.modules.VisionTextRecognition = { recognizeLines: recognizeNatively };
  } else {
    NativeModules.TextRecognition = { recognize: recognizeNatively };
  }
  return jest.requireActual('./text-recognizer').textRecognizer;
}

function replyWithLines(lines) {
  recognizeNatively.mockResolvedValue(
    Platform.select({ ios: lines, android: { blocks: lines.map((line) => ({ lines: [line] })) } }),
  );
}

const textRecognizer = loadTextRecognizer();

test('the native recognizer receives the URI, and ML Kit the Chinese script', async () => {
  replyWithLines([]);

  await textRecognizer.recognize('file:///a.jpg');

  expect(recognizeNatively.mock.lastCall).toEqual(
    Platform.select({ ios: ['file:///a.jpg'], android: ['file:///a.jpg', 'Chinese'] }),
  );
});

test('lines resolve in reading order and without pinyin', async () => {
  replyWithLines([
    buildRecognizedLine('处处闻啼鸟', [100, 330, 600, 100]),
    buildRecognizedLine('chūn mián bù jué xiǎo', [100, 70, 600, 50]),
    buildRecognizedLine('春眠不觉晓', [100, 130, 600, 100]),
  ]);

  expect(await textRecognizer.recognize('file:///a.jpg')).toBe('春眠不觉晓\n处处闻啼鸟');
});

test('a photo without text resolves to the empty string', async () => {
  replyWithLines([]);

  expect(await textRecognizer.recognize('file:///a.jpg')).toBe('');
});

test('an unreadable image rejects', async () => {
  recognizeNatively.mockRejectedValue(new Error('Text recognition failed'));

  await expect(textRecognizer.recognize('file:///a.jpg')).rejects.toThrow('recognition failed');
});
