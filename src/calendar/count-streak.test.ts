import { toCalendarDay } from './calendar-day';
import { countStreak } from './count-streak';
import { resetTimeZone, setTimeZone } from '../../test/set-time-zone';

afterEach(resetTimeZone);

test.each([
  ['no days', [], 0],
  ['today only', ['2027-01-02'], 1],
  ['a run that ends yesterday', ['2026-12-31', '2027-01-01'], 2],
  ['a run that ends today, unsorted', ['2027-01-02', '2026-12-31', '2027-01-01'], 3],
  ['a run that ended two days ago', ['2026-12-30', '2026-12-31'], 0],
  ['a gap before the run', ['2026-12-29', '2026-12-30', '2027-01-01', '2027-01-02'], 2],
  ['tomorrow after a gap', ['2026-12-31', '2027-01-01', '2027-01-03'], 2],
  ['a day far in the future', ['2027-01-02', '2030-01-01'], 1],
])('the streak on 2027-01-02 with %s, %j, is %i', (_case, days, expected) => {
  expect(countStreak(days, '2027-01-02')).toBe(expected);
});

test.each([
  ['start', ['2026-03-07', '2026-03-08', '2026-03-09'], '2026-03-09'],
  ['end', ['2026-10-31', '2026-11-01', '2026-11-02'], '2026-11-02'],
])('a streak continues across the %s of daylight saving', (_case, days, today) => {
  setTimeZone('America/New_York');

  expect(countStreak(days, today)).toBe(3);
});

test('a check-in dated tomorrow after travelling west stays in the streak', () => {
  setTimeZone('Asia/Shanghai');
  const days = ['2027-01-10T08:00+08:00', '2027-01-11T08:00+08:00', '2027-01-12T00:30+08:00'].map(
    (instant) => toCalendarDay(new Date(instant)),
  );

  setTimeZone('America/Los_Angeles');
  const today = toCalendarDay(new Date('2027-01-12T13:00+08:00'));

  expect([today, countStreak(days, today)]).toEqual(['2027-01-11', 3]);
});
