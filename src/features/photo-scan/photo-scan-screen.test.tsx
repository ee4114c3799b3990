import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useFreeTextStore } from '@/stores/free-text-store';

import { renderApp } from '../../../test/render-app';
import {
  advanceTime,
  findButton,
  fireLayout,
  getButton,
  pressButton,
} from '../../../test/screens/actions';
import { setUpApp } from '../../../test/screens/set-up-app';

const NO_TEXT_MESSAGE = 'No text found — try a clearer, flatter photo.';

let services;

beforeEach(async () => {
  ({ services } = await setUpApp());
});

async function openCropStep() {
  renderApp('/photo-scan', services);
  await pressButton('Take a photo');
  // The square photo is displayed at 200 × 200 points.
  fireLayout(await screen.findByTestId('crop-area'), 244, 244);
}

async function openReviewStep() {
  await openCropStep();
  await pressButton('Read text');
  return screen.findByLabelText('Text from the photo');
}

function dragTopLeftCorner() {
  const events = [{ translationX: 50, translationY: 100 }];
  act(() => fireGestureHandler(getByGestureTestId('crop-handle:top-left'), events));
}

describe('picking', () => {
  test('a denied camera is explained before any press, and the library still works', async () => {
    services.imagePicker.isPermissionDenied.mockImplementation(
      async (source) => source === 'camera',
    );
    renderApp('/photo-scan', services);
    await screen.findByText('Camera access is off');

    await pressButton('Choose from photos');

    expect(await findButton('Read text')).toBeOnTheScreen();
  });

  test('a refused prompt leads to system settings', async () => {
    services.imagePicker.pickImage.mockResolvedValue({ status: 'denied' });
    renderApp('/photo-scan', services);
    await pressButton('Take a photo');

    await pressButton('Open system settings');

    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a failure to open system settings is reported', async () => {
    services.imagePicker.isPermissionDenied.mockResolvedValue(true);
    services.system.openSettings.mockRejectedValue(new Error('No activity'));
    renderApp('/photo-scan', services);

    await pressButton('Open system settings');

    expect(await screen.findByText(/^Could not open system settings/)).toBeOnTheScreen();
  });

  test('pressing a source that is still denied says so', async () => {
    services.imagePicker.isPermissionDenied.mockResolvedValue(true);
    services.imagePicker.pickImage.mockResolvedValue({ status: 'denied' });
    renderApp('/photo-scan', services);
    await screen.findByText('Camera and photo access are off');

    await pressButton('Take a photo');

    expect(await screen.findByText(/^Access is still off/)).toBeOnTheScreen();
  });

  test('a permission granted in system settings is noticed on return', async () => {
    services.imagePicker.isPermissionDenied.mockResolvedValue(true);
    jest.mocked(AppState.addEventListener).mockClear();
    renderApp('/photo-scan', services);
    await screen.findByText('Camera and photo access are off');
    services.imagePicker.isPermissionDenied.mockResolvedValue(false);

    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByText('Turn any page into a sheet')).toBeOnTheScreen();
  });

  test('a picker failure has its own message', async () => {
    services.imagePicker.pickImage.mockRejectedValue(new Error('No camera'));
    renderApp('/photo-scan', services);

    await pressButton('Take a photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not open the camera/);
  });

  test('a cancelled retake silently keeps the photo', async () => {
    await openCropStep();
    services.imagePicker.pickImage.mockResolvedValue({ status: 'cancelled' });

    await pressButton('Retake');
    await advanceTime(100);

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('recognition', () => {
  test('an uncropped photo is recognised as it is', async () => {
    await openReviewStep();

    expect(services.textRecognizer.recognize).toHaveBeenCalledWith('file:///photo.jpg');
  });

  test('a dragged corner limits recognition to the selected region', async () => {
    await openCropStep();
    dragTopLeftCorner();

    await pressButton('Read text');
    await screen.findByLabelText('Text from the photo');

    const region = { left: 0.25, top: 0.5, right: 1, bottom: 1 };
    expect(services.imagePicker.cropImage).toHaveBeenCalledWith('file:///photo.jpg', region);
    expect(services.textRecognizer.recognize).toHaveBeenCalledWith('file:///cropped.jpg');
  });

  test('a crop failure is not reported as missing text', async () => {
    services.imagePicker.cropImage.mockRejectedValue(new Error('ENOSPC'));
    await openCropStep();
    dragTopLeftCorner();

    await pressButton('Read text');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not crop the photo/);
  });

  test.each([
    { outcome: 'a blank result', recognize: async () => ' \n' },
    { outcome: 'a rejection', recognize: () => Promise.reject(new Error('Model error')) },
  ])('$outcome shows "No text found" and can be retried', async ({ recognize }) => {
    services.textRecognizer.recognize.mockImplementationOnce(recognize);
    await openCropStep();
    await pressButton('Read text');
    await screen.findByText(NO_TEXT_MESSAGE);

    await pressButton('Try again');

    expect(await screen.findByDisplayValue('春眠不觉晓')).toBeOnTheScreen();
  });

  test('the late result of an abandoned photo is ignored', async () => {
    let resolveText;
    services.textRecognizer.recognize.mockReturnValue(
      new Promise((resolve) => (resolveText = resolve)),
    );
    await openCropStep();
    await pressButton('Read text');
    await screen.findByText('Reading the text on this device…');
    await pressButton('Back');
    await pressButton('Take a photo');
    await screen.findByTestId('crop-area');

    resolveText('迟');
    await advanceTime(100);

    expect(getButton('Read text')).toBeOnTheScreen();
  });
});

describe('review', () => {
  test('corrected text goes on to Free text with photo as its source', async () => {
    fireEvent.changeText(await openReviewStep(), '春晓');

    await pressButton('Next');

    expect(await screen.findByLabelText('Text to practise')).toHaveDisplayValue('春晓');
    expect(useFreeTextStore.getState().sourceType).toBe('photo');
  });

  test('a paste of 1 MB is refused with a message', async () => {
    fireEvent.changeText(await openReviewStep(), '字'.repeat(350_000));

    expect(screen.getByRole('alert')).toHaveTextContent(/^Over 2,000 characters/);
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('blank text disables Next', async () => {
    fireEvent.changeText(await openReviewStep(), ' ');

    expect(getButton('Next')).toBeDisabled();
  });

  test.each([
    { choice: 'Add to the end', expected: '静夜思\n春眠不觉晓' },
    { choice: 'Replace it', expected: '春眠不觉晓' },
    { choice: 'Cancel', expected: '静夜思' },
  ])('"$choice" decides what happens to text typed in Free text', async ({ choice, expected }) => {
    useFreeTextStore.setState({ text: '静夜思' });
    await openReviewStep();
    await pressButton('Next');

    await pressButton(choice);

    await waitFor(() => expect(useFreeTextStore.getState().text).toBe(expected));
  });

  test('going back with corrections asks first', async () => {
    fireEvent.changeText(await openReviewStep(), '春晓');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('春晓')).toBeOnTheScreen();
  });

  test('the covered screen does not block a return to Home', async () => {
    await openReviewStep();
    await pressButton('Next');
    await screen.findByLabelText('Text to practise');

    act(() => router.dismissTo('/'));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
