import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Text } from './text';
import { dismissToast, useToastStore, type Toast } from './toast-store';
import { Touchable } from './touchable';

/** Clears the tab bar and a bottom bar. */
const BOTTOM_OFFSET = 80;
const ENTER_DURATION_MS = 160;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { id, message, variant, action, timeoutMs } = toast;

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), timeoutMs);
    return (): void => clearTimeout(timer);
  }, [id, timeoutMs]);

  return (
    <Animated.View
      entering={FadeInDown.duration(ENTER_DURATION_MS)}
      style={{ maxWidth: '100%', pointerEvents: action ? 'auto' : 'none' }}
    >
      <View
        role={variant === 'error' ? 'alert' : 'status'}
        className="min-h-11 flex-row items-center gap-2 rounded-2xl bg-text px-4"
      >
        <Icon icon={variant === 'error' ? CircleAlert : Check} tone="background" size={18} />
        <Text tone="background" numberOfLines={action ? 1 : undefined} className="shrink py-2.5">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              dismissToast(id);
              action.onPress();
            }}
            className="min-h-11 min-w-11 items-end justify-center pl-2"
          >
            <Text tone="background" isBold className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

export function ToastHost(): ReactElement {
  const toasts = useToastStore((state) => state.toasts);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        bottom: BOTTOM_OFFSET + insets.bottom,
        alignItems: 'center',
        gap: 8,
      }}
    >
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}
