import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  header?: ReactNode;
  /** A `BottomBar`, which stays above the keyboard. */
  footer?: ReactNode;
  /** Fills a tablet's width instead of the centred column. */
  isFullWidth?: boolean;
  /** False keeps the layout still while a dialog above the screen opens the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, the keyboard, and a centred column on a tablet. */
export function Screen({
  header,
  footer,
  isFullWidth,
  avoidsKeyboard = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {/* The keyboard covers the bottom inset, which the footer already adds as padding. */}
      <KeyboardAvoidingView
        enabled={avoidsKeyboard}
        behavior="padding"
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={{ flex: 1 }}
      >
        <View className={`w-full flex-1 self-center ${isFullWidth ? '' : 'max-w-content'}`}>
          {header}
          <View className="flex-1">{children}</View>
        </View>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}
