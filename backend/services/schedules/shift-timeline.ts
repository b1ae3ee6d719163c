import { shiftPatternFields } from '@prumo/core/rules/hours/plan/shift-times';
import { shiftFaults } from '@prumo/core/rules/schedules/shift-checks';
import type { ShiftDefinition } from '@prumo/core/rules/schedules/shift-definition';
import { shiftShape } from '@prumo/core/rules/schedules/shift-shape';
import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { insertMany, isAnyOf } from '../../data/bulk';
import { shifts, shiftVersions } from '../../models/schedules/shifts';
import type { Actor } from '../actor';
import { peopleAssignedTo } from '../hours/assigned-people';
import { loadSiteNamer } from '../sites/choose';
import type { DatedKind } from '../timelines/kind';
import { spanOf } from '../timelines/revise';

const areOurs = ({ companyId }: Actor, ids: string[]) =>
  and(isAnyOf(shifts.id, ids), eq(shifts.companyId, companyId));

export const shiftTimeline: DatedKind<ShiftDefinition> = {
  subject: 'shift',
  shape: shiftShape,
  lock: (tx, actor, ids) => tx.select().from(shifts).where(areOurs(actor, ids)).for('update'),
  find: (db, actor, ids) =>
    db
      .select({ id: shifts.id, name: shifts.name, first: shiftVersions.value })
      .from(shifts)
      .innerJoin(shiftVersions, eq(shiftVersions.shiftId, shifts.id))
      .where(and(areOurs(actor, ids), eq(shiftVersions.effectiveFrom, EARLIEST_DATE))),
  async store(tx, histories) {
    const ids = histories.map(({ id }) => id);
    const rows = histories.flatMap(({ id, versions }) =>
      versions.map((version) => ({ ...version, shiftId: id })),
    );
    await tx.delete(shiftVersions).where(isAnyOf(shiftVersions.shiftId, ids));
    await insertMany(tx, shiftVersions, rows);
  },
  faultFinder: () => (difference) => shiftFaults(difference.after),
  peopleOf: (tx, _, id, differences) => peopleAssignedTo(tx, 'shiftId', id, spanOf(differences)),
  namer: loadSiteNamer,
  plans: {
    route: 'shift',
    differ: ({ before, after }) =>
      shiftPatternFields.some((name) => !isEqual(before[name], after[name])),
  },
};
