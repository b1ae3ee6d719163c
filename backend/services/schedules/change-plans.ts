import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type {
  createSwap,
  putPlanChange,
  removePlanChange,
} from '@prumo/core/contracts/schedules/plan-changes';
import { DAY_OFF, isSameWork, isWorkday } from '@prumo/core/rules/schedules/dated-plans';
import { editsOf, swapEdits, type PlanEdit } from '@prumo/core/rules/schedules/plan-edits';
import type { LocalDate } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../data/errors';
import { isAmongDays } from '../../data/persons-days';
import { planChanges } from '../../models/schedules/calendar';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { lockPeople, lockPerson } from './people';
import { openPlanning } from './planning';
import { readPlan, type PlanKey } from './read-plans';
import { writePlans } from './write-plans';

export const changePlan = (
  context: Context,
  actor: Actor,
  key: PlanKey,
  { reason, dayOffMovedTo, ...plan }: BodyOf<typeof putPlanChange>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const { employeeId, date } = key;
    const plans = [
      { date, plan },
      ...(dayOffMovedTo ? [{ date: dayOffMovedTo, plan: DAY_OFF }] : []),
    ];
    const person = await lockPerson(tx, actor, employeeId);
    const planning = await openPlanning(
      tx,
      actor,
      [person],
      plans.map((each) => each.date),
    );
    const planned = planning.of(employeeId);
    if (dayOffMovedTo === date || (dayOffMovedTo && !isWorkday(planned.timesheet, dayOffMovedTo))) {
      throw new Refusal('not_a_workday', { field: 'dayOffMovedTo' });
    }
    const edits = editsOf(planned, plans);
    // Undoing only one half would leave the day off lost, or given twice.
    const swapId = dayOffMovedTo ? randomUUID() : undefined;
    const writes = edits.map((edit) => ({
      ...edit,
      reason,
      swapId,
      field: edit.date === date ? 'date' : 'dayOffMovedTo',
    }));
    return { ...onlyRow(await writePlans(tx, actor, 'day', writes)), ...planning.check(edits) };
  });

/** The reason may tell of the first person's health, so their colleague is given this instead. */
export const SWAPPED_WITH = { pt: 'Troca com', en: 'Swap with' };

export function assertAllChange(edits: PlanEdit[], firstDate: LocalDate) {
  const alike = edits.find(({ before, plan }) => isSameWork(before, plan));
  if (!alike) return;
  throw new Refusal('nothing_to_swap', { field: alike.date === firstDate ? 'date' : 'otherDate' });
}

export const swapPlans = (context: Context, actor: Actor, swap: BodyOf<typeof createSwap>) =>
  hoursTransaction(context, actor, async (tx) => {
    const { employeeId, otherEmployeeId, date } = swap;
    const dates = [...new Set([date, swap.otherDate ?? date])];
    const ids = [employeeId, otherEmployeeId];
    const personOf = await lockPeople(tx, actor, ids);
    const planning = await openPlanning(tx, actor, ids.map(personOf), dates);
    const edits = swapEdits(planning.of(employeeId), planning.of(otherEmployeeId), dates);

    const swapId = randomUUID();
    const swappedWith = `${SWAPPED_WITH[actor.language]} ${personOf(employeeId).name}`;
    const writes = edits.map((edit) => ({
      ...edit,
      swapId,
      reason: edit.employeeId === employeeId ? swap.reason : swappedWith,
      field: edit.date === date ? 'date' : 'otherDate',
    }));
    const plans = await writePlans(tx, actor, 'swap', writes.map(planning.standing));
    // Last, since a vacation says better why two plans are alike.
    assertAllChange(edits, date);
    return { plans, ...planning.check(edits) };
  });

export const restorePlan = (
  context: Context,
  actor: Actor,
  key: PlanKey,
  { reason }: BodyOf<typeof removePlanChange>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const own = await tx
      .select()
      .from(planChanges)
      .where(isAmongDays(planChanges, [key]));
    const swapId = own[0]?.swapId;
    const changes = swapId
      ? await tx.select().from(planChanges).where(eq(planChanges.swapId, swapId))
      : own;
    const writes = changes.map(({ employeeId, date, replaced }) => ({
      employeeId,
      date,
      ...(replaced ?? { plan: null, reason: employeeId === key.employeeId ? reason : null }),
    }));
    await writePlans(tx, actor, 'restore', writes);
    return readPlan(tx, actor, key);
  });
