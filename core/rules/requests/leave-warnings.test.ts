import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../time/calendar';
import { leaveWarningsOf } from './leave-warnings';
import { defaultReason } from './reason-settings';

const days = (from, count, times = []) => ({ from, to: addDays(from, count - 1), times });

const warn = (code, leave, others = [], settings = {}) =>
  leaveWarningsOf({ ...defaultReason(code, 'en'), ...settings }, leave, others);

test.each([
  ['bereavement', '2027-03-01', 2],
  ['marriage', '2027-03-01', 3],
  ['paternity_leave', '2026-12-01', 5],
  ['paternity_leave', '2027-03-01', 10],
  ['maternity_leave', '2027-03-01', 120],
  ['blood_donation', '2027-03-01', 1],
  ['voter_registration', '2027-03-01', 2],
  ['prenatal_appointment', '2027-03-01', 6],
  ['child_appointment', '2027-03-01', 1],
  ['cancer_screening', '2027-03-01', 3],
  ['suspension', '2027-03-01', 30],
  ['notice_reduction', '2027-03-01', 7],
])('%s from %s warns only past %i days', (code, from, limit) => {
  expect(warn(code, days(from, limit))).toEqual([]);
  expect(warn(code, days(from, limit + 1))).toMatchObject([
    { code: 'over_limit', limit: { days: limit }, days: limit + 1 },
  ]);
});

test('a yearly limit looks twelve months back', () => {
  const earlier = [days('2026-03-10', 1)];
  expect(warn('blood_donation', days('2027-03-09', 1), earlier)).toMatchObject([{ days: 2 }]);
  expect(warn('blood_donation', days('2027-03-10', 1), earlier)).toEqual([]);
});

test('requests that touch are one occasion, and a company’s limit replaces the law’s', () => {
  const first = [days('2027-03-01', 3)];
  expect(warn('marriage', days('2027-03-04', 1), first)).toMatchObject([{ days: 4 }]);
  expect(warn('marriage', days('2027-03-04', 1), first, { limitDays: 5 })).toEqual([]);
  expect(warn('bereavement', days('2027-05-01', 2), [days('2027-03-01', 2)])).toEqual([]);
});

test('the notice period is shortened by two hours on each of its days', () => {
  expect(warn('notice_reduction', days('2027-03-01', 30, ['15:00', '17:00']))).toEqual([]);
  expect(warn('notice_reduction', days('2027-03-01', 30, ['14:00', '17:00']))).toEqual([
    { code: 'over_two_hours' },
  ]);
});

test('certificates add up within 60 days, and appointments do not count', () => {
  const leave = days('2027-03-01', 10);
  expect(warn('medical', leave, [days('2027-02-01', 10)])).toEqual([
    { code: 'sixteenth_day', date: '2027-03-06' },
  ]);
  expect(warn('medical', leave, [days('2026-12-01', 10)])).toEqual([]);
  expect(warn('medical', leave, [days('2027-02-01', 10, ['08:00', '10:00'])])).toEqual([]);
});

test('however an illness is cut into certificates, those that reach its sixteenth day name it', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(lengths, (counts) => {
      const leaves = [];
      for (const count of counts)
        leaves.push(days(addDays(leaves.at(-1)?.to ?? '2027-02-28', 1), count));
      for (const leave of leaves) {
        const others = leaves.filter((other) => other !== leave);
        expect(warn('medical', leave, others).map(({ date }) => date)).toEqual(
          leave.to >= '2027-03-16' ? ['2027-03-16'] : [],
        );
      }
    }),
    { seed: 671 },
  );
});
