import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { chunk, range } from 'es-toolkit';

import { type CalendarDay, parseCalendarDay } from './calendar-day';

/** A month without a time zone, as yyyy-MM. */
export type CalendarMonth = string;

export function getCalendarMonth(day: CalendarDay): CalendarMonth {
  return day.slice(0, 'yyyy-MM'.length);
}

/** Returns the first instant of `month` in the device's current time zone. */
export function parseCalendarMonth(month: CalendarMonth): Date {
  return parseCalendarDay(`${month}-01`);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return lightFormat(addMonths(parseCalendarMonth(month), monthCount), 'yyyy-MM');
}

/** Returns the weeks of `month`, each from Monday to Sunday, with null outside the month. */
export function buildMonthGrid(month: CalendarMonth): (CalendarDay | null)[][] {
  const monthStart = parseCalendarMonth(month);
  const leadingCellCount = getISODay(monthStart) - 1;
  const dayCount = getDaysInMonth(monthStart);
  const weekCount = Math.ceil((leadingCellCount + dayCount) / daysInWeek);
  const cells = range(weekCount * daysInWeek).map((cellIndex) => {
    const dayOfMonth = cellIndex - leadingCellCount + 1;
    if (dayOfMonth < 1 || dayOfMonth > dayCount) return null;
    return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
  });
  return chunk(cells, daysInWeek);
}
