import { addCalendarMonths, buildMonthGrid, getCalendarMonth } from './calendar-month';
import { resetTimeZone, setTimeZone } from '../../test/set-time-zone';

afterEach(resetTimeZone);

test('the month of a day is its yyyy-MM prefix', () => {
  expect(getCalendarMonth('2027-01-31')).toBe('2027-01');
});

test.each([
  ['2027-01', -1, '2026-12'],
  ['2027-01', 1, '2027-02'],
  ['2026-12', 1, '2027-01'],
])('%s plus %i months is %s', (month, monthCount, expected) => {
  setTimeZone('America/Los_Angeles');

  expect(addCalendarMonths(month, monthCount)).toBe(expected);
});

test.each(['Asia/Shanghai', 'America/Los_Angeles'])('weeks start on Monday in %s', (timeZone) => {
  setTimeZone(timeZone);

  const [firstWeek] = buildMonthGrid('2027-01');

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

test('the last week is padded with null and includes a leap day', () => {
  const lastWeek = buildMonthGrid('2028-02').at(-1);

  expect(lastWeek).toEqual(['2028-02-28', '2028-02-29', null, null, null, null, null]);
});

test.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2026-11', 6],
])('%s has %i weeks', (month, expected) => {
  expect(buildMonthGrid(month)).toHaveLength(expected);
});

test('a month whose first day has no 00:00 starts on the correct weekday', () => {
  setTimeZone('America/Asuncion');

  expect(buildMonthGrid('2023-10')[0]).toEqual([null, null, null, null, null, null, '2023-10-01']);
});
