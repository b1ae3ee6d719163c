import { addDays, datesIn, isWithin, laterOf } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import { dayKinds } from '../hours/plan/day-plan';
import { isDayOff } from '../hours/plan/shift-times';
import type { Timesheet } from '../hours/timesheet';
import * as plans from '../schedules/dated-plans';
import { planWarnings } from '../schedules/plan-warnings';
import type { DatedPlan } from '../schedules/shift-definition';
import type { RosterMember, RosterMonth } from './roster';
import { weeksOf, workdaysDueIn } from './weeks';

/** Whoever comes in has a `work` day, also on a holiday or as extra. */
export const rosterDayKinds = [...dayKinds, 'leave'] as const;
export type RosterDayKind = (typeof rosterDayKinds)[number];

/** Why a day cannot be changed in the roster. */
export const dayLocks = ['outside', 'no_shift', 'away', 'past', 'swap', 'barred'] as const;
export type DayLock = (typeof dayLocks)[number];

export interface RowDay {
  date: LocalDate;
  lock: DayLock | undefined;
  published: DatedPlan;
  /** As drawn, or the published one. */
  plan: DatedPlan;
  pinned: boolean;
  /** It was changed outside the roster after this cell was drawn. */
  overtaken: boolean;
}

export interface RosterRow {
  member: RosterMember;
  days: RowDay[];
  /** With the draft in place of the published plans. */
  timesheet: Timesheet;
}

const isInTeamOn = ({ spells, timesheet }: RosterMember, date: LocalDate) =>
  plans.isEmployedOn(timesheet, date) && spells.some((spell) => isWithin(date, spell));

export function lockOn(member: RosterMember, date: LocalDate, today: LocalDate) {
  const { kind } = plans.planOf(member.timesheet, date);
  const holds: Record<DayLock, boolean> = {
    outside: !isInTeamOn(member, date),
    no_shift: kind === 'no_shift',
    away: kind === 'vacation' || plans.isOnLeave(member.timesheet, date),
    past: date < today,
    swap: member.swapDates.includes(date),
    barred: member.isBarred,
  };
  return dayLocks.find((lock) => holds[lock]);
}

function drawnDay(member: RosterMember, date: LocalDate, today: LocalDate): RowDay {
  const published = plans.standingPlan(member.timesheet, date);
  const lock = lockOn(member, date, today);
  const cell = lock ? undefined : member.cells[date];
  const waits = cell !== undefined && !plans.isSamePlan(cell.plan, cell.base);
  const isCurrent = cell !== undefined && plans.isSamePlan(cell.base, published);
  // A one-day change is somebody's decision, so the solver keeps it as it keeps a pin.
  const isSetByHand = !lock && date in member.timesheet.planChanges && !isCurrent;
  return {
    date,
    lock,
    published,
    plan: waits && (isCurrent || cell.pinned) ? cell.plan : published,
    pinned: isSetByHand || (cell?.pinned ?? false),
    overtaken: waits && !isCurrent && cell.pinned && !plans.isSamePlan(cell.plan, published),
  };
}

export const isChanged = ({ plan, published }: RowDay) => !plans.isSamePlan(plan, published);

const rowFrom = (member: RosterMember, days: RowDay[]): RosterRow => ({
  member,
  days,
  timesheet: plans.withPlans(member.timesheet, days.filter(isChanged)),
});

/** A person's month exactly as its cells were drawn. */
export const drawnRow = ({ range, today }: RosterMonth, member: RosterMember) =>
  rowFrom(
    member,
    datesIn(range).map((date) => drawnDay(member, date, today)),
  );

/** Whether a date's plan is decided, and not just what the shift would give. */
export const isDecided = (roster: RosterMonth, { timesheet }: RosterMember, date: LocalDate) =>
  date <= roster.range.to || roster.isNextPublished || date in timesheet.planChanges;

/** A person's month as it would be published: work that a week has no room for is extra. */
export function rowOf(roster: RosterMonth, member: RosterMember): RosterRow {
  const { days, timesheet } = drawnRow(roster, member);
  const added = days.filter(
    ({ date, plan, published }) =>
      !isDayOff(plan) && isDayOff(published) && plans.planOf(timesheet, date).kind !== 'holiday',
  );
  const extra = weeksOf(roster.range).flatMap((week) => {
    const workdays = week.filter(
      (date) => isDecided(roster, member, date) && plans.isWorkday(timesheet, date),
    );
    const surplus = workdays.length - workdaysDueIn(timesheet, week);
    return surplus > 0 ? added.filter(({ date }) => week.includes(date)).slice(-surplus) : [];
  });
  return rowFrom(
    member,
    days.map((day) => (extra.includes(day) ? { ...day, plan: plans.asExtra(day.plan) } : day)),
  );
}

export function dayKindOn(timesheet: Timesheet, date: LocalDate): RosterDayKind {
  if (!plans.isEmployedOn(timesheet, date)) return 'untracked';
  const { kind } = plans.planOf(timesheet, date);
  if (kind !== 'vacation' && plans.isOnLeave(timesheet, date)) return 'leave';
  return plans.plannedWorkOn(timesheet, date) ? 'work' : kind;
}

export const kindOn = ({ member, timesheet }: RosterRow, date: LocalDate) =>
  isInTeamOn(member, date) ? dayKindOn(timesheet, date) : 'untracked';

export const isAway = ({ lock }: RowDay) =>
  lock === 'outside' || lock === 'no_shift' || lock === 'away';

export const comesIn = (day: RowDay) => !isAway(day) && plans.workOf(day.plan) !== null;

/** From today on, and into the next month's first week once that is published. */
export const warningsOfRow = ({ range, today, isNextPublished }: RosterMonth, row: RosterRow) =>
  planWarnings(row.timesheet, {
    from: laterOf(range.from, today),
    to: addDays(range.to, isNextPublished ? 7 : 0),
  }).filter(({ date }) => isInTeamOn(row.member, date));
