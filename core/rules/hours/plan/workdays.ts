import { addDays, dateOfDayNumber, dayNumberOf, earlierOf, laterOf } from '../../../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../../../time/units';
import type { Instant, LocalDate, Zone } from '../../../time/units';
import { instantOf, localDateOf } from '../../../time/zone';
import { distanceTo, extentOf, wholeMinuteOf } from '../spans';
import type { CountedPunch, Schedule, Timesheet } from '../timesheet';
import { plannerFor, type DayPlan, type Planner } from './day-plan';
import { WORKDAY_REACH } from './workday-reach';

const SHIFT_REACH_MIN = 4 * 60;
const LONGEST_DAY_MS = 20 * HOUR_MS;
const LONGEST_PAIR_MS = 14 * HOUR_MS;
const LONGEST_PAUSE_MS = 6 * HOUR_MS;

export type PunchHistory = Schedule & Pick<Timesheet, 'punches' | 'pinnedWorkdays'>;

/** Between two shifts equally near, a punch closes the open pair, or else opens the later shift. */
function nearestShiftDate(at: Instant, openOn: LocalDate | null, planOn: Planner, zone: Zone) {
  let nearest: LocalDate | null = null;
  let shortest = SHIFT_REACH_MIN;
  const ownDay = dayNumberOf(localDateOf(at, zone));
  for (let days = -WORKDAY_REACH.after; days <= WORKDAY_REACH.before; days++) {
    const date = dateOfDayNumber(ownDay + days);
    const shift = extentOf(planOn(date).spans);
    const distance = shift ? distanceTo(shift, at) : Infinity;
    const closesPair = nearest !== null && nearest === openOn;
    if (distance < shortest || (distance === shortest && !closesPair)) {
      nearest = date;
      shortest = distance;
    }
  }
  return nearest;
}

/** Until when a punch that is far from every shift still carries this day on. */
function carriesOnUntil(plan: DayPlan, punches: readonly CountedPunch[]): Instant {
  const [first, last] = [punches[0], punches.at(-1)];
  if (!first || !last) return -Infinity;
  const began = Math.min(first.at, plan.spans[0]?.start ?? Infinity);
  const longestGap = punches.length % 2 === 1 ? LONGEST_PAIR_MS : LONGEST_PAUSE_MS;
  return Math.min(began + LONGEST_DAY_MS, last.at + longestGap);
}

/** A workday is over once its date has passed and no new punch could belong to it. */
export function workdayEndsAt(
  plan: DayPlan,
  punches: readonly CountedPunch[],
  zone: Zone,
): Instant {
  return Math.max(
    instantOf(addDays(plan.date, 1), '00:00', zone),
    (plan.spans.at(-1)?.end ?? -Infinity) + SHIFT_REACH_MIN * MINUTE_MS,
    carriesOnUntil(plan, punches),
  );
}

/** Gives every punch to one workday. Each day's punches are in order, with seconds cut off. */
export function assignWorkdays(
  history: PunchHistory,
  planOn: Planner = plannerFor(history),
): Map<LocalDate, CountedPunch[]> {
  const { zone, pinnedWorkdays } = history;
  const workdays = new Map<LocalDate, CountedPunch[]>();
  let currentDate: LocalDate | null = null;
  let current: CountedPunch[] = [];

  const dateByRule = (at: Instant): LocalDate => {
    const near = nearestShiftDate(at, current.length % 2 === 1 ? currentDate : null, planOn, zone);
    if (near !== null) return near;
    if (currentDate !== null && at < carriesOnUntil(planOn(currentDate), current))
      return currentDate;
    return localDateOf(at, zone);
  };

  const dateFor = (at: Instant): LocalDate => {
    const pinned = pinnedWorkdays.find((day) => at <= day.lastPunchAt);
    if (!pinned) return dateByRule(at);
    // An earlier punch that went past a pinned day would take that day's punches along.
    return at < pinned.firstPunchAt ? earlierOf(dateByRule(at), pinned.date) : pinned.date;
  };

  const inOrder = [...history.punches].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  for (const punch of inOrder) {
    const at = wholeMinuteOf(punch.at);
    // Even where two planned shifts overlap, a later punch never goes to an earlier day.
    const date: LocalDate = laterOf(dateFor(at), currentDate ?? '');
    if (date !== currentDate) workdays.set((currentDate = date), (current = []));
    current.push({ id: punch.id, at });
  }
  return workdays;
}

/** The workday that a punch made at this instant belongs to. Later punches have no say in it. */
export function workdayAt(history: PunchHistory, at: Instant): LocalDate {
  const punches = [...history.punches.filter((punch) => punch.at < at), { id: '', at }];
  return [...assignWorkdays({ ...history, punches }).keys()].reduce(laterOf);
}
