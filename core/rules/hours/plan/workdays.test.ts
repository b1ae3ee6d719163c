import { describe, expect, it } from 'vitest';
import { localTimeOf } from '../../../time/zone';
import { settleDays } from '../settle-days';
import {
  at,
  daysOf,
  guard,
  MONDAY,
  punchesOn,
  shiftOf,
  standard,
  times,
  timesheetOf,
} from '../timesheet.fixtures';

const night = (date) => punchesOn(date, '19:00 01:00 02:00 07:00');
const balances = (days) => days.map((day) => (day.incomplete ? 'incomplete' : day.balanceMin));

describe('giving punches to workdays', () => {
  it('keeps a night that crosses the end of the month on the date it began', () => {
    const timesheet = timesheetOf(guard, { punches: night('2027-03-31') });
    expect(daysOf(timesheet, '2027-03-31', '2027-04-01')).toMatchObject([
      { workedMin: 711, expectedMin: 711, nightMin: 360 },
      { kind: 'rest', marks: [] },
    ]);
  });

  it('keeps a rest night worked in full as one day', () => {
    const punches = [MONDAY, '2027-03-02', '2027-03-03'].flatMap(night);
    expect(balances(daysOf(timesheetOf(guard, { punches }), MONDAY, '2027-03-03'))).toEqual([
      0, 711, 0,
    ]);
  });

  it('starts a new day for a shift worked six hours early', () => {
    const punches = [
      ...punchesOn(MONDAY, '14:00 22:00'),
      ...punchesOn('2027-03-02', '08:00 16:00'),
    ];
    const timesheet = timesheetOf(shiftOf('14:00 22:00'), { punches });
    expect(balances(daysOf(timesheet, MONDAY, '2027-03-02'))).toEqual([0, 0]);
  });

  it('does not let a forgotten exit spoil the next day', () => {
    const punches = punchesOn(MONDAY, '08:00 12:00 13:00 08:00 12:00 13:00 17:00');
    expect(balances(daysOf(timesheetOf(standard, { punches }), MONDAY, '2027-03-02'))).toEqual([
      'incomplete',
      0,
    ]);
  });

  it('gives an arrival before midnight to the shift that starts at midnight', () => {
    const timesheet = timesheetOf(shiftOf('00:00 06:00'), {
      punches: punchesOn('2027-02-28', '23:57 06:00'),
    });
    expect(daysOf(timesheet, '2027-02-28', MONDAY).map((day) => day.marks.length)).toEqual([0, 2]);
  });

  it('reads a punch on the company’s clock', () => {
    const punches = [{ id: 'a', at: Date.parse('2027-03-01T12:00:00Z') }];
    const [day] = daysOf(timesheetOf(standard, { zone: 'America/Manaus', punches }), MONDAY);
    expect(localTimeOf(day.marks[0].at, 'America/Manaus')).toBe('08:00');
    expect(day.lateMin).toBe(0);
  });

  it('leaves a closed day its punches when the next day’s plan changes', () => {
    const timesheet = timesheetOf(guard, {
      punches: punchesOn('2027-03-31', '19:00 01:00 02:00 07:50'),
      planChanges: { '2027-04-01': { times: times('08:00 12:00') } },
      pinnedWorkdays: [
        {
          date: '2027-03-31',
          firstPunchAt: at('2027-03-31 19:00'),
          lastPunchAt: at('2027-04-01 07:50'),
        },
      ],
    });
    expect(daysOf(timesheet, '2027-04-01')[0].marks).toEqual([]);
  });
});

describe('a day in progress', () => {
  const mondayAt = (now, shift, punches) =>
    settleDays(
      timesheetOf(shift, { punches: punchesOn(MONDAY, punches) }),
      { from: MONDAY, to: MONDAY },
      at(now),
    )[0];

  it('is neither absent, incomplete nor banked', () => {
    const evening = '2027-03-01 23:59';
    expect(mondayAt(evening, standard, '')).toMatchObject({ absent: false, balanceMin: 0 });
    expect(mondayAt(evening, standard, '08:00').incomplete).toBe(false);
    expect(mondayAt(evening, standard, '08:03 12:00 13:00 17:30')).toMatchObject({
      provisional: true,
      balanceMin: 27,
      bankMin: 0,
    });
  });

  it('is over at midnight', () => {
    expect(mondayAt('2027-03-02 00:00', standard, '').absent).toBe(true);
    expect(mondayAt('2027-03-02 00:00', standard, '08:03 12:00 13:00 17:30').bankMin).toBe(27);
  });

  it('outlasts midnight while a punch could still belong to it', () => {
    expect(mondayAt('2027-03-02 06:00', guard, '19:00 01:00 02:00').provisional).toBe(true);
    expect(mondayAt('2027-03-02 01:00', standard, '08:00 12:00 13:00').provisional).toBe(true);
    expect(mondayAt('2027-03-02 03:00', standard, '08:00 12:00 13:00').incomplete).toBe(true);
  });
});
