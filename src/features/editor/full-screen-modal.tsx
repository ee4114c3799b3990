import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { TextButton } from '@/ui/text-button';

interface FullScreenModalProps {
  title: string;
  isFullWidth?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the editor for as long as it is mounted. */
export function FullScreenModal({
  title,
  isFullWidth,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <View className="px-4 py-1">
      <SectionHeader title={title} action={<TextButton text={t('done')} onPress={onClose} />} />
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Screen header={header} isFullWidth={isFullWidth}>
          {children}
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
