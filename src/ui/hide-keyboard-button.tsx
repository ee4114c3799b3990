import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from './icon-button';

/** An iPhone has no key that leaves a multiline field. Android has its back button. */
export function HideKeyboardButton(): ReactElement | null {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (Platform.OS !== 'ios' || !isKeyboardVisible) return null;
  return (
    <IconButton
      icon={KeyboardOff}
      tone="textMuted"
      label={t('hideKeyboard')}
      onPress={() => Keyboard.dismiss()}
    />
  );
}
