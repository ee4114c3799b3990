import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSheetTitle } from '@/i18n/format-sheet-title';
import type { CheckInWithSheetTitle } from '@/storage/check-ins';
import { openSavedSheet } from '@/stores/use-open-editor';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { Text } from '@/ui/text';

import { formatLongDay } from './format-long-day';

/** The note and the linked sheet of one check-in. */
export function DayDetails({ checkIn }: { checkIn: CheckInWithSheetTitle }): ReactElement {
  const { t } = useTranslation('practiceLog');
  const { date, note, sheetId, sheetTitle } = checkIn;
  const title = formatSheetTitle(sheetTitle ?? '');
  return (
    <View aria-live="polite" className="border-t border-border">
      <View className="gap-0.5 px-4 pt-3">
        <Text size="caption" tone="textMuted">
          {t('calendar.checkedIn', { date: formatLongDay(date) })}
        </Text>
        {note !== '' && <Text>{note}</Text>}
      </View>
      {sheetId === null ? (
        <Text size="caption" tone="textMuted" className="px-4 pb-3 pt-1.5">
          {t('sheet.none')}
        </Text>
      ) : (
        <LinkRow
          label={t('sheet.open', { title })}
          leading={<Icon icon={FileText} tone="accent" />}
          onPress={() => openSavedSheet(sheetId)}
        >
          <Text isBold numberOfLines={1}>
            {title}
          </Text>
        </LinkRow>
      )}
    </View>
  );
}
