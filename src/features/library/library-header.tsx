import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabHeader } from '@/components/tab-header';
import { IconButton } from '@/ui/icon-button';
import { TextButton } from '@/ui/text-button';

import type { BatchExport } from './use-batch-export';
import type { Selection } from './use-selection';

interface LibraryHeaderProps {
  selection: Selection;
  batchExport: BatchExport;
  isEmpty: boolean;
}

export function LibraryHeader({
  selection,
  batchExport,
  isEmpty,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation(['library', 'common', 'sheet']);
  const action = selection.isActive ? (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={Printer}
        tone="accent"
        label={t('sheet:export.print')}
        isDisabled={selection.sheets.length === 0 || batchExport.runningAction !== null}
        onPress={() => batchExport.start('print')}
      />
      <TextButton text={t('common:done')} onPress={selection.end} />
    </View>
  ) : (
    !isEmpty && <TextButton text={t('selection.start')} onPress={selection.start} />
  );
  return <TabHeader title={t('title')} action={action} />;
}
