import { closedMonthOn } from '@prumo/core/rules/hours/plan/closed-months';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import type { Mark } from '@prumo/core/rules/hours/settled-day';
import type { BuiltInReason } from '@prumo/core/rules/requests/reasons';
import { isWithin } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import type { CompanyNow } from '../company-now';
import type { StoredDay } from './stored-days';
import { loadTimesheets } from './timesheets';
import { loadTreatedPunches, type TreatedPunch } from './treated-punches';
import type { Settled } from './settled-days';

export type Disregard = 'annulled' | 'awaits_acceptance' | 'after_closing';

export interface TreatedMark extends Mark {
  source: 'recorder' | 'manual' | 'preassigned';
  /** A manager gave it to this workday. */
  moved?: boolean;
  /** Why it is not in the day's figures. */
  disregarded: Disregard | null;
  /** Of the request that annulled it, or else of the one that added it. Never anyone's own words. */
  reasonCode: BuiltInReason | null;
}

export interface TreatedDay<Day = StoredDay> {
  date: LocalDate;
  /** Null on a date that was not given, whose only punches are disregarded ones. */
  settled: Day | null;
  marks: TreatedMark[];
}

function countedMark({ at, punchId }: Mark, treated: Map<string, TreatedPunch>): TreatedMark {
  const punch = treated.get(punchId ?? '');
  return {
    at,
    punchId,
    disregarded: null,
    source: punchId === null ? 'preassigned' : (punch?.source ?? 'recorder'),
    moved: punch?.moved,
    reasonCode: punch?.addedFor ?? null,
  };
}

/** Null for a punch that has arrived since the days were read, which the next reading will count. */
function whyDisregarded(punch: TreatedPunch, isClosed: boolean): Disregard | null {
  if (punch.isAnnulled) return 'annulled';
  if (punch.awaitsAcceptance) return 'awaits_acceptance';
  return isClosed ? 'after_closing' : null;
}

async function placeUncounted(
  db: Settled,
  company: CompanyNow,
  range: DateRange,
  uncounted: TreatedPunch[],
) {
  const owners = new Set(uncounted.map(({ employeeId }) => employeeId));
  const ranges = [...owners].map((employeeId) => ({ ...range, employeeId }));
  const timesheets = await loadTimesheets(db, company, ranges);
  return uncounted.flatMap((punch) => {
    const { id: punchId, employeeId, source } = punch;
    const timesheet = timesheets.get(employeeId);
    if (!timesheet) return [];
    const at = punch.at.getTime();
    const date = workdayAt(timesheet, at);
    const disregarded = whyDisregarded(punch, Boolean(closedMonthOn(timesheet, date)));
    if (!disregarded || !isWithin(date, range)) return [];
    const mark = { at, punchId, source, disregarded, reasonCode: punch.annulledFor };
    return { employeeId, date, mark };
  });
}

/**
 * A mirror's days, for the screen, the PDF and the AEJ alike: the given days of a range, by employee
 * id and in order, each with every punch of its workday and what was done to it.
 */
export async function treatDays<Day extends Pick<StoredDay, 'date' | 'marks'>>(
  db: Settled,
  company: CompanyNow,
  range: DateRange,
  daysByEmployee: Map<string, Day[]>,
) {
  const countedIds: string[] = [];
  for (const { marks } of [...daysByEmployee.values()].flat()) {
    for (const { punchId } of marks) if (punchId) countedIds.push(punchId);
  }
  const employeeIds = [...daysByEmployee.keys()];
  const found = await loadTreatedPunches(db, company, employeeIds, range, countedIds);
  const uncounted = new Map(found.map((punch) => [punch.id, punch]));
  const treated = new Map<string, TreatedDay<Day>[]>();
  for (const [employeeId, days] of daysByEmployee) {
    const own = days.map((settled) => ({
      date: settled.date,
      settled,
      marks: settled.marks.map((mark) => countedMark(mark, uncounted)),
    }));
    treated.set(employeeId, own);
  }
  for (const id of countedIds) uncounted.delete(id);

  const placed = await placeUncounted(db, company, range, [...uncounted.values()]);
  for (const { employeeId, date, mark } of placed) {
    const own = treated.get(employeeId) ?? [];
    const day = own.find((one) => one.date === date) ?? { date, settled: null, marks: [] };
    if (!own.includes(day)) own.push(day);
    day.marks = [...day.marks, mark].sort((a, b) => a.at - b.at);
    own.sort((a, b) => (a.date < b.date ? -1 : 1));
  }
  return treated;
}
