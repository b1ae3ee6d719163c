import { DAY_MS, MINUTE_MS } from '@prumo/core/time/units';
import { and, between, eq, isNotNull } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { memberships } from '../../models/auth';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import type { Context } from '../context';
import { loadEmploymentEnds } from '../hours/last-days';
import { companyAt } from '../company-now';

/** No workday reaches further past its own date. */
const LONGEST_OVERRUN_MS = 2 * DAY_MS;

/** Short, since punching out or a change of plan can bring the end nearer. */
const EXTENSION_MS = 5 * MINUTE_MS;

const selectJustEnded = (db: Queryable, accountId: string, now: number) =>
  db
    .select({
      id: employees.id,
      terminatedOn: employees.terminatedOn,
      companyId: companies.id,
      zone: companies.timezone,
    })
    .from(memberships)
    .innerJoin(employees, eq(employees.id, memberships.employeeId))
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(and(eq(memberships.accountId, accountId), hasJustEnded(now)));

const hasJustEnded = (now: number) =>
  between(memberships.endsAt, new Date(now - LONGEST_OVERRUN_MS), new Date(now));

/**
 * A leaver's membership is set to end at the midnight after their last day. That workday can run
 * on, by a plan or a punch made at any time, so this asks when it matters. Says whether it did.
 */
export async function extendLastWorkdays({ db, clock }: Context, accountId: string) {
  const now = clock.now();
  let extended = false;
  for (const leaver of await selectJustEnded(db, accountId, now)) {
    const ends = await loadEmploymentEnds(db, companyAt(leaver.companyId, leaver.zone, now), [
      leaver,
    ]);
    const endsAt = ends.get(leaver.id);
    if (!endsAt || endsAt <= now) continue;
    await db
      .update(memberships)
      .set({ endsAt: new Date(Math.min(endsAt, now + EXTENSION_MS)) })
      .where(and(eq(memberships.employeeId, leaver.id), hasJustEnded(now)));
    extended = true;
  }
  return extended;
}

/** For an account that belongs to no company at present. */
export const wasEmployed = async (db: Queryable, accountId: string) =>
  (await db.$count(
    memberships,
    and(eq(memberships.accountId, accountId), isNotNull(memberships.employeeId)),
  )) > 0;
