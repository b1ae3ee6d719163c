import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type {
  createSwap,
  DatePlan,
  putPlanChange,
  removePlanChange,
} from '@prumo/core/contracts/schedules/plan-changes';
import { dayTimesOf } from '@prumo/core/contracts/schedules/shifts';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../data/errors';
import { planChanges } from '../../models/schedules/calendar';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { lockPeople } from './people';
import { isChangeAmong, loadPlans, readPlan, type PlanKey } from './read-plans';
import { writePlans } from './write-plans';

export const changePlan = (
  context: Context,
  actor: Actor,
  key: PlanKey,
  { times, reason, ...rest }: BodyOf<typeof putPlanChange>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const plan = { ...rest, times: times && dayTimesOf(times) };
    return onlyRow(await writePlans(tx, actor, 'day', [{ ...key, plan, reason, field: 'date' }]));
  });

const dutyOf = ({ times, dailyMin }: DatePlan) => ({ times, dailyMin });

/** The reason may tell of the first person's health, so their colleague is given this instead. */
const SWAPPED_WITH = { pt: 'Troca com', en: 'Swap with' };

export const swapPlans = (context: Context, actor: Actor, swap: BodyOf<typeof createSwap>) =>
  hoursTransaction(context, actor, async (tx) => {
    const { employeeId, otherEmployeeId, otherDate } = swap;
    const dates = [{ date: swap.date, field: 'date' }];
    if (otherDate && otherDate !== swap.date) dates.push({ date: otherDate, field: 'otherDate' });
    const pairs = dates.map(
      (day) =>
        [
          { ...day, employeeId },
          { ...day, employeeId: otherEmployeeId },
        ] as const,
    );
    const personOf = await lockPeople(tx, actor, [employeeId, otherEmployeeId]);
    const planOf = await loadPlans(tx, actor, pairs.flat());

    const swapId = randomUUID();
    const swappedWith = `${SWAPPED_WITH[actor.language]} ${personOf(employeeId).name}`;
    const writes = pairs.flatMap(([one, other]) => [
      { ...one, swapId, plan: dutyOf(planOf(other)), reason: swap.reason },
      { ...other, swapId, plan: dutyOf(planOf(one)), reason: swappedWith },
    ]);
    const plans = await writePlans(tx, actor, 'swap', writes);
    // Last, since a holiday or a vacation says better why two plans are alike.
    const alike = pairs.find(([one, other]) =>
      isDeepStrictEqual(dutyOf(planOf(one)), dutyOf(planOf(other))),
    );
    if (alike) throw new Refusal('nothing_to_swap', { field: alike[0].field });
    return { plans };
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
      .where(isChangeAmong([key]));
    const swapId = own[0]?.swapId;
    const changes = swapId
      ? await tx.select().from(planChanges).where(eq(planChanges.swapId, swapId))
      : own;
    const writes = changes.map(({ employeeId, date }) => ({
      employeeId,
      date,
      plan: null,
      reason: employeeId === key.employeeId ? reason : null,
    }));
    await writePlans(tx, actor, 'restore', writes);
    return readPlan(tx, actor, key);
  });
