import type { QueryOf } from '@prumo/core/contracts/endpoint';
import {
  RECENT_DAYS,
  type EventFilter,
  type listEvents,
} from '@prumo/core/contracts/oversight/oversight';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { addDays, LATEST_DATE } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { localDateOf } from '@prumo/core/time/zone';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { fallsOn } from '../../data/local-days';
import { keyset } from '../../data/paging';
import { awaitsAcceptance, isAnnulled } from '../../data/punch-status';
import { files } from '../../models/files';
import { punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { readTimesheet } from '../hours/read-timesheets';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { readPunch } from '../punches/read';
import { hasAnyEvent, hasEvent, presentPunch, selectPunches } from '../hours/punch-view';
import { reachEmployee } from '../reach';
import { watchMembers } from '../employees/members';

function matches(filter: EventFilter): SQL {
  if (filter === 'any') return hasAnyEvent;
  if (filter === 'annulled') return isAnnulled;
  if (filter === 'unaccepted') return sql`(${awaitsAcceptance} and not ${isAnnulled})`;
  return hasEvent(filter);
}

/** With no last date it runs on past today, where a phone whose clock is ahead puts its punches. */
function isPunchOf(actor: Actor, ids: string[] | undefined, { from, to }: Partial<DateRange> = {}) {
  const dates = {
    from: from ?? addDays(to ?? actor.today, 1 - RECENT_DAYS),
    to: to ?? LATEST_DATE,
  };
  return and(
    eq(punches.companyId, actor.companyId),
    ids && isAnyOf(punches.employeeId, ids),
    fallsOn(punches.at, dates, actor.zone),
  );
}

export async function countRecentEvents(db: Queryable, actor: Actor, ids?: string[]) {
  const countOf = (filter: EventFilter) =>
    sql<number>`(count(*) filter (where ${matches(filter)}))::int`;
  return onlyRow(
    await db
      .select({
        unaccepted: countOf('unaccepted'),
        off_site: countOf('off_site'),
        mocked_position: countOf('mocked_position'),
        outdated_identification: countOf('outdated_identification'),
      })
      .from(punches)
      .where(and(isPunchOf(actor, ids), sql`${punches.events} <> '{}'`)),
  );
}

export async function findEvents(
  context: Context,
  actor: Actor,
  query: QueryOf<typeof listEvents>,
) {
  const { employeeId, event, photo } = query;
  if (employeeId) await reachEmployee(context.db, actor, employeeId);
  const { db, only } = employeeId
    ? { db: await ensureSettled(context.db, actor, [employeeId]), only: [employeeId] }
    : await watchMembers(context.db, actor, query);
  const page = keyset(query, punches.at, punches.id, 'desc');
  const rows = await selectPunches(db, page.cursor)
    .where(
      and(
        isPunchOf(actor, only, query),
        // PostgreSQL carries no list across a join, and would read every employee for their names.
        only && isAnyOf(employees.id, only),
        event && matches(event),
        photo === undefined ? undefined : (photo ? isNotNull : isNull)(files.id),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.pageOf(rows);
  return { nextCursor, items: items.map((row) => presentPunch(context, row)) };
}

export async function readEvent(context: Context, actor: Actor, id: string) {
  const punch = await readPunch(context, actor, id);
  const at = Date.parse(punch.at);
  const date = localDateOf(at, actor.zone);
  const timesheet = await readTimesheet(context.db, actor, punch.employeeId, {
    from: date,
    to: date,
  });
  return { ...punch, workday: workdayAt(timesheet, at) };
}
