import { Refusal } from '@prumo/core/contracts/refusal';
import { LATEST_DATE } from '@prumo/core/time/calendar';
import { payMonthOf, payPeriod, type PayCalendar } from '@prumo/core/time/pay-period';
import type { LocalDate, Month } from '@prumo/core/time/units';
import { and, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { companies } from '../models/company';
import { bankEntries } from '../models/hours';
import { assignments, employees } from '../models/employees';
import { periodMembers, periods } from '../models/closing';
import type { Queryable, Transaction } from './database';
import { onlyRow } from './errors';
import { assignmentInPeriod, lastAssignmentIn } from './period-people';
import { firstPunchOn } from './punch-status';
import { isAffected, markStale, type AffectedDays } from './stale-marks';
import { subquery } from './subquery';

/**
 * Changes to hours share this lock, and closing or reopening takes it alone, so a change lands
 * either wholly before a closing or is refused after it. Take it before any other lock.
 */
export async function lockClosing(tx: Transaction, companyId: string, mode: 'shared' | 'alone') {
  const lock = mode === 'shared' ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  await tx.execute(sql`select ${lock}(hashtextextended(${`closing ${companyId}`}, 0))`);
}

/** A period holds its members, and would hold anyone whom `placed` joins to its team. */
function holdsAnyOf(affected: AffectedDays, placed: SQL) {
  const isMember = isAffected(periodMembers.employeeId, affected);
  if (!isMember) return undefined;
  return sql`(exists (select from ${periodMembers}
      where ${periodMembers.periodId} = ${periods.id} and ${isMember})
    or exists (select from ${employees} join ${assignments} on ${placed}
      where ${assignments.teamId} = ${periods.teamId} and ${isAffected(employees.id, affected)}))`;
}

const companyZone = subquery`select ${companies.timezone} from ${companies}
  where ${companies.id} = ${employees.companyId}`;
const trackedByThen = sql`coalesce(${employees.trackedFrom}, ${firstPunchOn(companyZone)}) <= ${periods.to}`;
const hasBankEntry = sql`exists (select from ${bankEntries} where ${bankEntries.employeeId} = ${employees.id}
  and ${bankEntries.date} between ${periods.from} and ${periods.to})`;

const refuseClosed =
  (placed: SQL) => async (tx: Transaction, affected: AffectedDays, field?: string) => {
    await lockClosing(tx, affected.companyId, 'shared');
    const [closed] = await tx
      .select({ from: periods.from, to: periods.to })
      .from(periods)
      .where(
        and(
          eq(periods.companyId, affected.companyId),
          gte(periods.to, affected.from),
          lte(periods.from, affected.to ?? LATEST_DATE),
          holdsAnyOf(affected, placed),
        ),
      )
      .orderBy(desc(periods.to))
      .limit(1);
    if (closed) throw new Refusal('period_closed', { ...closed, ...(field && { field }) });
  };

/** Refuses, at `field`, a change that touches a closed month. */
export const assertOpen = refuseClosed(
  sql`${assignmentInPeriod(periods)} and (${trackedByThen} or ${hasBankEntry})`,
);

/**
 * The same for a change that can bring someone into a month that their team closed without them:
 * the first punch of a person registered since, or the payout of one who had left.
 */
export const assertOpenToJoin = refuseClosed(lastAssignmentIn(periods));

/** What every change to an input of the hours does in its transaction. */
export async function changeOpenDays(tx: Transaction, affected: AffectedDays, field?: string) {
  await assertOpen(tx, affected, field);
  await markStale(tx, affected);
}

/** The months that some team has closed, with their dates. */
export const closedMonthsOf = (companyId: string) => subquery<PayCalendar['closed']>`
  select coalesce(jsonb_object_agg(month, json_build_object('from', from_date, 'to', to_date)), '{}')
  from (select distinct month, from_date, to_date from ${periods}
    where company_id = ${companyId}) months`;

export async function loadPayCalendar(db: Queryable, companyId: string): Promise<PayCalendar> {
  return onlyRow(
    await db
      .select({ closingDay: companies.closingDay, closed: companies.keptMonths })
      .from(companies)
      .where(eq(companies.id, companyId)),
  );
}

/** A pay month with its dates; by default, the one that holds today. */
export async function loadPayMonth(
  db: Queryable,
  { companyId, today }: { companyId: string; today: LocalDate },
  chosen?: Month,
) {
  const calendar = await loadPayCalendar(db, companyId);
  const month = chosen ?? payMonthOf(today, calendar);
  return { month, range: payPeriod(month, calendar) };
}
