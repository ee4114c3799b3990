import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { i18n } from '@/i18n/i18n';

import { HideKeyboardButton } from './hide-keyboard-button';

function renderButton(platform, isVisible) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible }));
  render(
    <I18nextProvider i18n={i18n}>
      <HideKeyboardButton />
    </I18nextProvider>,
  );
}

test('a press hides the keyboard on iOS', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderButton('ios', true);

  fireEvent.press(screen.getByRole('button', { name: 'Hide keyboard' }));

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test.each([
  { platform: 'ios', isVisible: false },
  { platform: 'android', isVisible: true },
])('the button is absent on $platform when isVisible is $isVisible', ({ platform, isVisible }) => {
  renderButton(platform, isVisible);

  expect(screen.queryByRole('button')).toBeNull();
});
