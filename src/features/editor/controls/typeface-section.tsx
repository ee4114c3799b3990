import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FontFamilyPicker } from '@/components/font-family-picker';
import { Text } from '@/ui/text';

import type { SectionProps } from './section-props';

export function TypefaceSection({ sheet: { layout }, onLayoutChange }: SectionProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <View className="gap-3.5 pt-4">
      <FontFamilyPicker
        value={layout.fontFamily}
        onChange={(fontFamily) => onLayoutChange({ fontFamily })}
      />
      <Text size="caption" tone="textMuted" className="text-center">
        {t(`typefaceHint.${layout.fontFamily}`)}
      </Text>
    </View>
  );
}
