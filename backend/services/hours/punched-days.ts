import type { MirrorDay } from '@prumo/core/contracts/hours/mirror';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { partition } from 'es-toolkit/array/partition';
import { asked, builtOnce } from '../../data/built-once';
import { fallsOn, fallsOnAskedDates, instantsOf } from '../../data/local-days';
import { isAnnulled } from '../../data/punch-status';
import { punches } from '../../models/ledger';
import type { Context } from '../context';
import { presentPunch, selectPunches } from './punch-view';
import type { CompanyNow } from '../company-now';
import { readDays, type StoredDay } from './stored-days';
import { treatDays, type TreatedMark } from './treated-days';
import type { Settled } from './settled-days';

interface PunchedDay<Shown> extends StoredDay {
  punches: Shown[];
  /** Annulled, waiting for a manager to accept them, or left out of a closed day. */
  disregarded: Shown[];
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

const selectOutlines = builtOnce((db) => {
  const { id, at, nsr, source, method } = punches;
  return db
    .select({ id, at, nsr, source, method, isAnnulled })
    .from(punches)
    .where(and(eq(punches.employeeId, asked.employeeId), fallsOnAskedDates(at)));
});

/** The little that a month shows of each punch. */
export async function punchOutlinesOn(
  db: Settled,
  { zone }: CompanyNow,
  employeeId: string,
  dates: DateRange,
): Promise<MirrorDay['punches']> {
  const rows = await selectOutlines(db, { employeeId, ...instantsOf(dates, zone) });
  return rows.map(({ id, at, nsr, source, method, isAnnulled }) => ({
    id,
    nsr,
    source,
    method,
    at: at.toISOString(),
    status: isAnnulled ? 'annulled' : 'valid',
  }));
}

/** One person's days, each with every punch of its workday. The caller checks access. */
export async function readPunchedDays<Shown extends { id: string }>(
  db: Settled,
  company: CompanyNow,
  employeeId: string,
  range: DateRange,
  loadPunches: (dates: DateRange) => Promise<Shown[]>,
): Promise<PunchedDay<Shown>[]> {
  const stored = await readDays(db, company, [employeeId], range);
  const [nearby, treated] = await Promise.all([
    loadPunches(datesReachedBy(range)),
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
