import { describe, expect, it } from 'vitest';
import { addDays } from '../../../time/calendar';
import {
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
  timesheetOf,
  under,
  warningsOn,
  workedExactly,
} from '../timesheet.fixtures';

function warningsOfWeek(shift, monday = MONDAY) {
  const week = { from: monday, to: addDays(monday, 6) };
  return daysOf(workedExactly(timesheetOf(shift), week), week.from, week.to).flatMap(
    (day) => day.warnings,
  );
}

describe('legal-limit warnings', () => {
  it('flags a very long day, and the short rest before the next', () => {
    const punches = [
      ...punchesOn(MONDAY, '08:00 12:00 13:00 01:10'),
      ...punchesOn('2027-03-02', '08:00 12:00 13:00 17:00'),
    ];
    const [monday, tuesday] = daysOf(timesheetOf(standard, { punches }), MONDAY, '2027-03-02');
    expect(monday.warnings).toEqual([
      { code: 'overtime', actual: 517, limit: 120 },
      { code: 'unbroken_work', actual: 730, limit: 360 },
    ]);
    expect(tuesday.warnings).toEqual([{ code: 'short_rest', actual: 410, limit: 660 }]);
    expect(tuesday.balanceMin).toBe(0);
  });

  it.each([
    ['08:00 12:00 14:01 18:01', ['long_break']],
    ['08:00 12:00 14:00 18:00', []],
    ['08:00 14:01 15:01 17:00', ['unbroken_work']],
  ])('%s gives %j', (punches, codes) => {
    expect(warningsOn(dayOf(standard, punches))).toEqual(codes);
  });

  it('takes neither excused time for a break, nor tolerated minutes for work', () => {
    const absences = [leave('medical', '13:00', '15:30')];
    expect(dayOf(standard, '08:00 12:00 15:30 17:00', { absences }).warnings).toEqual([]);
    expect(warningsOn(dayOf(shiftOf('09:00 15:00'), '08:58 15:02'))).toEqual(['short_break']);
  });

  it('asks for 35 hours around a weekly rest day', () => {
    const punches = [
      ...punchesOn('2027-03-06', '19:00 23:00'),
      ...punchesOn('2027-03-08', '08:00 12:00'),
    ];
    const [monday] = daysOf(timesheetOf(standard, { punches }), '2027-03-08');
    expect(monday.warnings).toEqual([{ code: 'short_weekly_rest', actual: 1980, limit: 2100 }]);
    expect(monday.missingRestMin).toBe(0);
  });

  it.each([
    [{}, ['2027-03-28']],
    [under({ maxSundaysInARow: 2 }), ['2027-03-21', '2027-03-28']],
    [{ sex: 'female' }, ['2027-03-14', '2027-03-21', '2027-03-28']],
  ])('counts Sundays in a row (%#)', (person, flagged) => {
    const march = { from: MONDAY, to: '2027-03-31' };
    const timesheet = workedExactly(
      timesheetOf(shiftOf('08:00 12:00', { weekDays: [0] }), person),
      march,
    );
    const days = daysOf(timesheet, march.from, march.to);
    expect(
      days.filter((day) => warningsOn(day).includes('sundays_in_a_row')).map(({ date }) => date),
    ).toEqual(flagged);
  });

  it.each([
    ['2009-03-02', ['minor_at_night']],
    ['2009-03-01', []],
  ])('someone born on %s, at night, gives %j', (birthDate, codes) => {
    expect(warningsOn(dayOf(shiftOf('19:30 23:00'), '19:30 23:00', { birthDate }))).toEqual(codes);
  });

  it('allows exactly two hours of overtime', () => {
    expect(warningsOn(dayOf(standard, '08:00 12:00 13:00 19:00'))).toEqual([]);
  });

  it.each([
    ['08:00 12:00 12:40 17:00', 20],
    ['08:00 12:00 12:55 18:00', 0],
    ['08:00 17:00', 60],
    ['08:00 13:00', 15],
    ['08:00 12:00', 0],
  ])('%s misses %i minutes of break', (punches, missingBreakMin) => {
    const day = dayOf(standard, punches);
    expect(day.missingBreakMin).toBe(missingBreakMin);
    expect(warningsOn(day).includes('short_break')).toBe(missingBreakMin > 0);
  });

  it.each(['09:00 13:00', '08:58 13:03'])(
    'asks for no break on a short Saturday of %s',
    (punches) => {
      expect(dayOf(shop, punches, { date: '2027-03-06' })).toMatchObject({
        expectedMin: 240,
        balanceMin: 0,
        warnings: [],
      });
    },
  );

  it('holds the planned week to the limit in force', () => {
    expect(warningsOfWeek(office)).toEqual([]);
    expect(warningsOfWeek(office, '2027-12-20')).toEqual([
      { code: 'long_week', actual: 2520, limit: 2400 },
    ]);
  });

  it('judges a cycle by its average week', () => {
    expect(warningsOfWeek(guard)).toEqual([]);
    const longer = shiftOf('06:00 12:00 13:00 20:00', everyOtherDay(MONDAY));
    expect(warningsOfWeek(longer).filter(({ code }) => code === 'long_week')).toEqual([
      { code: 'long_week', actual: 2730, limit: 2520 },
    ]);
  });

  it('asks for the rest days in force', () => {
    const sixDays = shiftOf('08:00 12:00', { weekDays: [1, 2, 3, 4, 5, 6] });
    expect(warningsOfWeek(sixDays, '2026-11-09')).toEqual([]);
    expect(warningsOfWeek(sixDays)).toEqual([{ code: 'few_rest_days', actual: 1, limit: 2 }]);
  });

  it('flags a seventh day in a row', () => {
    const everyDay = shiftOf('08:00 12:00', { weekDays: [0, 1, 2, 3, 4, 5, 6] });
    expect(warningsOfWeek(everyDay).at(-1)).toEqual({ code: 'days_in_a_row', actual: 7, limit: 6 });
  });
});
