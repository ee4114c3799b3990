import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getDelayUntilMidnightMs, toCalendarDay, type CalendarDay } from '@/calendar/calendar-day';
import { useServices } from '@/services/services-context';

/** The clock or the time zone can change while a timer runs, so the day is read this often. */
const MAX_POLL_INTERVAL_MS = 60_000;

/** Returns the current local day, and renders again when it changes. */
export function useToday(): CalendarDay {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDay(clock.getNow()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshToday(): void {
      const now = clock.getNow();
      setToday(toCalendarDay(now));
      clearTimeout(timer);
      timer = setTimeout(
        refreshToday,
        Math.min(getDelayUntilMidnightMs(now), MAX_POLL_INTERVAL_MS),
      );
    }
    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return (): void => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return today;
}
