import { router, useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  /** A string, or a control that takes the title's position. */
  title: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function navigateBack(): void {
    // The second tap of a double tap arrives during the transition.
    if (!navigation.isFocused()) return;
    // A screen opened by a link has no previous screen, so it returns to Home.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }

  return (
    <View className="min-h-[52px] flex-row items-center">
      <View className="min-w-16 grow basis-0 pl-1 pr-3">
        <IconButton icon={ChevronLeft} iconSize={26} label={t('back')} onPress={navigateBack} />
      </View>
      <View className="shrink">
        {typeof title === 'string' ? (
          <Text role="heading" size="body" isBold numberOfLines={2} className="px-2 text-center">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View className="min-w-16 grow basis-0 flex-row justify-end pr-4">{action}</View>
    </View>
  );
}
