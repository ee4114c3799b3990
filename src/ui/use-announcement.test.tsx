import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from './use-announcement';

test('a new message is announced on iOS only, since Android has live regions', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = renderHook(useAnnouncement, { initialProps: undefined });

  rerender('Wrong direction');

  expect(announce.mock.calls).toEqual({ ios: [['Wrong direction']], android: [] }[Platform.OS]);
});
