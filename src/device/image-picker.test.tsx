import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { imagePicker } from './image-picker';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/ImagePicker/a.jpg', width: 3000, height: 4000 };
const PICKED_RESULT = { canceled: false, assets: [ASSET] };

function setCameraPermission(status) {
  const response = { status, granted: status === 'granted' };
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue(response);
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(response);
}

function rejectCameraWith(code) {
  jest.mocked(launchCameraAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.clearAllMocks();
  setCameraPermission('granted');
  jest.mocked(launchCameraAsync).mockResolvedValue(PICKED_RESULT);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);
});

test.each([
  { source: 'camera', status: 'denied', expected: true },
  { source: 'camera', status: 'undetermined', expected: false },
  { source: 'camera', status: 'granted', expected: false },
  { source: 'library', status: 'denied', expected: false },
])(
  'isPermissionDenied($source) is $expected when camera access is $status',
  async ({ source, status, expected }) => {
    setCameraPermission(status);

    expect(await imagePicker.isPermissionDenied(source)).toBe(expected);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  },
);

test.each(['camera', 'library'])(
  'an image from the %s resolves to its URI and aspect ratio',
  async (source) => {
    expect(await imagePicker.pickImage(source)).toEqual({
      status: 'picked',
      image: { imageUri: 'file:///cache/ImagePicker/a.jpg', aspectRatio: 0.75 },
    });
  },
);

test('an image of unknown size has an aspect ratio of 1', async () => {
  const assets = [{ ...ASSET, width: 0, height: 0 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await imagePicker.pickImage('library')).toMatchObject({ image: { aspectRatio: 1 } });
});

test('a dismissed picker resolves to cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

test('a refused camera prompt resolves to denied without launching the camera', async () => {
  setCameraPermission('denied');

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a refused storage prompt on Android 9 resolves to denied', async () => {
  rejectCameraWith('ERR_USER_REJECTED_PERMISSIONS');

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

test('a device without a camera app rejects', async () => {
  rejectCameraWith('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');

  await expect(imagePicker.pickImage('camera')).rejects.toThrow('ERR_MISSING_ACTIVITY');
});

test('the picker offers only images, and no system crop editor', async () => {
  await imagePicker.pickImage('library');

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
});
