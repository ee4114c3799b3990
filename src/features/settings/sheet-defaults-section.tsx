import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FontFamilyPicker } from '@/components/font-family-picker';
import { GridTypePicker } from '@/components/grid-type-picker';
import { useUpdateSettings } from '@/queries/use-update-settings';
import { PAPERS } from '@/sheet/layout';
import { useSettingsStore } from '@/stores/settings-store';
import { Divider } from '@/ui/divider';
import { SegmentedControl } from '@/ui/segmented-control';

import { CardSection } from './card-section';
import { SettingRow } from './setting-row';

export function SheetDefaultsSection(): ReactElement {
  const { t } = useTranslation(['settings', 'sheet']);
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  return (
    <CardSection title={t('sheetDefaults')}>
      <SettingRow isStacked label={t('sheet:gridType.label')}>
        <GridTypePicker
          value={settings.gridType}
          onChange={(gridType) => updateSettings({ gridType })}
        />
      </SettingRow>
      <Divider />
      <SettingRow isStacked label={t('sheet:fontFamily.label')}>
        <FontFamilyPicker
          value={settings.fontFamily}
          onChange={(fontFamily) => updateSettings({ fontFamily })}
        />
      </SettingRow>
      <Divider />
      <SettingRow label={t('sheet:paper.label')}>
        <SegmentedControl
          label={t('sheet:paper.label')}
          values={PAPERS}
          value={settings.paper}
          getValueLabel={(paper) => paper}
          onChange={(paper) => updateSettings({ paper })}
          className="w-40"
        />
      </SettingRow>
    </CardSection>
  );
}
