import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { MAX_FONT_SCALE } from './text';
import { useColors } from './use-colors';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        spellCheck={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        className="min-h-11 rounded-xl border border-surfaceMuted bg-surfaceMuted py-0 pl-[38px] pr-11 text-[15px] text-text focus:border-controlBorder focus:bg-surface"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon icon={Search} tone="textMuted" size={18} />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          tone="textMuted"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
