import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type {
  ChangeEntry,
  listChanges,
  listDayHistory,
} from '@prumo/core/contracts/change-log/change-log';
import type { PageQuery } from '@prumo/core/contracts/paging';
import { EARLIEST_DATE, LATEST_DATE } from '@prumo/core/time/calendar';
import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { assignmentOn } from '../../data/dated';
import { fallsOn } from '../../data/local-days';
import { contains, keyset } from '../../data/paging';
import { changeLog } from '../../models/change-log';
import { WITHOUT_ACCENTS } from '../../models/columns';
import { assignments, employees } from '../../models/employees';
import { periodIdOn } from '../../data/period-ids';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { reachEmployee } from '../reach';

async function pageOfChanges(db: Queryable, actor: Actor, query: PageQuery, condition?: SQL) {
  const page = keyset(query, changeLog.position, changeLog.id, 'desc');
  const rows = await db
    .select({ cursor: page.cursor, entry: changeLog, employeeName: employees.name })
    .from(changeLog)
    .leftJoin(employees, eq(employees.id, changeLog.employeeId))
    .where(and(eq(changeLog.companyId, actor.companyId), condition, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.pageOf(rows);
  return {
    nextCursor,
    items: items.map(({ entry, employeeName }) => ({
      ...entry,
      employeeName,
      at: entry.at.toISOString(),
      changes: entry.changes ?? {},
    })),
  };
}

const foldedNames = sql`lower(translate(
  concat_ws(' ', ${changeLog.authorName}, ${changeLog.subjectName}, ${employees.name}),
  ${sql.raw(WITHOUT_ACCENTS)}))`;

export async function findChanges(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof listChanges>,
) {
  const { subject, employeeId, ownHours, from = EARLIEST_DATE, to = LATEST_DATE } = query;
  if (employeeId) await reachEmployee(db, actor, employeeId);
  const matches = and(
    subject && eq(changeLog.subject, subject),
    employeeId ? eq(changeLog.employeeId, employeeId) : undefined,
    ownHours === undefined ? undefined : eq(changeLog.ownHours, ownHours),
    contains(foldedNames, query.search),
    fallsOn(changeLog.at, { from, to }, actor.zone),
  );
  return pageOfChanges(db, actor, query, matches);
}

/** It can tell of a colleague's health, so only the admins' log shows it. */
export const withoutReopeningReason = <Entry extends Pick<ChangeEntry, 'subject'>>(entry: Entry) =>
  entry.subject === 'period' || entry.subject === 'signature' ? { ...entry, reason: null } : entry;

export async function findDayHistory(
  { db }: Context,
  actor: Actor,
  employeeId: string,
  query: QueryOf<typeof listDayHistory>,
) {
  const { date } = query;
  await reachEmployee(db, actor, employeeId);
  const isOfEveryone = and(
    isNull(changeLog.employeeId),
    or(
      inArray(changeLog.subject, ['holiday', 'parameters']),
      sql`${changeLog.subjectId} in (${await periodIdOn(db, actor.companyId, employeeId, date)}::uuid,
        (select ${assignments.shiftId} from ${assignments} where ${assignmentOn(employeeId, date)}))`,
    ),
  );
  // A change with no end is news on its first day, and on the days that it reached back to.
  const reachesDay = sql`coalesce(${changeLog.to} >= ${date}, ${changeLog.from} = ${date}
    or ${fallsOn(changeLog.at, { from: date, to: LATEST_DATE }, actor.zone)})`;
  const isTheirs = or(eq(changeLog.employeeId, employeeId), isOfEveryone);
  const isOfDay = and(isTheirs, lte(changeLog.from, date), reachesDay);
  const { items, nextCursor } = await pageOfChanges(db, actor, query, isOfDay);
  return { nextCursor, items: items.map(withoutReopeningReason) };
}
