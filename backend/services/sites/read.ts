import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { siteEndpoints } from '@prumo/core/contracts/sites/sites';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { headcountWhere } from '../../data/headcount';
import { keysetByName, NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { assignments, employees } from '../../models/employees';
import { shifts, shiftVersions } from '../../models/schedules/shifts';
import { sites } from '../../models/sites';
import type { Actor } from '../actor';
import type { Context } from '../context';

/** The active shifts that have the site today or later. */
const shiftIdsFrom = (today: LocalDate) => sql`array(select distinct ${shifts.id}
  from ${shifts} join ${shiftVersions} on ${shiftVersions.shiftId} = ${shifts.id}
  where ${shifts.companyId} = ${sites.companyId} and ${shifts.active}
    and ${shiftVersions.value} -> 'siteIds' ? ${sites.id}::text
    and not exists (select from ${shiftVersions} later where later.shift_id = ${shifts.id}
      and later.effective_from > ${shiftVersions.effectiveFrom} and later.effective_from <= ${today}))`;

const headcountOn = (today: LocalDate) =>
  headcountWhere(
    sql`${employees.companyId} = ${sites.companyId} and (${sites.id} = any(${assignments.siteIds})
      or ${assignments.shiftId} = any(${shiftIdsFrom(today)}))`,
    today,
  );

const selectSites = (db: Queryable, { today }: Actor, cursor = NO_CURSOR) =>
  db
    .select({
      ...getTableColumns(sites),
      headcount: headcountOn(today),
      shiftCount: subquery<number>`cardinality(${shiftIdsFrom(today)})`,
      cursor,
    })
    .from(sites);

export async function findSites(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof siteEndpoints.list>,
) {
  const page = keysetByName(sites, actor.companyId, query, { headcount: headcountOn(actor.today) });
  return page.pageOf(
    await selectSites(db, actor, page.cursor)
      .where(page.where)
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export const readSite = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(
    await selectSites(db, actor).where(and(eq(sites.id, id), eq(sites.companyId, actor.companyId))),
  );

export const loadSites = (db: Queryable, { companyId }: Actor) =>
  db.select().from(sites).where(eq(sites.companyId, companyId)).orderBy(sites.foldedName);
