import type { RosterMonth } from '@prumo/core/rules/rosters/roster';
import { addMonths, calendarMonth } from '@prumo/core/time/calendar';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { CompanyNow } from '../company-now';
import { isOwnEmployment, mayChangeOwnHours } from '../reach';
import { loadMembers } from './members';
import { publishedMonthsOf, type RosterRecord } from './store';

/** The actor's own employments, unless they may change their own hours. */
export async function barredIdsOf(db: Queryable, actor: Actor) {
  if (await mayChangeOwnHours(db, actor)) return [];
  const own = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(eq(employees.companyId, actor.companyId), isOwnEmployment(actor, employees.id)));
  return own.map(({ id }) => id);
}

export async function loadMonth(
  db: Queryable,
  company: CompanyNow,
  { teamId, month, settings }: RosterRecord,
  barredIds: readonly string[],
): Promise<RosterMonth> {
  const range = calendarMonth(month);
  const members = await loadMembers(db, company, teamId, range, barredIds);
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

export const loadMonthFor = async (db: Queryable, actor: Actor, record: RosterRecord) =>
  loadMonth(db, actor, record, await barredIdsOf(db, actor));
