import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GridTypePicker } from '@/components/grid-type-picker';
import { CELL_SIZES_MM } from '@/sheet/layout';
import { FieldRow } from '@/ui/field-row';
import { Notice } from '@/ui/notice';
import { SegmentedControl } from '@/ui/segmented-control';

import { GridColorPicker } from './grid-color-picker';
import type { SectionProps } from './section-props';

export function GridSection({
  sheet: { content, layout },
  controls,
  onLayoutChange,
}: SectionProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      {controls.includes('gridType') && (
        <GridTypePicker
          value={layout.gridType}
          onChange={(gridType) => onLayoutChange({ gridType })}
        />
      )}
      {content.kind === 'penControl' && <Notice message={t('gridLocked')} />}
      <FieldRow label={t('cellSize.label')}>
        <SegmentedControl
          label={t('cellSize.label')}
          values={CELL_SIZES_MM}
          value={layout.cellSizeMm}
          getValueLabel={(cellSizeMm) => t(`cellSize.${cellSizeMm}mm`)}
          onChange={(cellSizeMm) => onLayoutChange({ cellSizeMm })}
          className="w-[84%] max-w-[290px]"
        />
      </FieldRow>
      {controls.includes('gridColor') && (
        <GridColorPicker
          value={layout.gridColor}
          onChange={(gridColor) => onLayoutChange({ gridColor })}
        />
      )}
    </>
  );
}
