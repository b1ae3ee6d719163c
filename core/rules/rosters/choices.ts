import { memoize } from 'es-toolkit/function/memoize';
import { clamp } from 'es-toolkit/math/clamp';
import { datesIn, isWithin, weekdayOf } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import { planDay, shiftOn } from '../hours/plan/day-plan';
import * as plans from '../schedules/dated-plans';
import { dutySpans } from '../schedules/plan-warnings';
import { limitsOf, loadOf, narrowedTo, type Limit } from './limits';
import type { RosterMonth } from './roster';
import { isDecided, lockOn, type RosterRow } from './rows';
import { isShiftWorkday, weeksOf, wholeWeeksOf, workdaysDueIn } from './weeks';

/** What the solver may choose for one person. It is plain data, to cross to another thread. */
export interface Choices {
  employeeId: string;
  open: LocalDate[];
  /** Those of `open` that are workdays as published. */
  published: LocalDate[];
  askedOff: LocalDate[];
  limits: Limit[];
  /** For each week, how many of its open dates are workdays. A holiday can be outside them all. */
  quotas: { dates: LocalDate[]; workdays: number }[];
  /** The Sundays and holidays of the month that they work whatever is chosen. */
  fixedPrizedDays: number;
}

/** Pins that break a limit whatever is done with the other days. */
export interface PinConflict {
  name: string;
  code: Limit['code'];
  dates: LocalDate[];
}

/** Everyone would rather have it off, so work on such days is shared evenly. */
export const isPrized = ({ holidays }: RosterMonth, date: LocalDate) =>
  weekdayOf(date) === 0 || date in holidays;

/**
 * The last week is solved to its Sunday, so that it leaves the next month a way to go on. Today is
 * under way, and a cycle such as 12x36 has no day off to choose.
 */
function openDatesOf(roster: RosterMonth, { member, days }: RosterRow) {
  const pinned = days.flatMap((day) => (day.pinned ? day.date : []));
  return datesIn({ ...roster.range, to: wholeWeeksOf(roster.range).to }).filter(
    (date) =>
      date > roster.today &&
      (date <= roster.range.to ? !pinned.includes(date) : !isDecided(roster, member, date)) &&
      !lockOn(member, date, roster.today) &&
      !shiftOn(member.timesheet, date).shift?.cycle,
  );
}

/** A vacation, leave or holiday takes the place of the workdays that the shift has under it. */
function quotaOf({ timesheet }: RosterRow, week: LocalDate[], open: LocalDate[]) {
  const isSpent = (date: LocalDate) =>
    isShiftWorkday(timesheet, date) &&
    (['holiday', 'vacation'].includes(planDay(timesheet, date).kind) ||
      plans.isOnLeave(timesheet, date) ||
      !plans.isEmployedOn(timesheet, date));
  const isTaken = (date: LocalDate) =>
    !open.includes(date) &&
    plans.plannedWorkOn(timesheet, date) !== null &&
    !plans.standingPlan(timesheet, date).extra;
  const used = week.filter((date) => isSpent(date) || isTaken(date));
  const dates = week.filter((date) => open.includes(date) && !used.includes(date));
  return { dates, workdays: clamp(workdaysDueIn(timesheet, week) - used.length, 0, dates.length) };
}

export function choicesOf(roster: RosterMonth, row: RosterRow) {
  const { member, timesheet, days } = row;
  const open = openDatesOf(roster, row);
  const fixedWorkOn = memoize((date: LocalDate) =>
    open.includes(date) || !isDecided(roster, member, date)
      ? null
      : plans.plannedWorkOn(timesheet, date),
  );
  const mustWork = (date: LocalDate) => fixedWorkOn(date) !== null;
  const spansOn = memoize((date: LocalDate) =>
    dutySpans(fixedWorkOn(date) ?? plans.usualDutyOn(timesheet, date), date, timesheet.zone),
  );
  const limits = limitsOf(roster, timesheet, spansOn, mustWork);
  const pinnedWork = days.filter(({ pinned, date }) => pinned && mustWork(date));

  const conflicts = limits.flatMap((limit): PinConflict[] => {
    if (loadOf(limit, mustWork) <= limit.most) return [];
    const dates = limit.terms.flatMap(([date]) =>
      pinnedWork.some((day) => day.date === date) ? date : [],
    );
    return dates.length > 0 ? [{ name: member.name, code: limit.code, dates }] : [];
  });
  const choices: Choices = {
    employeeId: member.employeeId,
    open,
    published: open.filter((date) => plans.plannedWorkOn(member.timesheet, date)),
    askedOff: member.askedOff.filter((date) => open.includes(date)),
    limits: narrowedTo(limits, open, mustWork),
    quotas: weeksOf(roster.range).map((week) => quotaOf(row, week, open)),
    fixedPrizedDays: days.filter(({ date }) => isPrized(roster, date) && mustWork(date)).length,
  };
  return { choices, conflicts };
}

/** The plans of the month's open dates, once `workdays` are chosen among them. */
export const chosenPlans = (roster: RosterMonth, row: RosterRow, workdays: readonly LocalDate[]) =>
  openDatesOf(roster, row)
    .filter((date) => isWithin(date, roster.range))
    .map((date) => ({
      date,
      plan: {
        ...(workdays.includes(date) ? plans.usualDutyOn(row.timesheet, date) : plans.DAY_OFF),
        onCall: plans.standingPlan(row.timesheet, date).onCall,
      },
    }));
