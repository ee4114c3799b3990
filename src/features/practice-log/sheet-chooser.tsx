import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCalendarDay, type CalendarDay } from '@/calendar/calendar-day';
import { LimitedSearchField } from '@/components/limited-search-field';
import { QueryView } from '@/components/query-view';
import { formatDay } from '@/i18n/format-day';
import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { useUserQuery } from '@/queries/use-user-query';
import { listSheetSummaries } from '@/storage/sheets/list-sheet-summaries';
import { Card } from '@/ui/card';
import { SelectionMark } from '@/ui/selection-mark';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import type { LinkedSheet } from './use-linked-sheet';

const MAX_OPTION_COUNT = 20;

interface SheetOptionProps {
  title: string;
  dayText?: string;
  isSelected: boolean;
  onPress: () => void;
}

function SheetOption({ title, dayText, isSelected, onPress }: SheetOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[title, dayText].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 px-3 py-1"
    >
      <SelectionMark isSelected={isSelected} />
      <Text numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <Text size="caption" tone="textMuted">
        {dayText}
      </Text>
    </Touchable>
  );
}

interface SheetChooserProps {
  selectedSheet: LinkedSheet;
  today: CalendarDay;
  onChoose: (sheet: LinkedSheet) => void;
}

/** Offers the latest sheets, a search for older ones, and no sheet. */
export function SheetChooser({ selectedSheet, today, onChoose }: SheetChooserProps): ReactElement {
  const { t } = useTranslation(['practiceLog', 'library']);
  const [query, setQuery] = useState('');
  const sheetsQuery = useUserQuery(
    ['sheetOptions', query],
    (database) => listSheetSummaries(database, { query, limit: MAX_OPTION_COUNT }),
    { keepsPreviousData: true, cacheTimeMs: 0 },
  );
  return (
    <View className="min-h-72 gap-3">
      <LimitedSearchField label={t('library:search')} value={query} onChangeText={setQuery} />
      <QueryView query={sheetsQuery}>
        {(sheets) => (
          <>
            <Card role="radiogroup" aria-label={t('sheet.label')}>
              <SheetOption
                title={t('sheet.none')}
                isSelected={selectedSheet === null}
                onPress={() => onChoose(null)}
              />
              {sheets.map((sheet) => (
                <View key={sheet.id} className="border-t border-border">
                  <SheetOption
                    title={formatSheetTitle(sheet.title)}
                    dayText={formatDay(toCalendarDay(sheet.updatedAt), today)}
                    isSelected={sheet.id === selectedSheet?.id}
                    onPress={() => onChoose(sheet)}
                  />
                </View>
              ))}
            </Card>
            <Text size="caption" tone="textMuted" className="text-center">
              {sheets.length === 0 && t(query === '' ? 'sheet.empty' : 'sheet.noResults')}
              {sheets.length === MAX_OPTION_COUNT && t('sheet.more')}
            </Text>
          </>
        )}
      </QueryView>
    </View>
  );
}
