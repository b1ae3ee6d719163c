import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { listDaysToTreat } from '@prumo/core/contracts/treatment/treatment';
import { and, eq, sql } from 'drizzle-orm';
import { keyset } from '../../data/paging';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { watchMembers } from '../employees/members';
import { describeDays } from './describe';
import { daysWithProblems } from './find-problems';

export async function findDaysToTreat(
  context: Context,
  actor: Actor,
  query: QueryOf<typeof listDaysToTreat>,
) {
  const { db, ids } = await watchMembers(context.db, actor, query);
  const found = daysWithProblems(db, actor, ids, query);
  const page = keyset(query, [employees.foldedName, employees.id, found.date], employees.id);
  const rows = await db
    .with(found)
    .select({
      cursor: page.cursor,
      employeeId: employees.id,
      date: found.date,
      problems: found.problems,
      remaining: sql<number>`(count(*) over ())::int`,
    })
    .from(found)
    .innerJoin(employees, eq(employees.id, found.employeeId))
    .where(and(sql`${query.problem} = any(${found.problems})`.if(query.problem), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.pageOf(rows);
  return {
    items: await describeDays(db, actor, items),
    nextCursor,
    remaining: rows[0]?.remaining ?? 0,
  };
}
