import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/tab-header';
import { Screen } from '@/ui/screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return <Screen header={<TabHeader title={t('title')} />}>{null}</Screen>;
}
