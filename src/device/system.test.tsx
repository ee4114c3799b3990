import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import { system } from './system';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each(['success', 'error'])('the %s event plays the notification of that type', (event) => {
  system.playHaptic(event);

  expect(notificationAsync).toHaveBeenLastCalledWith(event);
});

test('a device without haptics causes no unhandled rejection', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(notificationAsync).mockReturnValueOnce(rejection);

  system.playHaptic('success');

  expect(catchRejection).toHaveBeenCalledTimes(1);
});

test('openSettings opens the system settings of the app', async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
