import type { Punch } from '@prumo/core/contracts/punches/punches';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { partition } from 'es-toolkit/array/partition';
import { fallsOn } from '../../data/local-days';
import { punches } from '../../models/ledger';
import type { Context } from '../context';
import { presentPunch, selectPunches } from './punch-view';
import type { CompanyNow } from '../company-now';
import { readDays, type StoredDay } from './stored-days';
import { treatDays, type TreatedMark } from './treated-days';
import type { Settled } from './settled-days';

interface PunchedDay extends StoredDay {
  punches: Punch[];
  /** Annulled, waiting for a manager to accept them, or left out of a closed day. */
  disregarded: Punch[];
}

export async function punchesOn(
  context: Context,
  db: Settled,
  { zone }: CompanyNow,
  employeeId: string,
  dates: DateRange,
) {
  const rows = await selectPunches(db)
    .where(and(eq(punches.employeeId, employeeId), fallsOn(punches.at, dates, zone)))
    .orderBy(punches.at);
  return rows.map((row) => presentPunch(context, row));
}

/** One person's days, each with every punch of its workday. The caller checks access. */
export async function readPunchedDays(
  context: Context,
  db: Settled,
  company: CompanyNow,
  employeeId: string,
  range: DateRange,
): Promise<PunchedDay[]> {
  const stored = await readDays(db, company, [employeeId], range);
  const [nearby, treated] = await Promise.all([
    punchesOn(context, db, company, employeeId, datesReachedBy(range)),
    treatDays(db, company, range, stored),
  ]);
  const byId = new Map(nearby.map((punch) => [punch.id, punch]));
  const punchesOf = (marks: TreatedMark[]) =>
    marks.flatMap(({ punchId }) => byId.get(punchId ?? '') ?? []);
  return (treated.get(employeeId) ?? []).flatMap(({ settled, marks }) => {
    const [counted, others] = partition(marks, ({ disregarded }) => !disregarded);
    return settled
      ? { ...settled, punches: punchesOf(counted), disregarded: punchesOf(others) }
      : [];
  });
}
