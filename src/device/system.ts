import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import type { HapticEvent, System } from '@/services/services';

const HAPTIC_PLAYERS: Record<HapticEvent, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const system: System = {
  openSettings: () => Linking.openSettings(),
  playHaptic(event) {
    HAPTIC_PLAYERS[event]().catch(noop);
  },
  createUuid: () => randomUUID(),
};
