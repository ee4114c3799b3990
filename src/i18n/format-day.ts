import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseCalendarDay, type CalendarDay } from '@/calendar/calendar-day';

import { i18n } from './i18n';

/** Returns "Today", "Yesterday" or a short date, with the year only if it is not the current one. */
export function formatDay(day: CalendarDay, today: CalendarDay): string {
  const date = parseCalendarDay(day);
  const todayDate = parseCalendarDay(today);
  const ageDays = differenceInCalendarDays(todayDate, date);
  if (ageDays === 0) return i18n.t('today');
  if (ageDays === 1) return i18n.t('yesterday');
  const year = date.getFullYear() === todayDate.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(i18n.language, { year, month: 'short', day: 'numeric' });
}
