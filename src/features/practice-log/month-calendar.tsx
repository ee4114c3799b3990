import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDay } from '@/calendar/calendar-day';
import {
  addCalendarMonths,
  getCalendarMonth,
  parseCalendarMonth,
  type CalendarMonth,
} from '@/calendar/calendar-month';
import { useUserQuery } from '@/queries/use-user-query';
import { listCheckIns } from '@/storage/check-ins';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { DayDetails } from './day-details';
import { MonthGrid } from './month-grid';

/** The check-ins of one month, with the note and sheet of the selected day below them. */
export const MonthCalendar = memo(function MonthCalendar({
  today,
}: {
  today: CalendarDay;
}): ReactElement {
  const { t, i18n } = useTranslation(['practiceLog', 'common']);
  // Null follows `today`, also across midnight.
  const [pastMonth, setPastMonth] = useState<CalendarMonth | null>(null);
  const [chosenDay, setChosenDay] = useState<CalendarDay | null>(null);
  const currentMonth = getCalendarMonth(today);
  const month = pastMonth ?? currentMonth;
  const checkInsQuery = useUserQuery(['checkIns', month], (database) =>
    listCheckIns(database, month),
  );
  const selectedCheckIn = checkInsQuery.data?.find(({ date }) => date === (chosenDay ?? today));

  function moveMonth(monthCount: number): void {
    const nextMonth = addCalendarMonths(month, monthCount);
    setPastMonth(nextMonth < currentMonth ? nextMonth : null);
    setChosenDay(null);
  }

  return (
    <Card>
      <View className="flex-row items-center justify-between px-1 pt-1">
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <Text role="heading" aria-live="polite" isBold>
          {parseCalendarMonth(month).toLocaleDateString(i18n.language, {
            year: 'numeric',
            month: 'long',
          })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          isDisabled={pastMonth === null}
          onPress={() => moveMonth(1)}
        />
      </View>
      <MonthGrid
        month={month}
        today={today}
        checkedInDays={new Set(checkInsQuery.data?.map(({ date }) => date))}
        selectedDay={selectedCheckIn?.date}
        onSelectDay={setChosenDay}
      />
      {checkInsQuery.isError && (
        <View className="px-3 pb-3">
          <Notice
            variant="error"
            message={t('common:readFailed.title')}
            action={
              <TextButton text={t('common:retry')} onPress={() => void checkInsQuery.refetch()} />
            }
          />
        </View>
      )}
      {selectedCheckIn && <DayDetails checkIn={selectedCheckIn} />}
    </Card>
  );
});
