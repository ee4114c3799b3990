import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseCalendarDay, type CalendarDay } from '@/calendar/calendar-day';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { formatLongDay } from './format-long-day';

const CELL_CLASSES = 'h-11 flex-1 items-center justify-center';
const FACE_CLASSES = 'h-8 w-8 items-center justify-center rounded-lg';
/** Seals take these angles in turn, so that they look stamped by hand. */
const SEAL_ANGLES = ['-3deg', '2deg', '-1deg', '3deg', '0deg'];

interface DayCellProps {
  day: CalendarDay;
  today: CalendarDay;
  isCheckedIn: boolean;
  isSelected: boolean;
  onSelect: (day: CalendarDay) => void;
}

/** A checked-in day is a seal, and the only kind of day that responds to a tap. */
export const DayCell = memo(function DayCell({
  day,
  today,
  isCheckedIn,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation('practiceLog');
  const dayOfMonth = parseCalendarDay(day).getDate();

  if (isCheckedIn) {
    const rotate = SEAL_ANGLES[dayOfMonth % SEAL_ANGLES.length] ?? '0deg';
    return (
      <Touchable
        label={t('calendar.checkedIn', { date: formatLongDay(day) })}
        aria-expanded={isSelected}
        onPress={() => onSelect(day)}
        className={CELL_CLASSES}
      >
        <View
          className={`rounded-xl border-2 p-0.5 ${isSelected ? 'border-text' : 'border-transparent'}`}
          style={{ transform: [{ rotate }] }}
        >
          <View className={`${FACE_CLASSES} bg-accent`}>
            <Text tone="onAccent" isBold>
              {dayOfMonth}
            </Text>
          </View>
        </View>
      </Touchable>
    );
  }
  if (day === today) {
    return (
      <View className={CELL_CLASSES}>
        <View className={`${FACE_CLASSES} border border-dashed border-accent`}>
          <Text tone="accent" isBold>
            {dayOfMonth}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View className={CELL_CLASSES}>
      <Text tone={day < today ? 'text' : 'textMuted'}>{dayOfMonth}</Text>
    </View>
  );
});
