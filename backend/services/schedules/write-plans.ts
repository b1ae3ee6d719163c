import type { PlanRoute } from '@prumo/core/contracts/hours/plan-rewrites';
import type { MessageCode } from '@prumo/core/contracts/messages/index';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { DatePlan } from '@prumo/core/contracts/schedules/plan-changes';
import type { DayKind } from '@prumo/core/rules/hours/plan/day-plan';
import type { DatedPlan } from '@prumo/core/rules/schedules/shift-definition';
import { formatDuty, formatOnCall } from '@prumo/core/rules/schedules/shift-text';
import { keyBy } from 'es-toolkit/array/keyBy';
import { insertMany } from '../../data/bulk';
import { isAmongDays } from '../../data/persons-days';
import { storedPlans } from '../../models/schedules/calendar';
import type { Actor } from '../actor';
import { fieldChanges, type LoggedChange } from '../change-log/write';
import { changeHours, type HoursTransaction } from '../hours/change-hours';
import { notingRewrites } from '../hours/plan-rewrites';
import { assertNotOwnHours } from '../reach';
import { assertEmployedOn, lockPeople, type EmployeeRow } from './people';
import { loadPlans, planIdOf, rangesOf, type PlanKey } from './read-plans';

interface NewPlan {
  plan: DatedPlan;
  reason: string;
  /** Shared by plans that are undone together. */
  swapId?: string;
  rosterTeamId?: string | null;
}

/** The date goes back to what the shift plans. */
interface NoPlan {
  plan: null;
  reason?: string | null;
}

/** `field` is where a form shows a refusal over the date. */
export type PlanWrite = PlanKey & (NewPlan | NoPlan) & { field?: string };

/** These come before a dated plan, so it would do nothing. */
const overriding: Partial<Record<DayKind, MessageCode>> = {
  no_shift: 'plan_without_shift',
  vacation: 'plan_on_vacation',
  holiday: 'plan_on_holiday',
};

function assertPlannable(person: EmployeeRow, present: DatePlan, write: PlanWrite) {
  const { plan, date, field = 'date' } = write;
  if (!plan) return;
  assertEmployedOn(person, date, field);
  const stands = plan.worksHoliday && present.kind === 'holiday';
  const overridden = stands ? undefined : overriding[present.kind];
  const refusal = present.change?.isSwap ? 'plan_in_swap' : overridden;
  if (refusal) throw new Refusal(refusal, { field, name: person.name, date });
}

const columnsOf = ({ times, dailyMin, onCall, extra, worksHoliday = false }: DatedPlan) => ({
  times,
  dailyMin,
  onCall,
  extra,
  worksHoliday,
});

function replacedBy(write: NewPlan, old: typeof storedPlans.$inferSelect | undefined) {
  if (!old || write.rosterTeamId) return null;
  const { reason, rosterTeamId, replaced } = old;
  // A swap is only ever written over by what it replaced.
  if (old.swapId) return replaced?.replaced;
  if (!write.swapId && !rosterTeamId) return replaced;
  return { plan: columnsOf(old), reason, rosterTeamId, replaced };
}

async function storePlans(tx: HoursTransaction, writes: PlanWrite[]) {
  const old = keyBy(
    await tx.delete(storedPlans).where(isAmongDays(storedPlans, writes)).returning(),
    planIdOf,
  );
  const rows = writes.flatMap((write) => {
    if (!write.plan) return [];
    const { employeeId, date, reason, swapId, rosterTeamId } = write;
    const replaced = replacedBy(write, old[planIdOf(write)]);
    return { employeeId, date, reason, swapId, replaced, rosterTeamId, ...columnsOf(write.plan) };
  });
  await insertMany(tx, storedPlans, rows);
}

const extrasOf = ({ worksHoliday, onCall, extra }: DatePlan) => ({
  worksHoliday,
  onCall: formatOnCall({ onCall }),
  extraWork: extra ? formatDuty(extra) : null,
});

const entryOf = (write: PlanWrite, before: DatePlan, after: DatePlan): LoggedChange => ({
  subject: 'plan',
  action: write.plan ? 'changed' : 'removed',
  subjectName: after.employeeName,
  employeeId: write.employeeId,
  from: write.date,
  to: write.date,
  changes: {
    times: { from: formatDuty(before), to: formatDuty(after) },
    ...fieldChanges(extrasOf(before), extrasOf(after)),
  },
  reason: write.reason,
});

/**
 * The one writer of dated plans, in the same few statements however many there are. It takes at
 * most one write for each person and date, checks reach, own hours, closed months and who may
 * rewrite a day that is over, and answers the plans that result.
 */
export async function writePlans(
  tx: HoursTransaction,
  actor: Actor,
  route: PlanRoute,
  writes: PlanWrite[],
): Promise<DatePlan[]> {
  const ranges = rangesOf(writes);
  const employeeIds = ranges.map(({ employeeId }) => employeeId);
  const personOf = await lockPeople(tx, actor, employeeIds);
  // Said before any fault of the dates, since choosing others would not help.
  await assertNotOwnHours(tx, actor, employeeIds);
  const oldPlanOf = await loadPlans(tx, actor, writes);
  for (const write of route === 'restore' ? [] : writes) {
    assertPlannable(personOf(write.employeeId), oldPlanOf(write), write);
  }

  const byId = keyBy(writes, planIdOf);
  const whyOn = (employeeId: string, date: string) => ({
    route,
    reason: byId[planIdOf({ employeeId, date })]?.reason ?? null,
  });
  return notingRewrites(tx, actor, { ranges, whyOn }, async () => {
    await storePlans(tx, writes);
    const planOf = await loadPlans(tx, actor, writes);
    await changeHours(tx, actor, {
      days: writes.map(({ employeeId, date, field }) => ({
        employeeIds: [employeeId],
        from: date,
        to: date,
        field,
      })),
      log: writes.map((write) => entryOf(write, oldPlanOf(write), planOf(write))),
    });
    return writes.map(planOf);
  });
}
