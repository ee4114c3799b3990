import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDay } from '@/calendar/calendar-day';
import { buildMonthGrid, type CalendarMonth } from '@/calendar/calendar-month';
import { Text } from '@/ui/text';

import { DayCell } from './day-cell';

interface MonthGridProps {
  month: CalendarMonth;
  today: CalendarDay;
  checkedInDays: ReadonlySet<CalendarDay>;
  selectedDay: CalendarDay | undefined;
  onSelectDay: (day: CalendarDay) => void;
}

export function MonthGrid({
  month,
  today,
  checkedInDays,
  selectedDay,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation('practiceLog');
  return (
    <View className="px-1 pb-2">
      <View aria-hidden className="flex-row pb-1">
        {[...t('calendar.weekdayInitials')].map((initial, weekdayIndex) => (
          <Text key={weekdayIndex} size="caption" tone="textMuted" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
      {buildMonthGrid(month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((day, weekdayIndex) =>
            day === null ? (
              <View key={weekdayIndex} className="flex-1" />
            ) : (
              <DayCell
                key={day}
                day={day}
                today={today}
                isCheckedIn={checkedInDays.has(day)}
                isSelected={day === selectedDay}
                onSelect={onSelectDay}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
