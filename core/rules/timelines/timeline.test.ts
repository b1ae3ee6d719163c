import fc from 'fast-check';
import { expect, it } from 'vitest';
import { newShift } from '../../contracts/schedules/shifts';
import { addDays, datesIn, EARLIEST_DATE } from '../../time/calendar';
import { shiftDutyOn } from '../hours/plan/shift-times';
import { shiftShape } from '../schedules/shift-shape';
import { formatDuty } from '../schedules/shift-text';
import { valueOn } from '../versions';
import { byField, changesBetween, versionsAfter } from './timeline';

const FIRST = '2027-03-01';
const dates = datesIn({ from: FIRST, to: '2027-04-11' });
const seeded = { seed: 26, numRuns: 200 };

it('gives each part, on each date, the value of the last change that names it', () => {
  const change = fc.record({
    effectiveFrom: fc.constantFrom(...dates.slice(0, 6)),
    parts: fc.dictionary(fc.constantFrom('team', 'shift'), fc.nat(2)),
  });
  const property = fc.property(fc.array(change), (changes) => {
    const versions = versionsAfter(byField(), { team: 0, shift: 0 }, changes);
    const expected = { team: 0, shift: 0 };
    for (const date of dates.slice(0, 7)) {
      for (const { parts } of changes.filter((one) => one.effectiveFrom === date))
        Object.assign(expected, parts);
      expect(valueOn(versions, date)).toEqual(expected);
    }
  });
  fc.assert(property, seeded);
});

const times = fc
  .tuple(fc.constantFrom('07:00', '08:00'), fc.constantFrom('16:00', '17:00'), fc.boolean())
  .map(([start, end, lunch]) => ({
    start,
    end,
    ...(lunch && { breakStart: '12:00', breakEnd: '13:00' }),
  }));
const weekDays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const shifts = fc
  .oneof(
    fc.tuple(times, weekDays, fc.array(times)).map(([usual, weekDays, own]) => ({
      ...usual,
      weekDays,
      weekdayTimes: weekDays
        .slice(0, own.length)
        .map((weekday, index) => ({ ...own[index], weekday })),
    })),
    times.map((usual) => ({ ...usual, cycle: { workDays: 2, restDays: 1, startsOn: FIRST } })),
    weekDays.map((weekDays) => ({ weekDays, dailyMin: 360 })),
  )
  .map(newShift);

it('rebuilds any run of shifts from its changes, with the same plan on every date', () => {
  const property = fc.property(fc.array(shifts, { minLength: 1, maxLength: 6 }), (values) => {
    const stored = values.map((value, week) => ({
      effectiveFrom: week === 0 ? EARLIEST_DATE : addDays(FIRST, 7 * week),
      value,
    }));
    const rebuilt = versionsAfter(shiftShape, values[0], changesBetween(shiftShape, stored));
    const plansOf = (versions) =>
      dates.map((date) => formatDuty(shiftDutyOn(valueOn(versions, date), date)));
    expect(plansOf(rebuilt)).toEqual(plansOf(stored));
  });
  fc.assert(property, seeded);
});
