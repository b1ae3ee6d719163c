import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeOfMinute } from '../../time/minutes';
import { absenceTimesOverlap } from './overlap';

test.each([
  ['08:00 12:00', '12:00 17:00', false],
  ['08:00 12:01', '12:00 17:00', true],
  ['22:00 02:00', '01:00 03:00', true],
  ['22:00 02:00', '02:00 07:00', false],
  ['15:00', '08:00 12:00', false],
  ['15:00', '16:00 17:00', true],
])('absences of %s and of %s overlap: %s', (first, second, overlap) => {
  expect(absenceTimesOverlap(first.split(' '), second.split(' '))).toBe(overlap);
});

const stretch = fc.record({ from: fc.nat(1439), length: fc.integer({ min: 1, max: 1439 }) });
const timesOf = ({ from, length }) => [timeOfMinute(from), timeOfMinute(from + length)];
const minutesOf = ({ from, length }) => Array.from({ length }, (_, index) => (from + index) % 1440);

test('two absences overlap exactly when some minute is in both, and a whole day overlaps any', () => {
  fc.assert(
    fc.property(stretch, stretch, (a, b) => {
      const covered = new Set(minutesOf(a));
      const share = minutesOf(b).some((minute) => covered.has(minute));
      expect(absenceTimesOverlap(timesOf(a), timesOf(b))).toBe(share);
      expect(absenceTimesOverlap([], timesOf(b))).toBe(true);
    }),
    { seed: 671 },
  );
});
