import { describe, expect, it } from 'vitest';
import {
  at,
  band,
  dayOf,
  daysOf,
  hoursOnly,
  leave,
  MONDAY,
  overtimeOn,
  parametersWith,
  punchesOn,
  shiftOf,
  standard,
  times,
  timesheetOf,
  under,
} from '../hours/timesheet.fixtures';
import { outlookAt } from '../hours/today/outlook';
import { agreementFaults, parameterFaults } from './faults';
import { legalRules } from './parameters';
import { agreementPresets } from './presets';

const nights = shiftOf('22:00 02:00 03:00 06:00');
const NIGHT = '22:00 02:00 03:00 06:00';

describe('overtime bands', () => {
  it('fall back on the parameters’ where none matches, and say which decided', () => {
    const day = dayOf(
      standard,
      '08:00 12:00 13:00 18:30',
      under({ overtime: [band(75, { afterMin: 60 })] }),
    );
    expect(overtimeOn(day)).toEqual(['60 at 50 to bank', '30 at 75 to payroll']);
    expect(day.overtime.map((part) => part.band.inherited)).toEqual([true, false]);
  });

  it('price a Sunday by its own row, whatever kind of day it is', () => {
    const agreement = under({ overtime: [band(150, { days: ['sunday'], afterMin: 120 })] });
    expect(
      overtimeOn(dayOf(standard, '08:00 11:00', { ...agreement, date: '2027-03-07' })),
    ).toEqual(['120 at 100 to bank', '60 at 150 to payroll']);
  });

  it('bank what fits under the cap once multiplied, and pay the rest', () => {
    const day = dayOf(
      standard,
      '08:00 12:00 13:00 19:00',
      under({ bankFactor: 1.5, bankCapMin: 120 }),
    );
    expect(overtimeOn(day)).toEqual(['80 at 50 to bank', '40 at 50 to payroll']);
    expect(day).toMatchObject({ bankMin: 120, balanceMin: 120 });
  });

  it('pay a rest day that is the seventh in a row', () => {
    const punches = [1, 2, 3, 4, 5, 6, 7].flatMap((day) =>
      punchesOn(`2027-03-0${day}`, '08:00 12:00'),
    );
    const weekend = daysOf(timesheetOf(standard, { punches }), '2027-03-06', '2027-03-07');
    expect(weekend.flatMap(overtimeOn)).toEqual(['240 at 100 to bank', '240 at 100 to payroll']);
  });

  it('show on the phone while the day is under way', () => {
    const timesheet = timesheetOf(standard, {
      ...under(agreementPresets.tiered.rules),
      punches: punchesOn(MONDAY, '08:00 12:00 13:00'),
    });
    expect(outlookAt(timesheet, at(`${MONDAY} 19:30`)).rates).toMatchObject([
      { percent: 60, overtimeMin: 120 },
      { percent: 100, overtimeMin: 30 },
    ]);
  });
});

describe('the other rules', () => {
  it.each([
    [agreementPresets.rural_crops.rules, '20:00 23:00', 120, 180],
    [agreementPresets.rural_livestock.rules, '03:00 07:00', 60, 240],
    [{ nightEnd: '06:00' }, '04:00 08:00', 120, 257],
    [{ nightRunsOn: 'whole' }, '23:00 03:00 04:00 07:00', 300, 463],
    [{ nightRunsOn: 'never' }, '22:00 03:00 04:00 07:00', 360, 531],
  ])('%j counts %s as %i at night and %i in all', (rules, punches, nightMin, workedMin) => {
    expect(dayOf(shiftOf(punches), punches, under(rules))).toMatchObject({
      nightMin,
      workedMin,
      balanceMin: 0,
    });
  });

  it.each([
    [{ bankTakesAbsences: false }, '', { payrollAbsenceMin: 480, losesRest: true }],
    [{ bankTakesAbsences: false }, '08:30 12:00 13:00 17:00', { bankMin: -30, losesRest: false }],
    [
      { bankTakesLateness: false },
      '08:30 12:00 13:00 17:00',
      { payrollDeficitMin: 30, losesRest: true },
    ],
    [
      { bankEnabled: false, restLostBy: 'absence' },
      '08:30 12:00 13:00 17:00',
      { losesRest: false },
    ],
    [
      { bankEnabled: false, restLostBy: 'nothing' },
      '',
      { payrollAbsenceMin: 480, losesRest: false },
    ],
    [{ minBreakMin: 30 }, '08:00 12:00 12:30 16:30', { missingBreakMin: 0 }],
    [
      { paidPauseMin: 10 },
      '08:02 10:00 10:10 12:00 13:00 17:00',
      { workedMin: 478, balanceMin: 0 },
    ],
    [{ paidPauseMin: 10 }, '08:00 10:00 10:11 12:00 13:00 17:00', { balanceMin: -11 }],
    [{ toleranceMin: 10 }, '08:09 12:00 13:00 17:00', { balanceMin: 0, lateMin: 0 }],
  ])('%j makes of "%s" %j', (rules, punches, figures) => {
    expect(dayOf(standard, punches, under(rules))).toMatchObject(figures);
  });

  it('leave a short planned break unpaid', () => {
    const short = '08:00 11:00 11:15 14:15';
    expect(dayOf(shiftOf(short), short, under({ paidPauseMin: 15 })).workedMin).toBe(360);
  });

  it('follow the parameters where the agreement is silent', () => {
    const more = { ...parametersWith({ bankEnabled: false }), ...under({ minBreakMin: 30 }) };
    expect(overtimeOn(dayOf(standard, '08:00 12:00 13:00 18:00', more))).toEqual([
      '60 at 50 to payroll',
    ]);
  });

  it('deduct unexcused time even with the bank on, and still call it late', () => {
    const absences = [leave('unexcused', '08:00', '08:30')];
    expect(dayOf(standard, '08:30 12:00 13:00 17:00', { absences })).toMatchObject({
      bankMin: 0,
      payrollDeficitMin: 30,
      lateMin: 30,
      losesRest: true,
    });
  });
});

describe('a holiday', () => {
  it.each([
    [false, '2027-03-02', []],
    [false, MONDAY, ['480 at 100 to bank']],
    [true, '2027-03-02', ['343 at 100 to bank']],
    [true, MONDAY, ['137 at 100 to bank']],
  ])(
    'split at midnight %s, on %s, gives Monday night %j',
    (holidaySplitsAtMidnight, date, overtime) => {
      const day = dayOf(nights, NIGHT, {
        holidays: { [date]: 'Feriado' },
        ...under({ holidaySplitsAtMidnight }),
      });
      expect(overtimeOn(day)).toEqual(overtime);
      expect(day.deficitMin).toBe(0);
    },
  );

  it('keeps its rate for someone rostered on it, whose no-show is an absence', () => {
    const rostered = {
      holidays: { [MONDAY]: 'Feriado' },
      planChanges: { [MONDAY]: { times: times('08:00 12:00'), worksHoliday: true } },
    };
    const worked = dayOf(standard, '08:20 12:00', rostered);
    expect([overtimeOn(worked), worked.lateMin]).toEqual([['220 at 100 to bank'], 20]);
    expect(dayOf(standard, '', rostered)).toMatchObject({ absent: true, bankMin: -240 });
  });
});

describe('a shift of six hours only', () => {
  it.each([
    ['11:00 14:00 14:30 17:38', [], { balanceMin: 0, lateMin: 0 }],
    ['06:00 09:00 09:30 12:00', [], { balanceMin: -30, lateMin: 0 }],
    ['', [], { absent: true, bankMin: -360 }],
    ['09:00 11:00', [leave('medical')], { excusedMin: 240, balanceMin: 0 }],
    ['13:00 16:00', [leave('medical', '08:00', '10:00')], { excusedMin: 120, balanceMin: -60 }],
  ])('makes of "%s" with %j: %j', (punches, absences, figures) => {
    expect(dayOf(hoursOnly(360), punches, { absences })).toMatchObject(figures);
  });
});

describe('faults', () => {
  it.each([
    [{ overtime: [band(60), band(70)] }, 'overtime.0.afterMin'],
    [{ overtime: [band(100, { afterMin: 120 }), band(60)] }, 'overtime.0.afterMin'],
    [{ overtime: [band(60, { bankFactor: 2 })] }, 'overtime.0.bankFactor'],
    [{ bankEnabled: false, overtime: [band(60, { to: 'bank' })] }, 'overtime.0.to'],
    [{ nightStart: '05:00' }, 'nightStart'],
    [{ nightStart: '05:00', nightEnd: '22:00' }, 'nightEnd'],
    [{ maxBreakMin: 45 }, 'maxBreakMin'],
    [{ toleranceMin: 15, dailyToleranceMin: 10 }, 'dailyToleranceMin'],
    [{ bankCycleStart: MONDAY, bankExpiryDays: 60 }, 'bankExpiryDays'],
  ])('%j is refused at %s', (rules, field) => {
    expect(agreementFaults(rules, legalRules)).toMatchObject([{ field }]);
  });

  it('are none in a preset', () => {
    const faults = Object.values(agreementPresets).flatMap(({ rules }) =>
      agreementFaults(rules, legalRules),
    );
    expect(faults).toEqual([]);
  });

  it('include a kind of day that the parameters leave without a rate', () => {
    expect(parameterFaults({ ...legalRules, overtime: [band(60)] })).toEqual([
      { code: 'bands_leave_hole', field: 'overtime' },
    ]);
  });
});
