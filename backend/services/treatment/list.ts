import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { countDaysToTreat, listDaysToTreat } from '@prumo/core/contracts/treatment/treatment';
import { LATEST_DATE } from '@prumo/core/time/calendar';
import { count, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { firstRowsOf, keyset } from '../../data/paging';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { findMemberIds } from '../employees/members';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { readRows } from './describe';
import { daysWithProblems } from './find-problems';

type Filter = QueryOf<typeof countDaysToTreat>;

const byNameAndDate = ({ cursor }: Filter, date: Column | SQL, limit = Infinity) =>
  keyset({ cursor, limit }, [employees.foldedName, employees.id, date], employees.id);

/** By name, those who can have a day after the cursor. */
const findPeopleLeft = (db: Queryable, actor: Actor, filter: Filter) =>
  findMemberIds(db, actor, filter, byNameAndDate(filter, sql`${LATEST_DATE}::date`).where);

export async function findDaysToTreat(
  context: Context,
  actor: Actor,
  query: QueryOf<typeof listDaysToTreat>,
) {
  const page = byNameAndDate(query, sql`found.date`, query.limit);
  const people = await findPeopleLeft(context.db, actor, query);
  const rows = await firstRowsOf(people, page.limit, async (ids) => {
    const db = await ensureSettled(context.db, actor, ids);
    const found = daysWithProblems(db, actor, ids, query);
    return db
      .with(found)
      .select({ cursor: page.cursor, employeeId: employees.id, date: found.date })
      .from(found)
      .innerJoin(employees, eq(employees.id, found.employeeId))
      .where(page.where)
      .orderBy(...page.orderBy)
      .limit(page.limit);
  });
  const { items, nextCursor } = page.pageOf(rows);
  return { items: await readRows(context.db, actor, items), nextCursor };
}

export async function countDaysLeft(context: Context, actor: Actor, filter: Filter) {
  const ids = await findPeopleLeft(context.db, actor, filter);
  const db = await ensureSettled(context.db, actor, ids);
  const found = daysWithProblems(db, actor, ids, filter);
  return onlyRow(
    await db
      .with(found)
      .select({ count: count() })
      .from(found)
      .innerJoin(employees, eq(employees.id, found.employeeId))
      .where(byNameAndDate(filter, found.date).where),
  );
}
