import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PAPERS } from '@/sheet/layout';
import { FieldRow } from '@/ui/field-row';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/switch-row';

import type { SectionProps } from './section-props';

export function PageSection({ sheet: { layout }, onLayoutChange }: SectionProps): ReactElement {
  const { t } = useTranslation(['editor', 'sheet']);
  return (
    <>
      <FieldRow label={t('sheet:paper.label')}>
        <SegmentedControl
          label={t('sheet:paper.label')}
          values={PAPERS}
          value={layout.paper}
          getValueLabel={(paper) => paper}
          onChange={(paper) => onLayoutChange({ paper })}
          className="w-44"
        />
      </FieldRow>
      <SwitchRow
        label={t('showTitle')}
        isOn={layout.showTitle}
        onChange={(showTitle) => onLayoutChange({ showTitle })}
      />
      <SwitchRow
        label={t('showDate')}
        isOn={layout.showDate}
        onChange={(showDate) => onLayoutChange({ showDate })}
      />
    </>
  );
}
