import { compact } from 'es-toolkit/array/compact';
import { addDays } from '../../time/calendar';
import { minuteOfDay } from '../../time/minutes';
import { DAY_MIN, type Instant, type LocalDate, type LocalTime, type Zone } from '../../time/units';
import { instantOf, localTimeOf } from '../../time/zone';
import { planDay } from './plan/day-plan';
import { assignWorkdays, workdayAt, type PunchHistory } from './plan/workdays';
import type { SettledDay } from './settled-day';
import { edgesOf } from './spans';

/** People stay hours past their shift far more often than they come hours before it. */
const EARLINESS_WEIGHT = 2;

function instantOnWorkday(history: PunchHistory, workday: LocalDate, time: LocalTime): Instant {
  const known = [
    ...edgesOf(planDay(history, workday).spans),
    ...(assignWorkdays(history).get(workday) ?? []).map(({ at }) => at),
  ];
  const unlikeliness = (at: Instant) =>
    Math.max(0, (Math.min(...known) - at) * EARLINESS_WEIGHT, at - Math.max(...known));
  const [likeliest] = [0, 1, -1]
    .map((days) => instantOf(addDays(workday, days), time, history.zone))
    .filter((at) => workdayAt(history, at) === workday)
    .sort((a, b) => unlikeliness(a) - unlikeliness(b));
  return likeliest ?? instantOf(workday, time, history.zone);
}

/**
 * The instants that a correction's times stand for, in the order given: on a night shift, 07:00
 * is the morning after the workday's date.
 */
export function correctionInstants(
  history: PunchHistory,
  workday: LocalDate,
  times: readonly LocalTime[],
): Instant[] {
  const punches = [...history.punches];
  return times.map((time) => {
    const at = instantOnWorkday({ ...history, punches }, workday, time);
    punches.push({ id: time, at });
    return at;
  });
}

function minutesApart(a: LocalTime, b: LocalTime) {
  const apart = Math.abs(minuteOfDay(a) - minuteOfDay(b));
  return Math.min(apart, DAY_MIN - apart);
}

type PlannedDay = Pick<SettledDay, 'kind' | 'marks' | 'times' | 'breakMode' | 'explanation'>;

/** Work on a holiday or a day off is all credit, so none of it is due, but it is punched alike. */
function timesToPunch({ kind, times, breakMode, explanation }: PlannedDay): LocalTime[] {
  const agreed = explanation.extraWork?.times ?? (kind === 'holiday' ? times : null);
  const { breakStart, breakEnd } = agreed ?? times ?? {};
  const unpunched = breakMode === 'preassigned' ? [breakStart, breakEnd] : [];
  const all = agreed
    ? compact([agreed.start, breakStart, breakEnd, agreed.end])
    : explanation.dueTimes;
  return all.filter((time) => !unpunched.includes(time));
}

/** The due times that no punch of the day answers to. The closest matches are made first. */
export function likelyMissingTimes(day: PlannedDay, zone: Zone): LocalTime[] {
  const due = timesToPunch(day);
  const matches = day.marks
    .filter((mark) => mark.punchId !== null)
    .flatMap((mark) =>
      due.map((time, slot) => ({
        mark,
        slot,
        apart: minutesApart(time, localTimeOf(mark.at, zone)),
      })),
    )
    .sort((a, b) => a.apart - b.apart);

  const made: typeof matches = [];
  for (const match of matches) {
    if (!made.some(({ mark, slot }) => mark === match.mark || slot === match.slot))
      made.push(match);
  }
  return due.filter((_, index) => !made.some(({ slot }) => slot === index));
}

/** The one punch that would complete the day, if its plan leaves no doubt. */
export function forgottenTimeOf(day: PlannedDay, zone: Zone): LocalTime | null {
  const [time = null, another] = likelyMissingTimes(day, zone);
  return another ? null : time;
}
