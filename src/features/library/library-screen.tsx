import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/tab-header';
import { Screen } from '@/ui/screen';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  return <Screen header={<TabHeader title={t('title')} />}>{null}</Screen>;
}
