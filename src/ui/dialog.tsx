import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogBackdrop } from './dialog-backdrop';
import { Text } from './text';
import { useEntranceProgress } from './use-entrance-progress';

const ENTRANCE_TIMING = { duration: 160, easing: Easing.out(Easing.quad) };

interface DialogProps {
  title: string;
  message?: string;
  /** Called for a tap outside the dialog and for the Android back button. */
  onClose: () => void;
  /** Buttons, stacked under the scrolling content with the primary action first. */
  actions: ReactNode;
  children?: ReactNode;
}

/** A modal card, open for as long as it is mounted. It covers toasts, so show errors inside it. */
export function Dialog({ title, message, onClose, actions, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const entranceProgress = useEntranceProgress(ENTRANCE_TIMING);
  const entranceStyle = useAnimatedStyle(() => ({ opacity: entranceProgress.get() }));
  return (
    // No native animation: iOS drops a share sheet that is presented while a modal animates out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[{ flex: 1 }, entranceStyle]}>
        <DialogBackdrop onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'center' }}
        >
          <View
            className="w-[88%] max-w-[400px] shrink gap-4 self-center rounded-3xl border border-border bg-background p-5"
            style={{ marginTop: insets.top + 16, marginBottom: insets.bottom + 16 }}
          >
            <View className="gap-1.5">
              <Text role="heading" size="body" isBold numberOfLines={3}>
                {title}
              </Text>
              {message !== undefined && <Text tone="textMuted">{message}</Text>}
            </View>
            {children !== undefined && (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
                {children}
              </ScrollView>
            )}
            <View className="gap-2">{actions}</View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}
