import { describe, expect, it } from 'vitest';
import {
  dayOf,
  daysOf,
  guard,
  leave,
  MONDAY,
  office,
  standard,
  timesheetOf,
} from '../timesheet.fixtures';

const withLeave = (punches, ...absences) => dayOf(standard, punches, { absences });

describe('excused time', () => {
  it('is no longer expected, and arriving at its end is not late', () => {
    const absences = [leave('medical', '08:00', '12:00')];
    expect(dayOf(office, '13:00 17:24', { absences })).toMatchObject({
      workedMin: 264,
      expectedMin: 264,
      excusedMin: 240,
      balanceMin: 0,
      lateMin: 0,
    });
  });

  it('leaves tolerance in force for the rest of the day', () => {
    const certificate = leave('medical', '08:00', '10:00');
    expect(withLeave('10:04 12:00 13:00 17:00', certificate).balanceMin).toBe(0);
    expect(withLeave('10:15 12:00 13:00 17:00', certificate)).toMatchObject({
      balanceMin: -15,
      lateMin: 15,
    });
  });

  it('covers every workday of a range', () => {
    const absences = [{ ...leave('medical'), to: '2027-03-08' }];
    const days = daysOf(timesheetOf(standard, { absences }), MONDAY, '2027-03-09');
    expect(days.map((day) => day.excusedMin)).toEqual([480, 480, 480, 480, 480, 0, 0, 480, 0]);
    expect(days.filter((day) => day.absent).map((day) => day.date)).toEqual(['2027-03-09']);
  });

  it('does not include the break or time outside the shift', () => {
    expect(withLeave('14:00 17:00', leave('medical', '06:00', '14:00')).excusedMin).toBe(300);
  });

  it('does not turn the hours worked before going home sick into overtime', () => {
    expect(withLeave('08:00 11:00', leave('medical'))).toMatchObject({
      excusedMin: 300,
      balanceMin: 0,
    });
  });

  it('lets work inside it make up for lateness', () => {
    const day = withLeave('08:20 12:00 13:00 15:20', leave('medical', '15:00', '17:00'));
    expect(day).toMatchObject({ excusedMin: 120, balanceMin: 0 });
  });

  it('leaves work past the shift as overtime', () => {
    expect(withLeave('13:00 18:00', leave('medical', '08:00', '12:00')).balanceMin).toBe(60);
  });

  it('falls after midnight on a night shift', () => {
    const absences = [leave('medical', '02:00', '07:00')];
    expect(dayOf(guard, '19:00 01:00', { absences })).toMatchObject({
      expectedMin: 386,
      balanceMin: 0,
    });
  });
});

describe('other reasons', () => {
  it('takes time off from the bank without making it an absence', () => {
    expect(withLeave('', leave('bank_time_off'))).toMatchObject({ bankMin: -480, absent: false });
    expect(withLeave('13:02 17:00', leave('bank_time_off', '08:00', '12:00'))).toMatchObject({
      bankMin: -240,
      lateMin: 0,
    });
  });

  it('sends unpaid leave to payroll and not to the bank', () => {
    expect(withLeave('', leave('unpaid_leave'))).toMatchObject({
      balanceMin: -480,
      bankMin: 0,
      payrollAbsenceMin: 480,
    });
    expect(
      withLeave('10:00 12:00 13:00 17:30', leave('unpaid_leave', '08:00', '10:00')),
    ).toMatchObject({
      balanceMin: -90,
      bankMin: 30,
      payrollDeficitMin: 120,
    });
  });

  it('changes no figure when the request only explains', () => {
    expect(withLeave('08:40 12:00 13:00 17:00', leave('transport'))).toMatchObject({
      balanceMin: -40,
      lateMin: 40,
      explanation: { leaves: [{ reasonCode: 'transport', minutes: 0 }] },
    });
  });
});

describe('overlaps', () => {
  it('count a minute once, with the kindest effect', () => {
    const day = withLeave(
      '',
      leave('unpaid_leave'),
      leave('medical', '08:00', '11:00'),
      leave('family_care', '10:00', '12:00'),
    );
    expect(day).toMatchObject({ excusedMin: 240, unpaidMin: 240, payrollDeficitMin: 240 });
  });

  it('debit nothing for time off on a holiday inside a vacation', () => {
    const day = dayOf(standard, '', {
      holidays: { [MONDAY]: 'Feriado' },
      vacations: [{ from: MONDAY, to: '2027-03-20' }],
      absences: [leave('bank_time_off')],
    });
    expect(day).toMatchObject({ kind: 'vacation', expectedMin: 0, balanceMin: 0 });
  });
});
