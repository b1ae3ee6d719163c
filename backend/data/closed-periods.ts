import { Refusal } from '@prumo/core/contracts/refusal';
import { LATEST_DATE } from '@prumo/core/time/calendar';
import type { PayCalendar } from '@prumo/core/time/pay-period';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import { companies } from '../models/companies';
import { assignments, employees } from '../models/people';
import { periodMembers, periods } from '../models/periods';
import type { Queryable, Transaction } from './database';
import { inForceOn } from './dated';
import { onlyRow } from './errors';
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

/** A period holds its members, and would hold anyone tracked in its team on its last day. */
function holdsAnyOf(affected: AffectedDays) {
  const isMember = isAffected(periodMembers.employeeId, affected);
  if (!isMember) return undefined;
  return sql`(exists (select from ${periodMembers}
      where ${periodMembers.periodId} = ${periods.id} and ${isMember})
    or exists (select from ${assignments}
      where ${assignments.teamId} = ${periods.teamId} and ${inForceOn(periods.to)}
        and ${isAffected(assignments.employeeId, affected)}
        and exists (select from ${employees} where ${employees.id} = ${assignments.employeeId}
          and ${employees.trackedFrom} <= ${periods.to})))`;
}

/** Refuses, at `field`, a change that touches a closed month. */
export async function assertOpen(tx: Transaction, affected: AffectedDays, field?: string) {
  await lockClosing(tx, affected.companyId, 'shared');
  const [closed] = await tx
    .select({ from: periods.from, to: periods.to })
    .from(periods)
    .where(
      and(
        eq(periods.companyId, affected.companyId),
        gte(periods.to, affected.from),
        lte(periods.from, affected.to ?? LATEST_DATE),
        holdsAnyOf(affected),
      ),
    )
    .orderBy(desc(periods.to))
    .limit(1);
  if (closed?.from && closed.to) {
    throw new Refusal('period_closed', {
      from: closed.from,
      to: closed.to,
      ...(field && { field }),
    });
  }
}

/** What every change to an input of the hours does in its transaction. */
export async function changeOpenDays(tx: Transaction, affected: AffectedDays, field?: string) {
  await assertOpen(tx, affected, field);
  await markStale(tx, affected);
}

export async function loadPayCalendar(db: Queryable, companyId: string): Promise<PayCalendar> {
  const closed = subquery<PayCalendar['closed']>`
    select coalesce(json_object_agg(month, json_build_object('from', from_date, 'to', to_date)), '{}')
    from (select distinct month, from_date, to_date from ${periods}
      where company_id = ${companyId} and closed_at is not null) months`;
  return onlyRow(
    await db
      .select({ closingDay: companies.closingDay, closed })
      .from(companies)
      .where(eq(companies.id, companyId)),
  );
}
