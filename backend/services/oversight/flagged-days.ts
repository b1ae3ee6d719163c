import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { datesOfFlag } from '@prumo/core/contracts/oversight/oversight';
import type { DayFlag, listFlaggedDays } from '@prumo/core/contracts/oversight/oversight';
import { localTimeOf } from '@prumo/core/time/zone';
import { and, eq, not } from 'drizzle-orm';
import { keyset } from '../../data/paging';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { dayColumns, daysIn, isDayAmong, isFrozen, type Settled } from '../hours/settled-days';
import { dayHas } from '../treatment/problems';
import { memberColumns, watchMembers } from '../employees/members';

export const isFlagged = (db: Settled, actor: Actor, ids: string[] | undefined, flag: DayFlag) =>
  and(isDayAmong(actor, ids, datesOfFlag(flag, actor.today)), dayHas(db, flag), not(isFrozen));

export async function findFlaggedDays(
  context: Context,
  actor: Actor,
  query: QueryOf<typeof listFlaggedDays>,
) {
  const { db, only } = await watchMembers(context.db, actor, query);
  const { date, warnings, marks, employeeId } = dayColumns;
  const page = keyset(query, date, employeeId, 'desc');
  const { items, nextCursor } = page.pageOf(
    await db
      .select({ ...memberColumns(actor), date, warnings, marks, cursor: page.cursor })
      .from(daysIn(db))
      .innerJoin(employees, eq(employees.id, employeeId))
      .where(and(isFlagged(db, actor, only, query.flag), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return {
    nextCursor,
    items: items.map((day) => ({
      ...day,
      markTimes: day.marks.map(({ at }) => localTimeOf(at, actor.zone)),
    })),
  };
}
