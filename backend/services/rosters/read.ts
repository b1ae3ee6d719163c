import type { Roster, RosterKey, RosterPerson } from '@prumo/core/contracts/rosters/rosters';
import { groupsOf, headcountsOf, needOf, shortfallOf } from '@prumo/core/rules/rosters/coverage';
import type { RosterMonth } from '@prumo/core/rules/rosters/roster';
import { isChanged, kindOn, rowOf, warningsOfRow } from '@prumo/core/rules/rosters/rows';
import type { RosterRow } from '@prumo/core/rules/rosters/rows';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { positions } from '../../models/employees';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import { loadMonthFor } from './month';
import { findRoster, isSolving } from './store';

function personOf(month: RosterMonth, row: RosterRow): RosterPerson {
  const { employeeId, name, positionId, askedOff } = row.member;
  return {
    employeeId,
    name,
    groupId: needOf(month, positionId).positionId,
    warnings: warningsOfRow(month, row),
    days: row.days.map((day) => ({
      date: day.date,
      kind: kindOn(row, day.date),
      plan: day.plan,
      lock: day.lock,
      ...(day.pinned && { pinned: true }),
      ...(day.overtaken && { overtaken: true }),
      ...(askedOff.includes(day.date) && { askedOff: true }),
      ...(isChanged(day) && { published: day.published }),
    })),
  };
}

export const selectPositions = (db: Queryable, { companyId }: Actor) =>
  db.select().from(positions).where(eq(positions.companyId, companyId));

export async function readRoster(db: Queryable, actor: Actor, key: RosterKey): Promise<Roster> {
  const team = await readTeam(db, actor, key.teamId);
  const record = await findRoster(db, actor, key);
  const month = await loadMonthFor(db, actor, record);
  const titles = await selectPositions(db, actor);

  const rows = month.members.map((member) => rowOf(month, member));
  const groups = groupsOf(month, rows).map((group) => ({
    positionId: group.need.positionId,
    title: titles.find(({ id }) => id === group.need.positionId)?.title ?? null,
    days: headcountsOf(month, group),
  }));
  const isPublished = record.publishedAt && !rows.some(({ days }) => days.some(isChanged));
  return {
    ...key,
    ...record.settings,
    teamName: team.name,
    status: isSolving(record, actor) ? 'solving' : isPublished ? 'published' : 'draft',
    version: record.version,
    publishedAt: record.publishedAt?.toISOString() ?? null,
    outcome: record.solvingUntil && !isSolving(record, actor) ? 'failed' : record.outcome,
    shortfall: shortfallOf(groups.flatMap(({ days }) => days)),
    holidays: month.holidays,
    groups,
    people: rows.map((row) => personOf(month, row)),
  };
}

export async function readProgress(db: Queryable, actor: Actor, key: RosterKey) {
  await readTeam(db, actor, key.teamId);
  const record = await findRoster(db, actor, key);
  return { progress: isSolving(record, actor) ? record.progress : null };
}
