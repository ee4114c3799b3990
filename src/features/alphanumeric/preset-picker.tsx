import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NUMBER_PRESETS } from '@/sheet/sheet-content';
import type { AlphanumericInput, AlphanumericMode, PresetId } from '@/stores/alphanumeric-store';
import { Chip } from '@/ui/chip';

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
  return (
    <View role="radiogroup" aria-label={t('presets')} className="flex-row flex-wrap gap-x-2">
      {PRESET_IDS[mode].map((id) => (
        <Chip
          key={id}
          label={t(`preset.${id}`)}
          isSelected={id === preset?.id}
          onPress={() => onChange({ typedText, preset: { id, text: createPresetText(id) } })}
        />
      ))}
      {preset && typedText !== '' && (
        <Chip
          label={t('typedText')}
          isSelected={false}
          onPress={() => onChange({ typedText, preset: null })}
        />
      )}
    </View>
  );
}
