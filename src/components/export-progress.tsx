import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PdfProgress } from '@/export/create-pdf';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

/** Floats like a toast at the bottom of its parent while an export of several pages runs. */
export function ExportProgress({
  progress,
}: {
  progress: PdfProgress | null;
}): ReactElement | null {
  const { t } = useTranslation('sheet');
  if (!progress || progress.pageCount === 1) return null;
  return (
    <View className="absolute inset-x-4 bottom-3 gap-2 rounded-2xl bg-text p-3.5">
      <View className="flex-row justify-between">
        <Text tone="background" isBold className="shrink">
          {t('export.preparing')}
        </Text>
        <Text tone="background">{t('export.progress', { ...progress })}</Text>
      </View>
      <ProgressBar
        label={t('export.preparing')}
        fraction={progress.completedPageCount / progress.pageCount}
      />
    </View>
  );
}
