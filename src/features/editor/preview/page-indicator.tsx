import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/ui/text';

interface PageIndicatorProps {
  pageNumber: number;
  pageCount: number;
}

export function PageIndicator({ pageNumber, pageCount }: PageIndicatorProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <View
      accessible
      role="status"
      aria-label={t('preview.page', { pageNumber, pageCount })}
      className="absolute bottom-2.5 right-1 rounded-full border border-border bg-surface px-2 py-0.5"
    >
      <Text size="caption">{`${pageNumber}/${pageCount}`}</Text>
    </View>
  );
}
