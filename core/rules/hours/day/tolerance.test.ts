import { describe, expect, it } from 'vitest';
import { at, dayOf, MONDAY, parametersWith, standard } from '../timesheet.fixtures';

const flexible = { ...standard, breakMode: 'flexible' };
const preassigned = { ...standard, breakMode: 'preassigned' };

describe('tolerance', () => {
  it.each([
    ['08:03 12:00 13:00 17:04', 0, 'within'],
    ['08:05 12:00 13:00 16:55', 0, 'within'],
    ['07:55 12:00 13:00 17:05', 0, 'within'],
    ['08:03 12:00 13:00 17:30', 27, 'mark_too_far'],
    ['08:06 12:00 13:00 17:00', -6, 'mark_too_far'],
    ['08:00 12:20 13:20 17:03', 3, 'mark_too_far'],
    ['07:56 12:03 13:00 17:04', 11, 'sum_too_far'],
    ['08:00 12:00', -240, 'other_mark_count'],
    ['08:00 10:00 10:02 12:00 13:00 17:00', -2, 'other_mark_count'],
  ])('%s gives %i (%s)', (punches, balanceMin, verdict) => {
    expect(dayOf(standard, punches)).toMatchObject({
      balanceMin,
      bankMin: balanceMin,
      explanation: { verdict },
    });
  });

  it('explains each distance beside its due time', () => {
    expect(dayOf(standard, '07:56 12:03 13:00 17:04').explanation).toMatchObject({
      dueTimes: ['08:00', '12:00', '13:00', '17:00'],
      distances: [4, 3, 0, 4],
      clockMin: 491,
    });
  });

  it('cuts seconds off before comparing', () => {
    const punches = ['08:05', '12:00', '13:00', '17:00'].map((time) => ({
      id: time,
      at: at(`2027-03-01 ${time}`) + 59_999,
    }));
    expect(dayOf(standard, '', { punches })).toMatchObject({ workedMin: 475, balanceMin: 0 });
  });

  it('forgives nothing when the company sets it to zero', () => {
    const strict = parametersWith({ toleranceMin: 0, dailyToleranceMin: 0 });
    expect(dayOf(standard, '08:01 12:00 13:00 17:00', strict).balanceMin).toBe(-1);
  });
});

describe('lateness', () => {
  it('starts past the tolerance, and names the punch', () => {
    expect(dayOf(standard, '08:05 12:00 13:00 17:00').lateMin).toBe(0);
    expect(dayOf(standard, '08:06 12:00 13:00 17:00')).toMatchObject({
      lateMin: 6,
      latePunchId: '2027-03-01 08:06',
    });
  });

  it('stays when the time is made up', () => {
    expect(dayOf(standard, '08:20 12:00 13:00 17:20')).toMatchObject({
      lateMin: 20,
      balanceMin: 0,
    });
  });
});

describe('a flexible break', () => {
  it('is compared by its length alone', () => {
    expect(dayOf(flexible, '08:00 12:20 13:20 17:03')).toMatchObject({
      balanceMin: 0,
      explanation: { distances: [0, null, 0, 3] },
    });
    expect(dayOf(flexible, '08:00 12:20 13:30 17:00').balanceMin).toBe(-10);
  });
});

describe('a pre-assigned break', () => {
  it('is taken out without being punched', () => {
    const day = dayOf(preassigned, '08:02 17:00');
    expect(day).toMatchObject({ workedMin: 478, balanceMin: 0, missingBreakMin: 0 });
    expect(day.marks.map(({ punchId }) => punchId !== null)).toEqual([true, false, false, true]);
  });

  it.each(['08:00 12:00 13:00 17:00', '08:00 13:30 14:30 17:00'])(
    'is not taken twice from %s',
    (punches) => expect(dayOf(preassigned, punches).workedMin).toBe(480),
  );

  it('is taken out of extra work on a day off too', () => {
    const times = { start: '08:00', breakStart: '12:00', breakEnd: '13:00', end: '17:00' };
    const planChanges = { [MONDAY]: { times: null, extra: { times } } };
    expect(dayOf(preassigned, '08:00 17:00', { planChanges })).toMatchObject({
      overtimeMin: 480,
      missingBreakMin: 0,
    });
  });

  it('is not taken from someone who had left', () => {
    expect(dayOf(preassigned, '08:00 12:00')).toMatchObject({ workedMin: 240, balanceMin: -240 });
  });

  it('does not complete a day with a missing punch', () => {
    expect(dayOf(preassigned, '08:00')).toMatchObject({ incomplete: true, workedMin: 0 });
  });
});
