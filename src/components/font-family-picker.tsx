import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FONT_FAMILIES, type FontFamily } from '@/sheet/layout';
import { OptionTile } from '@/ui/option-tile';

import { ScriptText } from './script-text';

interface FontFamilyPickerProps {
  value: FontFamily;
  onChange: (fontFamily: FontFamily) => void;
}

export function FontFamilyPicker({ value, onChange }: FontFamilyPickerProps): ReactElement {
  const { t } = useTranslation('sheet');
  return (
    <View role="radiogroup" aria-label={t('fontFamily.label')} className="flex-row gap-1">
      {FONT_FAMILIES.map((fontFamily) => (
        <OptionTile
          key={fontFamily}
          label={t(`fontFamily.${fontFamily}`)}
          isSelected={fontFamily === value}
          onPress={() => onChange(fontFamily)}
        >
          <ScriptText text="永" size={40} fontFamily={fontFamily} />
        </OptionTile>
      ))}
    </View>
  );
}
