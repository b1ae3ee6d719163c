import { solveProblems } from '@prumo/backend/services/rosters/solver/solve-problems';
import { shiftOf, times, timesheetOf } from '@prumo/core/rules/hours/timesheet.fixtures';
import { chosenPlans } from '@prumo/core/rules/rosters/choices';
import { problemsOf } from '@prumo/core/rules/rosters/problem';
import { drawnRow, kindOn, rowOf, warningsOfRow } from '@prumo/core/rules/rosters/rows';
import { standingPlan } from '@prumo/core/rules/schedules/dated-plans';
import { addDays, calendarMonth, datesIn } from '@prumo/core/time/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faultsOf, weekdayOf } from './checker';

const shifts = [
  shiftOf('08:00 12:00 13:00 17:00'),
  shiftOf('09:00 13:00 14:00 17:00', { weekDays: [0, 2, 3, 4, 5, 6] }),
  shiftOf('22:00 02:00 03:00 06:00', { weekDays: [0, 1, 2, 5, 6] }),
  shiftOf('14:00 18:00 19:00 22:00', {
    weekDays: [1, 2, 3, 6],
    weekdayTimes: [{ weekday: 6, ...times('06:00 12:00') }],
  }),
];

const ALWAYS = [{ from: '2000-01-01', to: '2099-01-01' }];

function monthOf({ month, people, byWeekday, sundayOffEveryWeeks, holiday }) {
  const range = calendarMonth(month);
  const holidays = holiday === null ? {} : { [addDays(range.from, holiday)]: 'Holiday' };
  const members = people.map(({ shift, sex, vacation }, index) => {
    const from = addDays(range.from, vacation ?? 0);
    const vacations = vacation === null ? [] : [{ from, to: addDays(from, 9) }];
    const timesheet = timesheetOf(shift, { sex, vacations, holidays });
    const name = `P${index}`;
    const blank = { positionId: null, spells: ALWAYS, swapDates: [], askedOff: [], cells: {} };
    return { ...blank, employeeId: name, name, timesheet };
  });
  const needs = [{ positionId: null, byWeekday }];
  return {
    range,
    today: '2027-01-08',
    holidays,
    members,
    needs,
    sundayOffEveryWeeks,
    opensOnHolidays: true,
  };
}

async function solve(roster, timeLimitMs) {
  const { problems } = problemsOf(roster, 'generate');
  const { workdays, timedOut } = await solveProblems(problems, timeLimitMs, () => {});
  const rows = roster.members.map((member) => {
    const chosen = chosenPlans(roster, drawnRow(roster, member), workdays[member.employeeId]);
    const cells = chosen.map(({ date, plan }) => [
      date,
      { plan, base: standingPlan(member.timesheet, date) },
    ]);
    return rowOf(roster, { ...member, cells: Object.fromEntries(cells) });
  });
  return { rows, timedOut };
}

const shop = fc.record({
  month: fc.integer({ min: 2, max: 9 }).map((month) => `2027-0${month}`),
  people: fc.array(
    fc.record({
      shift: fc.constantFrom(...shifts),
      sex: fc.constantFrom('female', 'male', null),
      vacation: fc.option(fc.integer({ min: -5, max: 27 }), { freq: 2 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  byWeekday: fc.array(fc.nat(5), { minLength: 7, maxLength: 7 }),
  sundayOffEveryWeeks: fc.integer({ min: 1, max: 4 }),
  holiday: fc.option(fc.nat(27)),
});

test.each([
  ['in time', 20_000, false],
  ['with no time at all', 0, true],
])('any shop solved %s is lawful, by the checker and by the engine', (_, timeLimitMs, timesOut) =>
  fc.assert(
    fc.asyncProperty(shop, async (given) => {
      const roster = monthOf(given);
      const { rows, timedOut } = await solve(roster, timeLimitMs);
      expect(timedOut).toBe(timesOut);
      const seen = datesIn({ ...roster.range, from: addDays(roster.range.from, -35) });
      for (const row of rows) {
        const { name, timesheet } = row.member;
        const works = new Set(seen.filter((date) => kindOn(row, date) === 'work'));
        const sundayOffEvery = Math.min(
          given.sundayOffEveryWeeks,
          timesheet.sex === 'female' ? 2 : 4,
        );
        expect(faultsOf({ name, works, sundayOffEvery }, datesIn(roster.range))).toEqual([]);
        expect(warningsOfRow(roster, row)).toEqual([]);
        expect(row.days.filter(({ plan }) => plan.extra)).toEqual([]);
      }
    }),
    { seed: 141, numRuns: 25, endOnFailure: true },
  ),
);

test('Sundays are shared evenly, and nobody works one that is not needed', async () => {
  const people = Array(8).fill({ shift: shifts[0], sex: null, vacation: null });
  const given = { month: '2027-05', people, byWeekday: [3, 5, 5, 5, 5, 5, 5], holiday: null };
  const { rows } = await solve(monthOf({ ...given, sundayOffEveryWeeks: 3 }), 20_000);
  const sundays = rows.map(
    (row) => row.days.filter(({ date, plan }) => weekdayOf(date) === 0 && plan.times).length,
  );
  // Nobody can work on 2 May, after five workdays in the same week of April.
  expect(sundays.sort()).toEqual([1, 1, 1, 1, 2, 2, 2, 2]);
});

test('a shortfall that cannot be avoided is spread over the week', async () => {
  const people = Array(6).fill({ shift: shifts[0], sex: null, vacation: null });
  const given = { month: '2027-02', people, byWeekday: [4, 5, 5, 5, 5, 5, 5], holiday: null };
  const { rows } = await solve(monthOf({ ...given, sundayOffEveryWeeks: 3 }), 20_000);
  const gaps = rows[0].days.map(
    ({ date }) =>
      given.byWeekday[weekdayOf(date)] - rows.filter((row) => kindOn(row, date) === 'work').length,
  );
  expect(gaps.filter(Boolean)).toEqual(Array(16).fill(1));
});
