import { addDays } from 'date-fns/addDays';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

/** A date without a time zone, as yyyy-MM-dd. Its string order is its chronological order. */
export type CalendarDay = string;

export const calendarDaySchema = z.iso.date();

/** Returns the day that contains `instant` in the device's current time zone. */
export function toCalendarDay(instant: Date): CalendarDay {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the first instant of `day` in the device's current time zone. */
export function parseCalendarDay(day: CalendarDay): Date {
  return parseISO(day);
}

/** Returns the time from `now` to the start of the next local day, which is always positive. */
export function getDelayUntilMidnightMs(now: Date): number {
  // The inner `startOfDay` matters where the time of `now` does not exist on the next day.
  return differenceInMilliseconds(startOfDay(addDays(startOfDay(now), 1)), now);
}
