import { datesReachedBy, WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { addDays, isWithin } from '@prumo/core/time/calendar';
import { and, between, eq, isNotNull, isNull, sql, type Column } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { onlyRow } from '../../data/errors';
import { fallsOn } from '../../data/local-days';
import { ledgerRecords, punches } from '../../models/ledger';
import { settledDateOfPunch } from '../hours/day-of-punch';
import { loadTimesheets } from '../hours/timesheets';
import type { SettledOrder } from './export-order';

const NSRS_PER_PAGE = 2000;

/**
 * Conditions on `punches`. A workday can cross midnight, so near the range's ends a punch's date does
 * not tell whether the AEJ and the mirrors have it.
 */
async function findEdges({ db, actor, range }: SettledOrder) {
  const inner = {
    from: addDays(range.from, WORKDAY_REACH.after),
    to: addDays(range.to, -WORKDAY_REACH.before),
  };
  const isWellInside = sql`(${fallsOn(punches.at, inner, actor.zone)})`;
  const isNearAnEnd = and(
    eq(punches.companyId, actor.companyId),
    isNotNull(punches.nsr),
    fallsOn(punches.at, datesReachedBy(range), actor.zone),
    sql`not ${isWellInside}`,
  );
  // No stored day holds a disregarded punch.
  const disregarded = await db
    .select({ id: punches.id, employeeId: punches.employeeId, at: punches.at })
    .from(punches)
    .where(and(isNearAnEnd, isNull(settledDateOfPunch(db))));
  const owners = [...new Set(disregarded.map(({ employeeId }) => employeeId))];
  const timesheets = await loadTimesheets(
    db,
    actor,
    owners.map((employeeId) => ({ ...range, employeeId })),
  );
  const placed = disregarded.flatMap(({ id, employeeId, at }) => {
    const timesheet = timesheets.get(employeeId);
    return timesheet && isWithin(workdayAt(timesheet, at.getTime()), range) ? id : [];
  });

  const isOfEndWorkday = sql`(${isNearAnEnd} and coalesce(
    ${between(settledDateOfPunch(db), range.from, range.to)}, ${isAnyOf(punches.id, placed)}))`;
  return { isOfEndWorkday, isOfRangeWorkday: sql`(${isWellInside} or ${isOfEndWorkday})` };
}

/** From the first to the last record that was punched or stored in the range, or is of its workdays. */
export async function findRun(order: SettledOrder) {
  const { db, actor, range } = order;
  const { isOfEndWorkday, isOfRangeWorkday } = await findEdges(order);
  // Without the offset, the planner would walk the whole NSR index in search of each end.
  const inRange = (table: typeof punches | typeof ledgerRecords, moment: Column) =>
    sql`(select nsr from ${table}
      where company_id = ${actor.companyId} and ${fallsOn(moment, range, actor.zone)} offset 0)`;
  const { rows } = await db.execute<{ first: number; last: number }>(sql`
    select coalesce(min(nsr), 1) as first, coalesce(max(nsr), 0) as last
    from (${inRange(punches, punches.at)}
      union all (select nsr from ${punches}
        where not (${fallsOn(punches.at, range, actor.zone)}) and ${isOfEndWorkday} offset 0)
      union all ${inRange(punches, punches.receivedAt)}
      union all ${inRange(ledgerRecords, ledgerRecords.recordedAt)}) numbers`);
  return { ...onlyRow(rows), isOfRangeWorkday };
}

export type Run = Awaited<ReturnType<typeof findRun>>;

export function* pagesOf(run: Run) {
  for (let first = run.first; first <= run.last; first += NSRS_PER_PAGE) {
    yield { first, last: Math.min(first + NSRS_PER_PAGE - 1, run.last) };
  }
}
