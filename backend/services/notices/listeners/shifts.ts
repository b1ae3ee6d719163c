import { isDeepStrictEqual } from 'node:util';
import { shiftPatternFields } from '@prumo/core/rules/hours/plan/shift-times';
import { earlierOf, laterOf, monthOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { pick } from 'es-toolkit/object/pick';
import { isAnyOf } from '../../../data/bulk';
import type { Queryable } from '../../../data/database';
import { shiftOn } from '../../../data/dated';
import { assignments } from '../../../models/employees';
import { shifts, shiftVersions } from '../../../models/schedules/shifts';
import { listener } from '../../events';
import type { ShiftStep } from '../kinds/plans';
import { postNotices } from '../post';
import { findAudience } from './audience';

/** Each person's shift on `from`, and on every later date on which it is replaced or edited. */
async function findShiftSteps(db: Queryable, employeeIds: string[], from: LocalDate) {
  const { effectiveFrom, effectiveTo, employeeId, shiftId } = assignments;
  const { rows } = await db.execute<{ employeeId: string; steps: ShiftStep[] }>(sql`
    select ${employeeId} as "employeeId", json_agg(json_build_object('from', step.date, 'shift',
      ${shiftOn(shiftId, sql`step.date`)} || jsonb_build_object('name', ${shifts.name}))
      order by step.date) as steps
    from ${assignments} left join ${shifts} on ${shifts.id} = ${shiftId}
    cross join lateral (select greatest(${effectiveFrom}, ${from}::date) as date
      union select ${shiftVersions.effectiveFrom} from ${shiftVersions}
      where ${shiftVersions.shiftId} = ${shiftId} and ${shiftVersions.effectiveFrom}
        between greatest(${effectiveFrom}, ${from}::date) and ${effectiveTo}) step
    where ${isAnyOf(employeeId, employeeIds)} and ${effectiveTo} >= ${from} group by 1`);
  return rows;
}

/** Without the steps that change only a team, a site or the like. */
const changesOfTimes = (steps: ShiftStep[]): ShiftStep[] =>
  steps
    .map(({ from, shift }) => ({
      from,
      shift: shift && pick(shift, ['name', ...shiftPatternFields]),
    }))
    .filter(({ shift }, index, all) => !isDeepStrictEqual(shift, all[index - 1]?.shift));

export const tellOfShifts = listener('tell-of-shifts', async (context, change) => {
  const { present, employeeIds } = await findAudience(
    context,
    change.companyId,
    change.employeeIds,
  );
  const people = await findShiftSteps(
    context.db,
    employeeIds,
    earlierOf(change.from, present.today),
  );
  const month = monthOf(laterOf(change.from, present.today));
  await postNotices(
    context,
    people.map(({ employeeId, ...found }) => {
      const all = changesOfTimes(found.steps);
      // Today's shift is no news beside a change to come, unless that change was called off.
      const steps = change.from > present.today && all.length > 1 ? all.slice(1) : all;
      return { employeeId, kind: 'shift_changed', facts: { steps, month } };
    }),
  );
});
