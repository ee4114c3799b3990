import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '@/queries/use-update-settings';
import { ANIM_SPEEDS, LANGUAGE_SETTINGS } from '@/storage/settings';
import { useSettingsStore } from '@/stores/settings-store';
import { Divider } from '@/ui/divider';
import { SegmentedControl } from '@/ui/segmented-control';

import { CardSection } from './card-section';
import { SettingRow } from './setting-row';

export function GeneralSection(): ReactElement {
  const { t } = useTranslation('settings');
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  return (
    <CardSection title={t('general')}>
      <SettingRow label={t('animationSpeed')}>
        <SegmentedControl
          label={t('animationSpeed')}
          values={ANIM_SPEEDS}
          value={settings.animSpeed}
          getValueLabel={(speed) => `${speed}×`}
          onChange={(animSpeed) => updateSettings({ animSpeed })}
          className="w-40"
        />
      </SettingRow>
      <Divider />
      <SettingRow isStacked label={t('language.label')}>
        <SegmentedControl
          label={t('language.label')}
          values={LANGUAGE_SETTINGS}
          value={settings.language}
          getValueLabel={(language) => t(`language.${language}`)}
          onChange={(language) => updateSettings({ language })}
        />
      </SettingRow>
    </CardSection>
  );
}
