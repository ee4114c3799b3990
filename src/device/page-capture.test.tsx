import { captureRef } from 'react-native-view-shot';

import { pageCapture } from './page-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw0KGgo=') }));

const view = {};

test('a capture resolves to the bytes of the PNG', async () => {
  expect([...(await pageCapture.capturePng(view))]).toEqual([137, 80, 78, 71, 13, 10, 26, 10]);
});

test('a capture writes no file, does not resize, and uses the iOS method for large views', async () => {
  await pageCapture.capturePng(view);

  expect(captureRef).toHaveBeenLastCalledWith(view, {
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
});

test('a failed capture rejects', async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('Failed to capture view snapshot'));

  await expect(pageCapture.capturePng(view)).rejects.toThrow('Failed to capture view snapshot');
});
