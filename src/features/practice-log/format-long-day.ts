import { parseCalendarDay, type CalendarDay } from '@/calendar/calendar-day';
import { i18n } from '@/i18n/i18n';

/** Returns `day` with its weekday and full month name, such as "Monday, January 11". */
export function formatLongDay(day: CalendarDay): string {
  return parseCalendarDay(day).toLocaleDateString(i18n.language, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
}
