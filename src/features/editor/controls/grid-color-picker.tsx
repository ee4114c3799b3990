import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GRID_COLORS, type GridColor } from '@/sheet/layout';
import { PALETTES } from '@/sheet/marks/palette';
import { FieldRow } from '@/ui/field-row';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface GridColorPickerProps {
  value: GridColor;
  onChange: (gridColor: GridColor) => void;
}

export function GridColorPicker({ value, onChange }: GridColorPickerProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <FieldRow label={t('gridColor.label')}>
      <View role="radiogroup" aria-label={t('gridColor.label')} className="flex-row items-center">
        <Text size="caption" tone="textMuted" aria-hidden className="pr-2">
          {t(`gridColor.${value}`)}
        </Text>
        {GRID_COLORS.map((gridColor) => (
          <Touchable
            key={gridColor}
            role="radio"
            aria-checked={gridColor === value}
            label={t(`gridColor.${gridColor}`)}
            onPress={() => onChange(gridColor)}
            className="h-11 w-11 items-center justify-center"
          >
            <View
              className={`rounded-full border-2 p-0.5 ${gridColor === value ? 'border-accent' : 'border-transparent'}`}
            >
              <View
                className="h-[26px] w-[26px] rounded-full"
                style={{ backgroundColor: PALETTES[gridColor].border }}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </FieldRow>
  );
}
