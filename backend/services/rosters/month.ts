import type { RosterMonth } from '@prumo/core/rules/rosters/roster';
import { addMonths, calendarMonth } from '@prumo/core/time/calendar';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { assignments } from '../../models/employees';
import type { Actor } from '../actor';
import type { CompanyNow } from '../company-now';
import { employeeInReach, isReviewableBy } from '../reach';
import { loadMembers } from './members';
import { publishedMonthsOf, type RosterRecord } from './store';

/** Whose days the actor cannot change: their own, and those of someone who is not in their reach yet. */
export async function barredIdsOf(db: Queryable, actor: Actor, teamId: string) {
  const { employeeId } = assignments;
  const mayChange = and(
    employeeInReach(actor, employeeId),
    await isReviewableBy(db, actor, employeeId),
  );
  if (!mayChange) return [];
  const barred = await db
    .select({ employeeId })
    .from(assignments)
    .where(and(eq(assignments.teamId, teamId), sql`not (${mayChange})`));
  return barred.map((row) => row.employeeId);
}

export async function loadMonth(
  db: Queryable,
  company: CompanyNow,
  { teamId, month, settings }: RosterRecord,
  barredIds: readonly string[],
  onlyIds?: string[],
): Promise<RosterMonth> {
  const range = calendarMonth(month);
  const members = await loadMembers(db, company, teamId, range, barredIds, onlyIds);
  const { published } = await publishedMonthsOf(db, teamId);
  return {
    ...settings,
    range,
    today: company.today,
    holidays: members[0]?.timesheet.holidays ?? {},
    isNextPublished: published.includes(addMonths(month, 1)),
    members,
  };
}

/** A row depends on no other, so `onlyIds` can spare the rest of the team. */
export const loadMonthFor = async (
  db: Queryable,
  actor: Actor,
  record: RosterRecord,
  onlyIds?: string[],
) => loadMonth(db, actor, record, await barredIdsOf(db, actor, record.teamId), onlyIds);
