import { ImageManipulator } from 'expo-image-manipulator';

import { cropImage } from './crop-image';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const REGION = { left: 0.25, top: 0.5, right: 1, bottom: 0.75 };

function mockDecodedImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/ImageManipulator/b.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    crop: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

test('cropping resolves to the URI of the saved file', async () => {
  mockDecodedImage(3000, 4000);

  expect(await cropImage('file:///a.jpg', REGION)).toBe('file:///cache/ImageManipulator/b.jpg');
});

test.each([
  {
    width: 3000,
    height: 4000,
    expected: { originX: 750, originY: 2000, width: 2250, height: 1000 },
  },
  { width: 1002, height: 3, expected: { originX: 250, originY: 1, width: 752, height: 2 } },
])(
  'a region becomes whole pixels inside a $width × $height image',
  async ({ width, height, expected }) => {
    const { context } = mockDecodedImage(width, height);

    await cropImage('file:///a.jpg', REGION);

    expect(context.crop).toHaveBeenCalledWith(expected);
  },
);

test('a failed save rejects and releases the decoded images', async () => {
  const { context, image } = mockDecodedImage(3000, 4000);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(cropImage('file:///a.jpg', REGION)).rejects.toThrow('ENOSPC');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});
