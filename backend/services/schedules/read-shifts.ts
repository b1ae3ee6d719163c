import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { Shift, shiftEndpoints } from '@prumo/core/contracts/schedules/shifts';
import { expectedMinOf } from '@prumo/core/rules/hours/plan/shift-load';
import type { ShiftDefinition } from '@prumo/core/rules/schedules/shift-definition';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { nextChangeAfter, shiftOn } from '../../data/dated';
import { foundOrDenied } from '../../data/errors';
import { headcountWhere } from '../../data/headcount';
import { keysetByName, NO_CURSOR } from '../../data/paging';
import { assignments } from '../../models/employees';
import { shifts, shiftVersions } from '../../models/schedules/shifts';
import { sites } from '../../models/sites';
import type { Actor } from '../actor';
import type { Context } from '../context';

const headcountOn = (today: LocalDate) => headcountWhere(eq(assignments.shiftId, shifts.id), today);

const selectShifts = (db: Queryable, { today }: Actor, asOf: LocalDate, cursor = NO_CURSOR) =>
  db
    .select({
      ...getTableColumns(shifts),
      definition: sql<ShiftDefinition>`${shiftOn(shifts.id, asOf)}`,
      headcount: headcountOn(today),
      nextChangeOn: nextChangeAfter(asOf, shiftVersions, eq(shiftVersions.shiftId, shifts.id)),
      firstSite: { lat: sites.lat, lng: sites.lng, radiusM: sites.radiusM },
      cursor,
    })
    .from(shifts)
    .leftJoin(sites, eq(sites.id, sql`(${shiftOn(shifts.id, asOf)} -> 'siteIds' ->> 0)::uuid`));

type ShiftRow = Awaited<ReturnType<typeof selectShifts>>[number];

const present = ({ definition, firstSite, ...row }: ShiftRow): Shift => ({
  ...row,
  ...definition,
  siteLat: firstSite && firstSite.lat,
  siteLng: firstSite && firstSite.lng,
  radiusM: (firstSite ?? definition).radiusM,
  expectedMin: expectedMinOf(definition),
});

export async function findShifts(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof shiftEndpoints.list>,
) {
  const page = keysetByName(shifts, actor.companyId, query, {
    start: sql`coalesce(${shiftOn(shifts.id, actor.today)} ->> 'start', '')`,
    headcount: headcountOn(actor.today),
  });
  const { items, nextCursor } = page.pageOf(
    await selectShifts(db, actor, actor.today, page.cursor)
      .where(page.where)
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return { items: items.map(present), nextCursor };
}

const isOurShift = (actor: Actor, id: string) =>
  and(eq(shifts.id, id), eq(shifts.companyId, actor.companyId));

export const readShift = async (db: Queryable, actor: Actor, id: string, asOf = actor.today) =>
  present(foundOrDenied(await selectShifts(db, actor, asOf).where(isOurShift(actor, id))));
