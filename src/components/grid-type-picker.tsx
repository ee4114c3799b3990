import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GRID_TYPES, type GridType } from '@/sheet/layout';
import { OptionTile } from '@/ui/option-tile';

import { CharacterCells } from './character-cells';

const BLANK_SAMPLE_TONES = ['gridLine'] as const;

interface GridTypePickerProps {
  value: GridType;
  onChange: (gridType: GridType) => void;
}

export function GridTypePicker({ value, onChange }: GridTypePickerProps): ReactElement {
  const { t } = useTranslation('sheet');
  return (
    <View role="radiogroup" aria-label={t('gridType.label')} className="flex-row">
      {GRID_TYPES.map((gridType) => (
        <OptionTile
          key={gridType}
          label={t(`gridType.${gridType}`)}
          isSelected={gridType === value}
          onPress={() => onChange(gridType)}
        >
          <CharacterCells
            text={gridType === 'blank' ? '永' : ' '}
            cellSize={36}
            gridType={gridType}
            gridTone="strokeActive"
            tones={BLANK_SAMPLE_TONES}
          />
        </OptionTile>
      ))}
    </View>
  );
}
