import { sumBy } from 'es-toolkit/math/sumBy';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDays } from '../../time/calendar';
import { timeOfMinute } from '../../time/minutes';
import { anyAgreement } from '../agreements/agreements.fixtures';
import { termsOn } from '../agreements/terms';
import { builtInReasons } from '../requests/reasons';
import { isTolerated } from './day/tolerance';
import { nothingCarried } from './running-totals';
import {
  always,
  at,
  daysOf,
  guard,
  hoursOnly,
  MONDAY,
  parametersWith,
  shiftOf,
  shop,
  standard,
  times,
  timesheetOf,
  under,
  workedExactly,
} from './timesheet.fixtures';

const fortnight = { from: MONDAY, to: '2027-03-14' };
const settle = (timesheet) => daysOf(timesheet, '2027-02-26', '2027-03-17');

const date = fc.nat(13).map((days) => addDays(MONDAY, days));
const time = fc.nat(47).map((halfHours) => timeOfMinute(halfHours * 30));
const shift = fc
  .tuple(
    fc.constantFrom(
      standard,
      shop,
      guard,
      shiftOf('22:00 02:00 03:00 07:00'),
      shiftOf('00:30 06:30'),
      hoursOnly(360),
    ),
    fc.constantFrom('fixed', 'flexible', 'preassigned'),
  )
  .map(([pattern, breakMode]) => ({ ...pattern, breakMode }));
const absence = fc
  .record({
    from: date,
    start: fc.option(time),
    end: fc.option(time),
    reasonCode: fc.constantFrom(...builtInReasons, 'bank_time_off', 'unpaid_leave', 'unexcused'),
  })
  .map((request) => ({ ...request, to: addDays(request.from, 2) }));
const punches = fc
  .uniqueArray(fc.noBias(fc.nat(14 * 86_400)), { maxLength: 70, size: 'max' })
  .map((seconds) =>
    seconds.map((second) => ({ id: `p${second}`, at: at(`${MONDAY} 00:00`) + second * 1000 })),
  );
const timesheets = fc
  .record({
    shift: fc.option(shift, { freq: 10 }),
    bankEnabled: fc.boolean(),
    agreement: fc.option(anyAgreement),
    regimes: fc.constantFrom('standard', 'standard', 'standard', 'apprentice').map(always),
    punches,
    absences: fc.array(absence, { maxLength: 4 }),
    holidays: fc.dictionary(date, fc.constant('Feriado'), { maxKeys: 2 }),
    planChanges: fc.dictionary(
      date,
      fc.record({
        times: fc.constantFrom(null, times('06:00 14:00'), times('20:00 19:00')),
        worksHoliday: fc.boolean(),
        onCall: fc.constantFrom(null, times('18:00 06:00')),
      }),
      { maxKeys: 2 },
    ),
  })
  .map(({ shift, bankEnabled, agreement, ...more }) =>
    timesheetOf(shift, {
      ...parametersWith({ bankEnabled }),
      ...(agreement && under(agreement)),
      ...more,
    }),
  );

const forAnyTimesheet = (check) =>
  fc.assert(fc.property(timesheets, check), { seed: 671, numRuns: 150 });

afterEach(() => vi.unstubAllEnvs());

describe('for any timesheet', () => {
  it('every punch lands in exactly one workday, in time order', () => {
    forAnyTimesheet((timesheet) => {
      const landed = settle(timesheet).flatMap((day) =>
        day.marks.flatMap((mark) => mark.punchId ?? []),
      );
      expect(landed).toEqual(timesheet.punches.toSorted((a, b) => a.at - b.at).map(({ id }) => id));
    });
  });

  it('the order in which punches arrive changes nothing', () => {
    forAnyTimesheet((timesheet) => {
      const reversed = { ...timesheet, punches: timesheet.punches.toReversed() };
      expect(JSON.stringify(settle(reversed))).toBe(JSON.stringify(settle(timesheet)));
    });
  });

  it('the machine’s own time zone changes nothing', () => {
    const samples = fc.sample(timesheets, { seed: 671, numRuns: 40 });
    const results = ['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'].map((machineZone) => {
      vi.stubEnv('TZ', machineZone);
      return {
        offset: new Date(MONDAY).getTimezoneOffset(),
        days: JSON.stringify(samples.map(settle)),
      };
    });
    expect(new Set(results.map(({ offset }) => offset)).size).toBe(3);
    expect(new Set(results.map(({ days }) => days)).size).toBe(1);
  });

  it('every minute of a balance is banked or goes to payroll, never both', () => {
    forAnyTimesheet((timesheet) => {
      for (const day of settle(timesheet)) {
        const { rules } = termsOn(timesheet, day.date);
        const sumOf = (figure, to) =>
          sumBy(day.overtime, (part) => (part.to === to ? part[figure] : 0));
        const debited = sumOf('bankMin', 'bank') - day.bankMin;
        const deducted = day.payrollDeficitMin + day.payrollAbsenceMin;
        expect({
          balance: sumOf('minutes', 'bank') + sumOf('minutes', 'payroll') - debited - deducted,
          bankedAndPaid: sumOf('bankMin', 'payroll'),
          night: day.payrollNightCountedMin + sumOf('nightMin', 'payroll'),
          negative: [
            debited,
            deducted,
            day.payrollNightMin,
            day.expectedMin,
            day.excusedMin,
            day.unpaidMin,
            day.unexcusedMin,
          ].filter((minutes) => minutes < 0),
        }).toEqual({
          balance: day.balanceMin,
          bankedAndPaid: 0,
          night: day.nightMin + (rules.nightReduced ? Math.round(day.nightMin / 7) : 0),
          negative: [],
        });
      }
    });
  });

  it('no day’s overtime takes the bank past its cap', () => {
    forAnyTimesheet((timesheet) => {
      let balanceMin = 0;
      for (const day of settle(timesheet)) {
        balanceMin += day.bankMin;
        if (day.bankMin > 0)
          expect(balanceMin).toBeLessThanOrEqual(day.explanation.bankCapMin ?? Infinity);
      }
    });
  });

  it('carrying on from any date gives what settling afresh does', () => {
    const carriesOn = (timesheet, from) => {
      const afresh = settle(timesheet);
      const days = afresh.filter((day) => day.date < from);
      const rest = daysOf(
        { ...timesheet, carried: { ...nothingCarried(from), days } },
        from,
        '2027-03-17',
      );
      expect(JSON.stringify([...days, ...rest])).toBe(JSON.stringify(afresh));
    };
    fc.assert(fc.property(timesheets, date, carriesOn), { seed: 671, numRuns: 150 });
  });

  it('a balance is worked less expected, unless tolerance forgave the day', () => {
    forAnyTimesheet((timesheet) => {
      const counted = settle(timesheet).filter(
        (day) => day.shiftId && !day.incomplete && !isTolerated(day.explanation.verdict),
      );
      expect(counted.map((day) => day.balanceMin)).toEqual(
        counted.map((day) => day.workedMin - day.expectedMin),
      );
    });
  });

  it('a shift worked exactly balances, whatever leave was approved', () => {
    forAnyTimesheet((timesheet) => {
      fc.pre(!timesheet.shifts.shift?.[0].value.dailyMin);
      const exact = workedExactly({ ...timesheet, planChanges: {} }, fortnight);
      expect(
        daysOf(exact, fortnight.from, fortnight.to).filter(
          (day) => day.balanceMin !== (day.explanation.holidayMin ?? 0) || day.incomplete,
        ),
      ).toEqual([]);
    });
  });
});
