import { sumBy } from 'es-toolkit/math/sumBy';
import type { LocalDate, Minutes } from '../../time/units';
import * as plans from '../schedules/dated-plans';
import { editsOf, type PlanEdit } from '../schedules/plan-edits';
import { addedWarnings, daysAsPlanned, type DatedWarning } from '../schedules/plan-warnings';
import type { DayDuty } from '../schedules/shift-definition';
import type { RosterMember } from './roster';
import { lockOn } from './rows';
import { weekOf, wholeWeeksOf } from './weeks';

export interface Gap {
  date: LocalDate;
  today: LocalDate;
  /** Without one, each person would work their usual times. */
  duty: DayDuty | null;
  /** The dates on which the position has more people than it needs. */
  spareDates: LocalDate[];
}

/** One way for a person to come in on their day off. */
export interface CoverOption {
  lawful: boolean;
  duty: DayDuty;
  /** The day off that they get in exchange. */
  movedTo: LocalDate | null;
  extraMin: Minutes;
  /** The highest rate among those minutes. */
  percent: number;
  /** The extra pay, in minutes of ordinary work. */
  costMin: Minutes;
  warnings: DatedWarning[];
  edits: PlanEdit[];
}

function optionOf(member: RosterMember, { date, ...gap }: Gap, movedTo: LocalDate | null) {
  const { timesheet } = member;
  const duty = gap.duty ?? plans.usualDutyOn(timesheet, date);
  const edits = editsOf(member, [
    { date, plan: { ...duty, onCall: plans.standingPlan(timesheet, date).onCall } },
    ...(movedTo ? [{ date: movedTo, plan: plans.DAY_OFF }] : []),
  ]);
  const after = plans.withPlans(timesheet, edits);
  const day = { from: date, to: date };
  const warnings = addedWarnings(timesheet, after, wholeWeeksOf(day));
  const overtime = daysAsPlanned(after, day).flatMap((each) => each.overtime);
  return {
    // A rest day may be worked if it is paid double (Lei 605, art. 9).
    lawful: warnings.every(({ code }) => code === 'few_rest_days' && overtime.length > 0),
    duty,
    movedTo,
    extraMin: sumBy(overtime, ({ minutes }) => minutes),
    percent: Math.max(0, ...overtime.map(({ percent }) => percent)),
    costMin: Math.round(sumBy(overtime, ({ minutes, percent }) => minutes * (1 + percent / 100))),
    warnings,
    edits,
  };
}

/** The cheapest lawful way, or else what stands against it. Null for someone at work or away. */
export function coverBy(member: RosterMember, gap: Gap): CoverOption | null {
  const { timesheet } = member;
  if (lockOn(member, gap.date, gap.today) || plans.plannedWorkOn(timesheet, gap.date)) return null;
  const exchanges = plans.isOwedDayOff(timesheet, gap.date) ? weekOf(gap.date) : [];
  for (const date of exchanges) {
    const canRest =
      date > gap.today &&
      gap.spareDates.includes(date) &&
      !lockOn(member, date, gap.today) &&
      plans.isWorkday(timesheet, date);
    const option = canRest && optionOf(member, gap, date);
    if (option && option.lawful) return option;
  }
  return optionOf(member, gap, null);
}
