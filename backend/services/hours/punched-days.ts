import type { MirrorDay } from '@prumo/core/contracts/hours/mirror';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit/array/partition';
import { asked, builtOnce, sqlBuiltOnce } from '../../data/built-once';
import { onlyRow } from '../../data/errors';
import { fallsOnAskedDates, instantsOf } from '../../data/local-days';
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

const isTheirs = and(eq(punches.employeeId, asked.employeeId), fallsOnAskedDates(punches.at));

const selectInFull = builtOnce((db: Settled) =>
  selectPunches(db).where(isTheirs).orderBy(punches.at),
);

export async function punchesOn(
  context: Context,
  db: Settled,
  { zone }: CompanyNow,
  employeeId: string,
  dates: DateRange,
) {
  const rows = await selectInFull(db, { employeeId, ...instantsOf(dates, zone) });
  return rows.map((row) => presentPunch(context, row));
}

const selectOutlines = sqlBuiltOnce<{ outlines: MirrorDay['punches'] }>(sql`
  select coalesce(json_agg(outline), '[]') as outlines from (
    select id, nsr, source, method,
      to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as at,
      case when ${isAnnulled} then 'annulled' else 'valid' end as status
    from ${punches} where ${isTheirs}) outline`);

/** The little that a month shows of each punch. */
export const punchOutlinesOn = async (
  db: Settled,
  { zone }: CompanyNow,
  employeeId: string,
  dates: DateRange,
) => onlyRow(await selectOutlines(db, { employeeId, ...instantsOf(dates, zone) })).outlines;

/** One person's days, each with every punch of its workday. The caller checks access. */
export async function readPunchedDays<Shown extends { id: string }>(
  db: Settled,
  company: CompanyNow,
  employeeId: string,
  range: DateRange,
  loadPunches: (dates: DateRange) => Promise<Shown[]>,
): Promise<PunchedDay<Shown>[]> {
  const [treated, nearby] = await Promise.all([
    readDays(db, company, [employeeId], range).then((days) => treatDays(db, company, range, days)),
    loadPunches(datesReachedBy(range)),
  ]);
  const byId = new Map(nearby.map((punch) => [punch.id, punch]));
  const punchesOf = (marks: TreatedMark[]) =>
    marks.flatMap(({ punchId }) => byId.get(punchId ?? '') ?? []);
  return (treated.get(employeeId) ?? []).flatMap(({ settled, marks }) => {
    const [counted, others] = partition(marks, ({ disregarded }) => !disregarded);
    return settled
      ? Object.assign(settled, { punches: punchesOf(counted), disregarded: punchesOf(others) })
      : [];
  });
}
