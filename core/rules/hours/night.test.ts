import { describe, expect, it } from 'vitest';
import { dayOf, guard, shiftOf } from './timesheet.fixtures';

describe('night work', () => {
  it.each([
    ['22:00 05:00', 420, 480],
    ['18:00 23:00', 60, 309],
    ['04:00 10:00', 60, 369],
    ['22:00 02:00 03:00 07:00', 480, 549],
    ['23:00 02:00 03:00 07:00', 420, 480],
    ['01:30 07:00', 210, 360],
    ['18:00 22:30 04:30 08:00', 60, 489],
  ])('%s has %i night minutes and counts as %i', (times, nightMin, countedMin) => {
    expect(dayOf(shiftOf(times), times)).toMatchObject({
      nightMin,
      workedMin: countedMin,
      expectedMin: countedMin,
    });
  });

  it('still runs on past 05:00 after an arrival within tolerance', () => {
    expect(dayOf(shiftOf('22:00 02:00 03:00 07:00'), '22:03 02:00 03:00 07:00').nightMin).toBe(477);
  });

  it('earns no premium before tracking begins', () => {
    expect(dayOf(guard, '19:00 01:00 02:00 07:00', { trackedFrom: '2027-04-01' })).toMatchObject({
      nightMin: 0,
      workedMin: 660,
    });
  });

  it('stops at 05:00 on 12x36', () => {
    expect(dayOf(guard, '19:00 01:00 02:00 07:00')).toMatchObject({
      nightMin: 360,
      workedMin: 711,
    });
  });
});
