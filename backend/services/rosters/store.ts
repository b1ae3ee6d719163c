import { Refusal } from '@prumo/core/contracts/refusal';
import type { RosterKey } from '@prumo/core/contracts/rosters/rosters';
import { defaultSettings } from '@prumo/core/rules/rosters/roster';
import { calendarMonth } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { and, between, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import { insertFromJson } from '../../data/bulk';
import type { Queryable, Transaction } from '../../data/database';
import { lockEmployees } from '../../data/employee-lock';
import { onlyRow } from '../../data/errors';
import { employees } from '../../models/employees';
import { rosterCells, rosters } from '../../models/rosters';
import type { Actor } from '../actor';
import type { CompanyNow } from '../company-now';
import { readTeam } from '../company/teams';

export type RosterRecord = typeof rosters.$inferSelect;

export const isRoster = ({ teamId, month }: RosterKey) =>
  and(eq(rosters.teamId, teamId), eq(rosters.month, month));

export const isSolving = ({ solvingUntil }: RosterRecord, { now }: Pick<CompanyNow, 'now'>) =>
  solvingUntil !== null && solvingUntil.getTime() > now;

/** A month that nobody has touched starts from the settings of the latest one before it. */
export async function findRoster(
  db: Queryable,
  { companyId }: CompanyNow,
  key: RosterKey,
): Promise<RosterRecord> {
  const [latest] = await db
    .select()
    .from(rosters)
    .where(and(eq(rosters.teamId, key.teamId), lte(rosters.month, key.month)))
    .orderBy(desc(rosters.month))
    .limit(1);
  if (latest?.month === key.month) return latest;
  return {
    ...key,
    companyId,
    settings: latest?.settings ?? defaultSettings,
    version: 0,
    publishedAt: null,
    solvingUntil: null,
    progress: 0,
    outcome: null,
  };
}

export const lockRoster = async (tx: Transaction, key: RosterKey) =>
  onlyRow(await tx.select().from(rosters).where(isRoster(key)).for('update'));

/** Changes to a draft take turns, and none is made under the solver. */
export async function openDraft(tx: Transaction, actor: Actor, key: RosterKey) {
  await readTeam(tx, actor, key.teamId);
  await tx
    .insert(rosters)
    .values(await findRoster(tx, actor, key))
    .onConflictDoNothing();
  const record = await lockRoster(tx, key);
  if (isSolving(record, actor)) throw new Refusal('roster_solving');
  return record;
}

export const reviseRoster = async (
  tx: Transaction,
  key: RosterKey,
  change: Partial<RosterRecord>,
) =>
  onlyRow(
    await tx
      .update(rosters)
      .set({ solvingUntil: null, outcome: null, ...change, version: sql`${rosters.version} + 1` })
      .where(isRoster(key))
      .returning(),
  );

export const isCellOf = (teamId: string, { from, to }: DateRange) =>
  and(eq(rosterCells.teamId, teamId), between(rosterCells.date, from, to));

/** Those with a cell in the draft, so that no one-day change of theirs slips in while it is published. */
export function lockDrawnPeople(tx: Transaction, { teamId, month }: RosterKey) {
  const drawn = tx
    .select({ id: rosterCells.employeeId })
    .from(rosterCells)
    .where(isCellOf(teamId, calendarMonth(month)));
  return lockEmployees(tx, inArray(employees.id, drawn));
}

export async function storeCells(tx: Transaction, cells: (typeof rosterCells.$inferInsert)[]) {
  const columns = ['teamId', 'date', 'employeeId', 'plan', 'base', 'pinned', 'authorName'];
  await tx.execute(sql`${insertFromJson(rosterCells, columns, JSON.stringify(cells))}
    on conflict (team_id, date, employee_id) do update set plan = excluded.plan,
      base = excluded.base, pinned = excluded.pinned, author_name = excluded.author_name`);
}

export const publishedMonthsOf = async (db: Queryable, teamId: string) => {
  const months = await db.select().from(rosters).where(eq(rosters.teamId, teamId));
  return {
    keepsRosters: months.length > 0,
    published: months.flatMap(({ month, publishedAt }) => (publishedAt ? month : [])),
  };
};
