import { addDays, datesIn, earlierOf, laterOf, LATEST_DATE } from '../../../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../../../time/units';
import type { Instant, LocalDate, Zone } from '../../../time/units';
import { instantOf, localDateOf } from '../../../time/zone';
import { distanceTo, extentOf, wholeMinuteOf } from '../spans';
import type { CountedPunch, Schedule, Timesheet } from '../timesheet';
import { plannerFor, type DayPlan, type Planner } from './day-plan';
import { workdaysReaching } from './workday-reach';

const SHIFT_REACH_MIN = 4 * 60;
const LONGEST_DAY_MS = 20 * HOUR_MS;
const LONGEST_PAIR_MS = 14 * HOUR_MS;
const LONGEST_PAUSE_MS = 6 * HOUR_MS;

export type PunchHistory = Schedule & Pick<Timesheet, 'punches' | 'pinnedWorkdays'>;

/** Gives the plans of the workdays that a punch could belong to. Punches in a row mostly share them. */
function nearbyPlansFrom(planOn: Planner, zone: Zone) {
  let lastDate: LocalDate | undefined;
  let plans: DayPlan[] = [];
  return (at: Instant) => {
    const date = localDateOf(at, zone);
    if (date !== lastDate) plans = datesIn(workdaysReaching({ from: date, to: date })).map(planOn);
    lastDate = date;
    return plans;
  };
}

/** Between two shifts equally near, a punch closes the open pair, or else opens the later shift. */
function nearestShiftDate(at: Instant, openOn: LocalDate | null, plans: readonly DayPlan[]) {
  let nearest: LocalDate | null = null;
  let shortest = SHIFT_REACH_MIN;
  for (const { date, presence } of plans) {
    const shift = extentOf(presence);
    const distance = shift ? distanceTo(shift, at) : Infinity;
    const closesPair = nearest !== null && nearest === openOn;
    if (distance < shortest || (distance === shortest && !closesPair)) {
      nearest = date;
      shortest = distance;
    }
  }
  return nearest;
}

/** The workday whose time on call holds this instant. */
function onCallDate(at: Instant, planOn: Planner, zone: Zone) {
  const date = localDateOf(at, zone);
  return [addDays(date, -1), date].find((each) =>
    planOn(each).onCall.some((span) => distanceTo(span, at) === 0),
  );
}

/** Until when a punch that is far from every shift still carries this day on. */
function carriesOnUntil(plan: DayPlan, punches: readonly CountedPunch[]): Instant {
  const first = punches[0];
  const last = punches.at(-1);
  if (!first || !last) return -Infinity;
  const began = Math.min(first.at, plan.presence[0]?.start ?? Infinity);
  const isCallOut =
    punches.length % 2 === 1 && plan.onCall.some((span) => distanceTo(span, last.at) === 0);
  if (isCallOut) return last.at + LONGEST_PAIR_MS;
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
    (plan.presence.at(-1)?.end ?? -Infinity) + SHIFT_REACH_MIN * MINUTE_MS,
    plan.onCall.at(-1)?.end ?? -Infinity,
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
  const isEverOnCall = Object.values(history.planChanges).some(({ onCall }) => onCall);
  const inOrder = [...history.punches].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  const moved = inOrder.filter(({ movedTo }) => movedTo);
  const plansNear = nearbyPlansFrom(planOn, zone);
  let currentDate: LocalDate | null = null;
  let current: CountedPunch[] = [];

  const dateByRule = (at: Instant): LocalDate => {
    const openOn = current.length % 2 === 1 ? currentDate : null;
    const near = nearestShiftDate(at, openOn, plansNear(at));
    const calledOn = isEverOnCall ? onCallDate(at, planOn, zone) : undefined;
    if (calledOn && (calledOn === openOn || (near === null && openOn === null))) return calledOn;
    if (near !== null) return near;
    if (currentDate !== null && at < carriesOnUntil(planOn(currentDate), current))
      return currentDate;
    return localDateOf(at, zone);
  };

  // An earlier punch that went past a pinned day, or a moved punch, would take them along.
  const dateFor = (punch: CountedPunch, at: Instant): LocalDate => {
    const pinned = pinnedWorkdays.find((day) => at <= day.lastPunchAt);
    if (pinned && at >= pinned.firstPunchAt) return pinned.date;
    const nextMovedTo = moved.find((other) => other.at > punch.at)?.movedTo;
    const date = punch.movedTo ?? earlierOf(dateByRule(at), nextMovedTo ?? LATEST_DATE);
    return earlierOf(date, pinned?.date ?? LATEST_DATE);
  };

  for (const punch of inOrder) {
    const at = wholeMinuteOf(punch.at);
    // Even where two planned shifts overlap, a later punch never goes to an earlier day.
    const date: LocalDate = laterOf(dateFor(punch, at), currentDate ?? '');
    if (date !== currentDate) workdays.set((currentDate = date), (current = []));
    current.push({ id: punch.id, at });
  }
  return workdays;
}

/** The workday of a punch made at this instant. Later punches have no say in it, unless moved. */
export function workdayAt(history: PunchHistory, at: Instant): LocalDate {
  const others = history.punches.filter(
    (punch) => punch.at < at || (punch.at > at && punch.movedTo),
  );
  const { movedTo } = history.punches.find((punch) => punch.at === at) ?? {};
  const workdays = assignWorkdays({ ...history, punches: [...others, { id: '', at, movedTo }] });
  return [...workdays].reduce((found, next) =>
    next[1].some(({ id }) => id === '') ? next : found,
  )[0];
}

/**
 * The punches that change day when one is moved to the workday before or after its own. Workdays
 * never interleave, so those between it and that workday go with it.
 */
export function punchesMovedWith(
  history: PunchHistory,
  at: Instant,
  to: LocalDate,
): CountedPunch[] {
  const from = workdayAt(history, at);
  const minute = wholeMinuteOf(at);
  const ofItsDay = assignWorkdays(history).get(from) ?? [];
  return ofItsDay.filter((punch) => (to < from ? punch.at <= minute : punch.at >= minute));
}
