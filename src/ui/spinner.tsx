import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors, type ColorName } from './use-colors';

export function Spinner({ tone = 'accent' }: { tone?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('loading')} color={colors[tone]} />;
}
