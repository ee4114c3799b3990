import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NUMBER_PRESETS } from '@/sheet/sheet-content';
import type { AlphanumericInput, AlphanumericMode, PresetId } from '@/stores/alphanumeric-store';
import { Chip } from '@/ui/chip';
import { TextButton } from '@/ui/text-button';

import { createPresetText } from './create-preset-text';

const PRESET_IDS: Record<AlphanumericMode, readonly PresetId[]> = {
  pinyin: ['initials', 'finals', 'wholeSyllables'],
  english: ['alphabet'],
  numbers: NUMBER_PRESETS,
};

interface PresetPickerProps {
  mode: AlphanumericMode;
  input: AlphanumericInput;
  onChange: (input: AlphanumericInput) => void;
}

export function PresetPicker({ mode, input, onChange }: PresetPickerProps): ReactElement {
  const { t } = useTranslation('alphanumeric');
  const { typedText, preset } = input;
  const restoreButton = preset && typedText !== '' && (
    <TextButton text={t('restoreText')} onPress={() => onChange({ typedText, preset: null })} />
  );
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <View
        role="radiogroup"
        aria-label={t('presets')}
        className="shrink flex-row flex-wrap gap-x-2"
      >
        {PRESET_IDS[mode].map((id) => (
          <Chip
            key={id}
            label={t(`preset.${id}`)}
            isSelected={id === preset?.id}
            onPress={() => onChange({ typedText, preset: { id, text: createPresetText(id) } })}
          />
        ))}
      </View>
      {restoreButton}
    </View>
  );
}
