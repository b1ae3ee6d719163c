import {
  MOST_WARNED,
  type InspectionWarnings,
  type PeopleExportQuery,
} from '@prumo/core/contracts/inspection/inspection';
import { and, eq } from 'drizzle-orm';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { dayColumns, daysIn, isDayOf } from '../hours/settled-days';
import { placeOrder, settleOrder, type SettledOrder } from './export-order';
import {
  choosePeople,
  hasRecordsIn,
  leftOutOf,
  loadPeople,
  type InspectedEmployee,
} from './people';

/** What an inspector would fault in these people's files. */
export async function findWarnings(
  { db, range }: SettledOrder,
  people: InspectedEmployee[],
  leftOut: string[] = [],
): Promise<InspectionWarnings> {
  const unplaced = people.filter(({ position }) => !position);
  const isIncomplete = and(
    isDayOf(
      people.map(({ id }) => id),
      range,
    ),
    dayColumns.incomplete,
  );
  return {
    leftOut,
    withoutPosition: {
      count: unplaced.length,
      first: unplaced.slice(0, MOST_WARNED).map(({ id, name }) => ({ employeeId: id, name })),
    },
    incompleteDays: {
      count: await db.$count(daysIn(db), isIncomplete),
      first: await db
        .select({ employeeId: employees.id, name: employees.name, date: dayColumns.date })
        .from(daysIn(db))
        .innerJoin(employees, eq(employees.id, dayColumns.employeeId))
        .where(isIncomplete)
        .orderBy(employees.foldedName, dayColumns.date)
        .limit(MOST_WARNED),
    },
  };
}

export async function readWarnings(context: Context, actor: Actor, query: PeopleExportQuery) {
  const placed = await placeOrder(context, actor, { from: query.from, to: query.to });
  const chosen = await choosePeople(placed, query);
  const order = await settleOrder(placed, query.employeeId ? [query.employeeId] : undefined);
  const people = await loadPeople(order, and(chosen, hasRecordsIn(order)));
  return findWarnings(order, people, await leftOutOf(order, query));
}
