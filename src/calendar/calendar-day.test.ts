import { getDelayUntilMidnightMs, parseCalendarDay, toCalendarDay } from './calendar-day';
import { resetTimeZone, setTimeZone } from '../../test/set-time-zone';

const HOUR_MS = 3_600_000;

afterEach(resetTimeZone);

test.each([
  ['Asia/Shanghai', '2027-01-11T15:59:59.999Z', '2027-01-11'],
  ['Asia/Shanghai', '2027-01-11T16:00:00.000Z', '2027-01-12'],
  ['America/Los_Angeles', '2027-01-01T07:59:00.000Z', '2026-12-31'],
  ['Pacific/Kiritimati', '2027-01-11T10:00:00.000Z', '2027-01-12'],
])('in %s the instant %s is on %s', (timeZone, instant, expected) => {
  setTimeZone(timeZone);

  expect(toCalendarDay(new Date(instant))).toBe(expected);
});

test.each([
  ['Asia/Shanghai', '2027-01-11', '2027-01-10T16:00:00.000Z'],
  ['America/Los_Angeles', '2027-01-11', '2027-01-11T08:00:00.000Z'],
  // Clocks go from 23:59 to 01:00.
  ['America/Sao_Paulo', '2018-11-04', '2018-11-04T03:00:00.000Z'],
])('in %s the day %s starts at %s', (timeZone, day, expected) => {
  setTimeZone(timeZone);

  expect(parseCalendarDay(day).toISOString()).toBe(expected);
});

test.each([
  ['an ordinary evening', 'Asia/Shanghai', '2027-01-11T22:30+08:00', 1.5],
  ['midnight itself', 'Asia/Shanghai', '2027-01-11T00:00+08:00', 24],
  ['the start of daylight saving', 'America/New_York', '2026-03-08T00:00-05:00', 23],
  ['the end of daylight saving', 'America/New_York', '2026-11-01T00:00-04:00', 25],
  ['a half-hour change', 'Australia/Lord_Howe', '2025-10-05T00:00+10:30', 23.5],
  ['the eve of a day with no 00:00', 'America/Sao_Paulo', '2018-11-03T23:00-03:00', 1],
  ['a repeated last hour', 'America/Sao_Paulo', '2019-02-16T23:30-02:00', 1.5],
  ['the eve of a day with no last hour', 'America/Nuuk', '2025-03-28T23:30-02:00', 0.5],
])('the delay until midnight is correct at %s', (_case, timeZone, now, expectedHours) => {
  setTimeZone(timeZone);

  expect(getDelayUntilMidnightMs(new Date(now)) / HOUR_MS).toBe(expectedHours);
});
