import type { Punch } from '@prumo/core/contracts/punches/punches';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import { onlyRow } from '../../data/errors';
import { fallsOn } from '../../data/local-days';
import { punches } from '../../models/ledger';
import type { Context } from '../context';
import { presentPunch, selectPunches } from './punch-view';
import type { Scope } from './scope';
import { readDays, type StoredDay } from './stored-days';
import { loadTimesheets } from './timesheets';

interface PunchedDay extends StoredDay {
  punches: Punch[];
  /** Annulled, waiting for a manager to accept them, or left out of a closed day. */
  disregarded: Punch[];
}

export async function punchesOn(
  context: Context,
  { zone }: Scope,
  employeeId: string,
  dates: DateRange,
) {
  const rows = await selectPunches(context.db)
    .where(and(eq(punches.employeeId, employeeId), fallsOn(punches.at, dates, zone)))
    .orderBy(punches.at);
  return rows.map((row) => presentPunch(context, row));
}

/** One person's days, each with every punch of its workday. The caller checks access. */
export async function readPunchedDays(
  context: Context,
  scope: Scope,
  employeeId: string,
  { from, to }: DateRange,
): Promise<PunchedDay[]> {
  const days =
    (await readDays(context.db, scope, [employeeId], { from, to })).get(employeeId) ?? [];
  const [nearby, timesheets] = await Promise.all([
    punchesOn(context, scope, employeeId, datesReachedBy({ from, to })),
    loadTimesheets(context.db, scope, [{ employeeId, from, to }]),
  ]);
  const timesheet = onlyRow([...timesheets.values()]);

  const countedOn = new Map(
    days.flatMap(({ date, marks }) => marks.map(({ punchId }) => [punchId, date])),
  );
  const others = nearby
    .filter(({ id }) => !countedOn.has(id))
    .map((punch) => ({ punch, date: workdayAt(timesheet, Date.parse(punch.at)) }));
  return days.map((day) => ({
    ...day,
    punches: nearby.filter(({ id }) => countedOn.get(id) === day.date),
    disregarded: others.filter(({ date }) => date === day.date).map(({ punch }) => punch),
  }));
}
