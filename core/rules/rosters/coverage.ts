import { sumBy } from 'es-toolkit/math/sumBy';
import { datesIn, mondayOf, weekdayOf } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import { plannedWorkOn } from '../schedules/dated-plans';
import { fillWithin, narrowedTo, sundayLimits } from './limits';
import type { Need, RosterMonth } from './roster';
import { comesIn, isAway, type RosterRow } from './rows';

/** The people who answer to one need. */
export interface Group {
  need: Need;
  rows: RosterRow[];
}

const NOBODY: Need = { positionId: null, byWeekday: [0, 0, 0, 0, 0, 0, 0] };

export const needOf = ({ needs }: Pick<RosterMonth, 'needs'>, positionId: string | null): Need =>
  needs.find((need) => need.positionId === positionId) ??
  needs.find((need) => need.positionId === null) ??
  NOBODY;

export const groupsOf = (roster: RosterMonth, rows: RosterRow[]): Group[] =>
  [...roster.needs, NOBODY]
    .map((need) => ({
      need,
      rows: rows.filter(({ member }) => needOf(roster, member.positionId) === need),
    }))
    .filter((group) => group.rows.length > 0 || group.need.byWeekday.some(Boolean));

export const neededOn = (roster: RosterMonth, { byWeekday }: Need, date: LocalDate): number =>
  date in roster.holidays && !roster.opensOnHolidays ? 0 : (byWeekday[weekdayOf(date)] ?? 0);

/**
 * Why a day is short, with what there is and what it would take:
 * - `too_few`: people in the position, against the day's need;
 * - `away`, `pinned`: those left by vacations and leaves, or by pinned days off;
 * - `sundays`: the Sunday shifts that the rules allow in the month, against those needed;
 * - `week`: the workdays that its people have in the week, against those needed;
 * - `first_week`: the same, in a week that the month before has partly spent;
 * - `days_off`: there are enough people, and their days off fall badly.
 */
export const shortageCauses = [
  'too_few',
  'away',
  'pinned',
  'sundays',
  'first_week',
  'week',
  'days_off',
] as const;

export interface Shortage {
  cause: (typeof shortageCauses)[number];
  have: number;
  want: number;
}

export interface Headcount {
  date: LocalDate;
  needed: number;
  planned: number;
  /** Only from today on. */
  shortage?: Shortage;
}

/** Taking each Sunday as soon as the rule allows gives the most. */
function mostSundaysOf(roster: RosterMonth, { days, timesheet }: RosterRow): number {
  const sundays = days.filter(({ date }) => weekdayOf(date) === 0 && date >= roster.today);
  const open = sundays.flatMap(({ date, lock, pinned }) => (lock || pinned ? [] : date));
  const mustWork = (date: LocalDate) =>
    date <= roster.range.to && !open.includes(date) && plannedWorkOn(timesheet, date) !== null;
  const limits = narrowedTo(sundayLimits(roster, timesheet), open, mustWork);
  const fixed = sundays.filter((day) => !open.includes(day.date) && comesIn(day));
  return fixed.length + fillWithin(limits, new Set(), open);
}

/** Always counted from the grid, whatever a solver said of it. */
export function headcountsOf(roster: RosterMonth, { need, rows }: Group): Headcount[] {
  const counts = datesIn(roster.range).map((date, index) => {
    const days = rows.flatMap((row) => row.days[index] ?? []);
    const planned = days.filter(comesIn).length;
    return { date, days, planned, needed: neededOn(roster, need, date) };
  });
  const ahead = counts.filter(({ date }) => date >= roster.today);
  const sundays = ahead.filter(({ date }) => weekdayOf(date) === 0);

  return counts.map(({ date, days, needed, planned }) => {
    if (planned >= needed || date < roster.today) return { date, needed, planned };
    const present = days.filter((day) => !isAway(day));
    const week = ahead.filter((other) => mondayOf(other.date) === mondayOf(date));
    const ofWeek = (): [number, number] => [
      sumBy(week, (day) => day.planned),
      sumBy(week, (day) => day.needed),
    ];
    const figures: Record<Shortage['cause'], () => [have: number, want: number]> = {
      too_few: () => [days.filter((day) => !isAway(day) || day.lock === 'away').length, needed],
      away: () => [present.length, needed],
      pinned: () => [present.filter((day) => comesIn(day) || !day.pinned).length, needed],
      sundays: () =>
        weekdayOf(date) === 0
          ? [sumBy(rows, (row) => mostSundaysOf(roster, row)), sumBy(sundays, (day) => day.needed)]
          : [0, 0],
      first_week: () => (mondayOf(date) < roster.range.from ? ofWeek() : [0, 0]),
      week: ofWeek,
      days_off: () => [planned, needed],
    };
    const shortage = shortageCauses
      .map((cause) => {
        const [have, want] = figures[cause]();
        return { cause, have, want };
      })
      .find(({ have, want }) => have < want);
    return { date, needed, planned, shortage };
  });
}

export const shortfallOf = (counts: readonly Headcount[]): number =>
  sumBy(counts, ({ needed, planned, shortage }) => (shortage ? needed - planned : 0));
