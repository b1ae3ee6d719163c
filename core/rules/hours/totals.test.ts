import { expect, it } from 'vitest';
import { formatDuration } from '../../time/minutes';
import { daysOf, MONDAY, punchesOn, standard, timesheetOf } from './timesheet.fixtures';
import { setAsideIn, totalsOf } from './totals';

const threeDays = (...worked) =>
  daysOf(
    timesheetOf(standard, { punches: punchesOn(MONDAY, worked.join(' ')) }),
    MONDAY,
    '2027-03-03',
  );

it('adds three days of twenty minutes up to exactly an hour', () => {
  const days = threeDays(...Array(3).fill('08:00 12:00 13:00 17:20'));
  expect(formatDuration(totalsOf(days).bankMin)).toBe('01:00');
});

it('accounts for every minute between worked less expected and the balance', () => {
  const days = threeDays('08:03 12:00 13:00 17:00', '08:00 12:00 13:00', '08:00 12:00 13:00 17:30');
  expect(totalsOf(days)).toMatchObject({ workedMin: 1227, expectedMin: 1440, balanceMin: 30 });
  expect(setAsideIn(days)).toEqual({ tolerance: 3, incomplete: 240, noBalance: 0 });
});
