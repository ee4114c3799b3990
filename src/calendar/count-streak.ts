import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarDay } from './calendar-day';

/** Tomorrow counts because a check-in is dated in the future after travelling west. */
const STREAK_END_OFFSETS = [-1, 0, 1];

/** Returns the longest run of consecutive `days` that ends yesterday, `today` or tomorrow. */
export function countStreak(days: readonly CalendarDay[], today: CalendarDay): number {
  const epochDays = new Set(days.map(toEpochDay));
  const runLengths = STREAK_END_OFFSETS.map((offset) => {
    const lastEpochDay = toEpochDay(today) + offset;
    let runLength = 0;
    while (epochDays.has(lastEpochDay - runLength)) runLength += 1;
    return runLength;
  });
  return Math.max(...runLengths);
}

/** `Date.parse` reads yyyy-MM-dd as UTC, in which every day has 24 hours. */
function toEpochDay(day: CalendarDay): number {
  return Date.parse(day) / millisecondsInDay;
}
