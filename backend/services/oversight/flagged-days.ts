import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { RECENT_DAYS, UNFIXED_DAYS } from '@prumo/core/contracts/oversight/oversight';
import type { DayFlag, listFlaggedDays } from '@prumo/core/contracts/oversight/oversight';
import { addDays } from '@prumo/core/time/calendar';
import { localTimeOf } from '@prumo/core/time/zone';
import { and, eq, gt, not } from 'drizzle-orm';
import { keyset } from '../../data/paging';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { dayColumns, daysIn, isDayOf, isFrozen } from '../hours/settled-days';
import { memberColumns, watchMembers } from './members';

export function isFlagged({ today }: Actor, ids: string[], flag: DayFlag) {
  const inLast = (days: number) => isDayOf(ids, { from: addDays(today, 1 - days), to: today });
  return flag === 'incomplete'
    ? and(inLast(UNFIXED_DAYS), eq(dayColumns.incomplete, true), not(isFrozen))
    : and(inLast(RECENT_DAYS), gt(dayColumns.warningCount, 0));
}

export async function findFlaggedDays(
  context: Context,
  actor: Actor,
  query: QueryOf<typeof listFlaggedDays>,
) {
  const { db, ids } = await watchMembers(context.db, actor, query);
  const { date, warnings, marks, employeeId } = dayColumns;
  const page = keyset(query, date, employeeId, 'desc');
  const { items, nextCursor } = page.pageOf(
    await db
      .select({ ...memberColumns(actor), date, warnings, marks, cursor: page.cursor })
      .from(daysIn(db))
      .innerJoin(employees, eq(employees.id, employeeId))
      .where(and(isFlagged(actor, ids, query.flag), page.where))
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
