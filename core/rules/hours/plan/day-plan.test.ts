import { describe, expect, it } from 'vitest';
import { withChanges } from '../settle-days';
import {
  always,
  dayOf,
  daysOf,
  everyOtherDay,
  guard,
  leave,
  MONDAY,
  office,
  punchesOn,
  shiftOf,
  shop,
  standard,
  times,
  timesheetOf,
  workedExactly,
} from '../timesheet.fixtures';
import { totalsOf } from '../totals';
import { planDay } from './day-plan';
import { expectedMinOf, weekLoadOf } from './shift-load';

const march = { from: MONDAY, to: '2027-03-31' };
const expected = (days) => days.map((day) => day.expectedMin);

describe('the plan', () => {
  it('swaps two guards’ nights and leaves their cycles alone', () => {
    const night = times('19:00 01:00 02:00 07:00');
    const first = timesheetOf(guard, {
      planChanges: { '2027-03-05': { times: null }, '2027-03-06': { times: night } },
    });
    const second = timesheetOf(
      { ...guard, ...everyOtherDay('2027-03-02') },
      { planChanges: { '2027-03-05': { times: night }, '2027-03-06': { times: null } } },
    );
    const [firstDays, secondDays] = [first, second].map((timesheet) =>
      daysOf(workedExactly(timesheet, march), '2027-03-04', '2027-03-08'),
    );
    expect(expected(firstDays)).toEqual([0, 0, 711, 711, 0]);
    expect(expected(secondDays)).toEqual([711, 711, 0, 0, 711]);
    expect([...firstDays, ...secondDays].filter((day) => day.balanceMin || day.incomplete)).toEqual(
      [],
    );
  });

  it('follows a move to another shift from its date', () => {
    const timesheet = timesheetOf(office, {
      assignments: [...always('office'), { effectiveFrom: '2027-03-16', value: 'standard' }],
      shifts: { office: always(office), standard: always(standard) },
    });
    const days = daysOf(workedExactly(timesheet, march), march.from, march.to);
    expect(expected(days.slice(14, 16))).toEqual([504, 480]);
    expect(totalsOf(days)).toMatchObject({ balanceMin: 0, expectedMin: 11 * 504 + 12 * 480 });
  });

  it('leaves an excused day alone when the shift later moves', () => {
    const timesheet = timesheetOf(standard, {
      shifts: {
        shift: [
          ...always(standard),
          { effectiveFrom: '2027-03-10', value: shiftOf('09:00 13:00 14:00 18:00') },
        ],
      },
      absences: [{ ...leave('medical', '08:00', '17:00'), from: '2027-03-03', to: '2027-03-03' }],
    });
    expect(daysOf(timesheet, '2027-03-03')[0]).toMatchObject({ balanceMin: 0, absent: false });
  });

  it('runs a cycle backwards from its first date too', () => {
    const fourByTwo = { ...standard, cycle: { workDays: 4, restDays: 2, startsOn: '2027-03-04' } };
    expect(expected(daysOf(timesheetOf(fourByTwo), MONDAY, '2027-03-08'))).toEqual([
      480, 0, 0, 480, 480, 480, 480, 0,
    ]);
  });

  it('works through a holiday only where the cycle says so', () => {
    const holidays = { [MONDAY]: 'Feriado' };
    const resting = { ...guard, cycle: { ...guard.cycle, holidaysAreOrdinary: false } };
    expect(planDay(timesheetOf(guard, { holidays }), MONDAY).kind).toBe('work');
    expect(planDay(timesheetOf(resting, { holidays }), MONDAY).kind).toBe('holiday');
  });

  it('gives someone with no shift worked time but no balance', () => {
    expect(dayOf(null, '09:00 19:00')).toMatchObject({
      workedMin: 600,
      expectedMin: 0,
      balanceMin: 0,
      bankMin: 0,
      warnings: [],
    });
    expect(dayOf(null, '').absent).toBe(false);
  });
});

describe('tracking', () => {
  it('expects nothing before the first punch', () => {
    const passedOver = { trackedFrom: null, punches: punchesOn(MONDAY, '08:00') };
    const timesheet = withChanges(timesheetOf(standard, passedOver), {
      addPunches: punchesOn('2027-03-08', '08:00'),
    });
    expect(expected(daysOf(timesheet, '2027-03-04', '2027-03-09'))).toEqual([0, 0, 0, 0, 480, 480]);
  });

  it('expects nothing of someone who has not started', () => {
    expect(dayOf(standard, '', { trackedFrom: null })).toMatchObject({
      kind: 'untracked',
      absent: false,
    });
  });

  it('expects nothing outside the employment', () => {
    const timesheet = timesheetOf(standard, { hiredOn: '2027-03-02', terminatedOn: '2027-03-03' });
    expect(expected(daysOf(timesheet, MONDAY, '2027-03-04'))).toEqual([0, 480, 480, 0]);
  });
});

describe('a shift’s load', () => {
  it.each([
    [standard, 480, 2400],
    [office, 504, 2520],
    [shop, 480, 2160],
    [guard, 711, 2489],
  ])('follows from its times (%#)', (shift, dayMin, plannedMin) => {
    expect(expectedMinOf(shift)).toBe(dayMin);
    expect(weekLoadOf(shift, MONDAY)).toMatchObject({
      plannedMin,
      overLimit: false,
      tooFewRestDays: false,
    });
  });

  it.each([
    ['2026-12-15', 2640, false],
    ['2026-12-16', 2520, false],
    ['2027-12-16', 2400, true],
  ])('is held on %s to %i minutes', (date, limitMin, overLimit) => {
    expect(weekLoadOf(office, date)).toMatchObject({ limitMin, overLimit });
  });
});
