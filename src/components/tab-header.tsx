import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Text } from '@/ui/text';

import { ScriptText } from './script-text';

const SERIF_FONT_FAMILY = Platform.select({ ios: 'Georgia', default: 'serif' });

/** The large title of a tab: regular script in Chinese, a serif face in English. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View className="min-h-16 flex-row items-center justify-between gap-3 px-4 pt-1">
      {i18n.language === 'zh-Hans' ? (
        <ScriptText role="heading" text={title} size={34} />
      ) : (
        <Text
          role="heading"
          size="display"
          isBold
          maxFontSizeMultiplier={1}
          style={{ fontFamily: SERIF_FONT_FAMILY }}
        >
          {title}
        </Text>
      )}
      {action}
    </View>
  );
}
