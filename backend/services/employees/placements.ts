import { byField, type Difference, type Parts } from '@prumo/core/rules/timelines/timeline';
import type { Version } from '@prumo/core/rules/versions';
import { addDays, EARLIEST_DATE, LATEST_DATE } from '@prumo/core/time/calendar';
import { and, eq } from 'drizzle-orm';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { insertMany, isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { assignmentOn } from '../../data/dated';
import { lockEmployees } from '../../data/employee-lock';
import { agreements } from '../../models/agreements';
import { assignments, employees, teams } from '../../models/employees';
import { shifts } from '../../models/schedules/shifts';
import type { Actor } from '../actor';
import { employeeInReach } from '../reach';
import { loadSiteNamer } from '../sites/choose';
import type { DatedKind } from '../timelines/kind';

const { teamId, shiftId, agreementId, regime, siteIds, startingWeek } = assignments;
const placement = { teamId, shiftId, agreementId, regime, siteIds, startingWeek };

export type Placement = Pick<typeof assignments.$inferSelect, keyof typeof placement>;

const placementFields = Object.keys(placement) as (keyof Placement)[];

/** A person's fields, parted into those that are dated and the rest. */
export const splitPlacement = <Fields extends Partial<Placement>>(fields: Fields) =>
  [pick(fields, placementFields), omit(fields, placementFields)] as const;

const links = [
  ['teamId', 'teamName'],
  ['shiftId', 'shiftName'],
  ['agreementId', 'agreementName'],
] as const;

/** The company's teams, shifts and agreements, by id. */
async function loadLinked(db: Queryable, { companyId }: Actor) {
  const rowsOf = (table: typeof teams | typeof shifts | typeof agreements) =>
    db
      .select({ id: table.id, name: table.name, active: table.active })
      .from(table)
      .where(eq(table.companyId, companyId));
  const rows = await rowsOf(teams).unionAll(rowsOf(shifts)).unionAll(rowsOf(agreements));
  return new Map<unknown, (typeof rows)[number]>(rows.map((row) => [row.id, row]));
}

const assignmentsOf = (employeeId: string, versions: Version<Placement>[]) =>
  versions.map(({ effectiveFrom, value }, index) => {
    const next = versions[index + 1];
    const effectiveTo = next ? addDays(next.effectiveFrom, -1) : LATEST_DATE;
    return { employeeId, effectiveFrom, effectiveTo, ...value };
  });

const changesPlans = ({ before, after }: Pick<Difference<Placement>, 'before' | 'after'>) =>
  before.shiftId !== after.shiftId || before.startingWeek !== after.startingWeek;

const changesHours = ({ before, after }: Difference<Placement>) =>
  changesPlans({ before, after }) ||
  before.agreementId !== after.agreementId ||
  before.regime !== after.regime;

const inReach = (actor: Actor, ids: string[]) =>
  and(
    isAnyOf(employees.id, ids),
    eq(employees.companyId, actor.companyId),
    employeeInReach(actor, employees.id),
  );

/** A person's team, shift, agreement, regime and own sites. */
export const placementTimeline: DatedKind<Placement> = {
  subject: 'employee',
  shape: byField(),
  lock: (tx, actor, ids) => lockEmployees(tx, inReach(actor, ids)),
  find: (db, actor, ids) =>
    db
      .select({ id: employees.id, name: employees.name, first: placement })
      .from(employees)
      .innerJoin(assignments, assignmentOn(employees.id, EARLIEST_DATE))
      .where(inReach(actor, ids)),
  async store(tx, histories) {
    const ids = histories.map(({ id }) => id);
    const rows = histories.flatMap(({ id, versions }) => assignmentsOf(id, versions));
    await tx.delete(assignments).where(isAnyOf(assignments.employeeId, ids));
    await insertMany(tx, assignments, rows);
  },
  // Cancelling a move could take someone back to what has been deactivated since they left it.
  async faultFinder(db, actor) {
    const linked = await loadLinked(db, actor);
    return ({ before, after, to }) =>
      links
        .filter(([field]) => to >= actor.today && before[field] !== after[field])
        .filter(([field]) => linked.get(after[field])?.active === false)
        .map(([field]) => ({ code: 'back_to_inactive', field }));
  },
  peopleOf: (_, { today }, id, differences) => ({
    employeeIds: [id],
    ownAllowed: !differences.some((one) => one.from < today && changesHours(one)),
  }),
  // Leaving a team can end its roster's plans.
  plans: {
    route: 'move',
    differ: (one) => changesPlans(one) || one.before.teamId !== one.after.teamId,
  },
  async namer(db, actor) {
    const linked = await loadLinked(db, actor);
    const withSiteNames = await loadSiteNamer(db, actor);
    const names = new Map<string, string>(links);
    return (parts): Parts =>
      Object.fromEntries(
        Object.entries(withSiteNames(parts)).map(([field, value]) => {
          const name = names.get(field);
          return name ? [name, linked.get(value)?.name ?? null] : [field, value];
        }),
      );
  },
};
