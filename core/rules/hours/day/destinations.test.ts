import { describe, expect, it } from 'vitest';
import {
  dayOf,
  daysOf,
  guard,
  MONDAY,
  parametersWith,
  punchesOn,
  standard,
  timesheetOf,
} from '../timesheet.fixtures';
import { totalsOf } from '../totals';

describe('with the bank on', () => {
  it('pays the credit past a ten-hour day', () => {
    expect(dayOf(standard, '08:00 12:00 13:00 01:10')).toMatchObject({
      balanceMin: 517,
      nightMin: 190,
      bankMin: 120,
      payrollOvertimeMin: 397,
      bankExpiresOn: '2027-09-01',
    });
  });

  it('pays all the credit of a day planned longer than ten hours', () => {
    expect(dayOf(guard, '19:00 01:00 02:00 07:30')).toMatchObject({
      bankMin: 0,
      overtime: [{ minutes: 30, percent: 50, paidBecause: 'long_day' }],
    });
  });

  it('banks holiday work minute for minute, at 100%', () => {
    expect(dayOf(standard, '08:00 12:00', { holidays: { [MONDAY]: 'Feriado' } })).toMatchObject({
      expectedMin: 0,
      bankMin: 240,
      overtime: [{ percent: 100, to: 'bank' }],
    });
  });

  it('debits an absence, and keeps it out of payroll', () => {
    expect(dayOf(standard, '')).toMatchObject({
      absent: true,
      bankMin: -480,
      payrollAbsenceMin: 0,
    });
  });

  it('keeps an incomplete day out of both', () => {
    expect(dayOf(standard, '08:00 12:00 13:00')).toMatchObject({
      incomplete: true,
      workedMin: 240,
      balanceMin: 0,
      bankMin: 0,
      payrollDeficitMin: 0,
    });
  });
});

describe('with the bank off', () => {
  it('sends overtime and deficits to payroll without netting', () => {
    const timesheet = timesheetOf(standard, {
      ...parametersWith({ bankEnabled: false }),
      holidays: { '2027-03-04': 'Feriado' },
      punches: [
        ...punchesOn('2027-03-01', '08:00 12:00 13:00 18:00'),
        ...punchesOn('2027-03-02', '08:20 12:00 13:00 17:00'),
        ...punchesOn('2027-03-04', '08:00 12:00'),
      ],
    });
    expect(totalsOf(daysOf(timesheet, MONDAY, '2027-03-04'))).toMatchObject({
      bankMin: 0,
      rates: [
        { percent: 50, payrollDayMin: 60 },
        { percent: 100, payrollDayMin: 240 },
      ],
      payrollDeficitMin: 20,
      payrollAbsenceMin: 480,
      absentDays: 1,
    });
  });
});
