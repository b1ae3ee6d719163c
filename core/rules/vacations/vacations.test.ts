import { sumBy } from 'es-toolkit/math/sumBy';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, datesIn } from '../../time/calendar';
import { guard, standard, timesheetOf } from '../hours/timesheet.fixtures';
import { vacationBalanceOf } from './balance';
import { dayCountOf, earningYearsOf, lastHireOverdueOn } from './earning-years';
import { vacationWarningsOf } from './warnings';

const TODAY = '2027-01-08';

const booking = (from, days, soldDays = 0) => ({ from, to: addDays(from, days - 1), soldDays });

/** Their first year ended on 31 August 2026. */
const recordOf = (more = {}) => ({
  hiredOn: '2025-09-01',
  registeredOn: '2025-09-01',
  opening: null,
  bookings: [],
  absences: [],
  ...more,
});

const veteran = { hiredOn: '2019-06-10', registeredOn: TODAY };

describe('a balance', () => {
  const balanceOf = (more, today = TODAY) => vacationBalanceOf(recordOf(more), today);

  it.each([
    ['2026-08-31', { daysLeft: 0, deadline: null, alert: null }],
    ['2026-09-01', { daysLeft: 30, deadline: '2027-08-31', startBy: '2027-08-02', alert: null }],
    ['2027-06-03', { alert: 'due_soon', overdueDays: 0 }],
    ['2027-09-01', { daysLeft: 60, overdueDays: 30, alert: 'overdue' }],
  ])('on %s', (today, expected) => {
    expect(balanceOf({}, today)).toMatchObject(expected);
  });

  it.each(['2026-02-28', '2026-03-01', '2028-02-29'])(
    'is overdue on %s for no recent hire',
    (today) => {
      const after = lastHireOverdueOn(today);
      const overdueFor = (hiredOn) =>
        balanceOf({ hiredOn, registeredOn: hiredOn }, today).overdueDays;
      expect(
        datesIn({ from: addDays(after, 1), to: addDays(after, 5) }).filter(overdueFor),
      ).toEqual([]);
      expect(overdueFor(addDays(after, -1))).toBe(30);
    },
  );

  it.each([
    [5, 30],
    [6, 24],
    [14, 24],
    [15, 18],
    [23, 18],
    [24, 12],
    [32, 12],
    [33, 0],
  ])('with %i absences has %i days', (length, days) => {
    const absences = Array.from({ length }, (_, index) => addDays('2026-01-05', index));
    expect(balanceOf({ absences }).daysLeft).toBe(days);
  });

  it('counts the booked days that fall after the deadline as overdue', () => {
    expect(balanceOf({ bookings: [booking('2027-08-16', 20, 10)] })).toMatchObject({
      daysLeft: 0,
      bookedDays: 20,
      overdueDays: 4,
    });
  });

  it('owes someone who moves in nothing for the years before', () => {
    expect(balanceOf(veteran)).toMatchObject({ daysLeft: 0, overdueDays: 0, alert: 'no_opening' });
  });

  it('sets their next vacation against the unknown year, so the following deadline still shows', () => {
    const record = { ...veteran, bookings: [booking('2027-03-01', 30)] };
    expect(balanceOf(record, '2027-06-10')).toMatchObject({
      daysLeft: 30,
      deadline: '2028-06-09',
      alert: null,
    });
  });

  it('spreads an opening figure over the latest years, and takes off only later days', () => {
    const opening = { date: TODAY, days: 40 };
    expect(balanceOf({ ...veteran, opening })).toMatchObject({
      daysLeft: 40,
      overdueDays: 10,
      deadline: '2026-06-09',
    });
    const bookings = [booking('2027-01-04', 14)];
    expect(balanceOf({ ...veteran, opening, bookings }, '2027-02-01')).toMatchObject({
      daysLeft: 30,
      overdueDays: 0,
      deadline: '2027-06-09',
    });
  });

  it('gives every booked or sold day to exactly one year', () => {
    const drawn = fc.array(fc.tuple(fc.nat(2000), fc.integer({ min: 1, max: 90 }), fc.nat(10)));
    const conserves = (spells, absentDays) => {
      const bookings = spells.map(([start, days, sold]) =>
        booking(addDays('2025-09-01', start), days, sold),
      );
      const absences = absentDays.map((day) => addDays('2025-09-01', day));
      const years = earningYearsOf(recordOf({ bookings, absences }), TODAY);
      const usedIn = (year) => sumBy(year.parts, dayCountOf) + year.soldDays;
      expect(sumBy(years, usedIn)).toBe(sumBy(spells, ([, days, sold]) => days + sold));
      for (const year of years) {
        expect(year.daysLeft).toBe(year.earnedDays - usedIn(year));
        expect(year.daysLeft).toBeGreaterThanOrEqual(0);
      }
    };
    fc.assert(
      fc.property(drawn, fc.array(fc.nat(700), { maxLength: 80, size: 'max' }), conserves),
      { seed: 15 },
    );
  });
});

describe('warnings', () => {
  const holidays = { '2027-04-21': 'Tiradentes' };
  const codesOf = (asked, more = {}, shift = standard) =>
    vacationWarningsOf(asked, {
      record: recordOf(more),
      schedule: timesheetOf(shift, { holidays }),
      today: TODAY,
      isAnnounced: false,
    }).map(({ code }) => code);

  it.each([
    ['30', []],
    ['14 10 6', []],
    ['10', []],
    ['10 10', ['no_long_part']],
    ['10 10 10', ['no_long_part']],
    ['20 6', ['short_remainder']],
    ['20 6 4', ['short_part']],
    ['14 5 5', ['too_many_parts']],
  ])('on the last part of %s days', (split, expected) => {
    const bookings = split
      .split(' ')
      .map((days, index) => booking(addDays('2027-03-01', 35 * index), Number(days)));
    expect(codesOf(bookings.pop(), { bookings })).toEqual(expected);
  });

  it.each([
    ['2027-03-03', []],
    ['2027-03-04', ['before_rest_day']],
    ['2027-03-05', ['before_rest_day']],
    ['2027-03-06', ['starts_on_day_off']],
    ['2027-04-19', ['before_holiday']],
    ['2027-02-01', ['short_notice']],
    ['2027-02-08', []],
    ['2027-08-09', ['past_deadline']],
  ])('on a start on %s', (start, expected) => {
    expect(codesOf(booking(start, 30))).toEqual(expected);
  });

  it('on days that are not earned yet, and on selling over a third', () => {
    const bookings = [booking('2026-10-05', 14, 10)];
    expect(codesOf(booking('2027-03-01', 20), { bookings })).toEqual(['not_earned']);
    expect(codesOf(booking('2027-03-01', 5, 1), { bookings })).toEqual(['sells_too_much']);
    const july = { bookings: [booking('2027-07-05', 30)] };
    expect(codesOf(booking('2027-03-01', 30), july)).toEqual(['not_earned']);
  });

  it('spare a 12x36 worker’s rests, and the first vacation of someone who moved in', () => {
    expect(codesOf(booking('2027-03-01', 30), {}, guard)).toEqual([]);
    expect(codesOf(booking('2027-03-01', 10), veteran)).toEqual([]);
  });
});
