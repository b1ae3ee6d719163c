import { expect, test } from 'vitest';
import { mayCrossMidnight } from './time-order';

test.each([
  ['12:00 08:00', '08:00 17:00', false],
  ['22:00 02:00', '19:00 07:00', true],
  ['18:00 08:00', '19:00 07:00', true],
  ['04:00 02:00', '19:00 07:00', false],
  ['23:00 20:00', '19:00 07:00', false],
  ['22:00 00:00', '16:00 00:00', true],
])('%s can run past midnight on a shift of %s: %s', (asked, shift, may) => {
  const [start, end] = shift.split(' ');
  expect(mayCrossMidnight(asked.split(' '), { times: { start, end }, dailyMin: null })).toBe(may);
});

test('with no fixed times, it may if it fits in the day’s hours', () => {
  expect(mayCrossMidnight(['22:00', '02:00'], { times: null, dailyMin: 480 })).toBe(true);
  expect(mayCrossMidnight(['12:00', '08:00'], { times: null, dailyMin: 480 })).toBe(false);
});
