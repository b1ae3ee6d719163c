import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { ChangeAction } from '@prumo/core/contracts/change-log/change-log';
import type { MessageCode } from '@prumo/core/contracts/messages/index';
import { Refusal } from '@prumo/core/contracts/refusal';
import type {
  createSwap,
  DatePlan,
  putPlanChange,
} from '@prumo/core/contracts/schedules/plan-changes';
import { dayTimesOf } from '@prumo/core/contracts/schedules/shifts';
import type { DayKind } from '@prumo/core/rules/hours/plan/day-plan';
import { formatDuty } from '@prumo/core/rules/schedules/shift-text';
import { eq } from 'drizzle-orm';
import { planChanges } from '../../models/schedules/calendar';
import type { Actor } from '../actor';
import { fieldChanges } from '../change-log/write';
import type { Context } from '../context';
import { assertNotOwnHours, reachEmployee } from '../reach';
import { changeHours, hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { assertEmployedOn, lockPerson } from './people';
import { isChangeOf, readPlan, type PlanKey } from './read-plans';

type Change = Omit<typeof planChanges.$inferInsert, keyof PlanKey>;

/** These come before a one-date change in a day's plan, so the change would do nothing. */
const overriding: Partial<Record<DayKind, MessageCode>> = {
  no_shift: 'plan_without_shift',
  vacation: 'plan_on_vacation',
  holiday: 'plan_on_holiday',
};

async function lockPeople(tx: HoursTransaction, actor: Actor, employeeIds: string[]) {
  for (const id of new Set([...employeeIds].sort())) await lockPerson(tx, actor, id);
  // Said before any fault of the dates, since choosing others would not help.
  await assertNotOwnHours(tx, actor, employeeIds);
}

async function openPlan(
  tx: HoursTransaction,
  actor: Actor,
  key: PlanKey,
  field: string,
  worksHoliday = false,
) {
  assertEmployedOn(await reachEmployee(tx, actor, key.employeeId), key.date, field);
  const plan = await readPlan(tx, actor, key);
  const overridden = worksHoliday && plan.kind === 'holiday' ? undefined : overriding[plan.kind];
  const refusal = plan.change?.isSwap ? 'plan_in_swap' : overridden;
  if (refusal) throw new Refusal(refusal, { field, name: plan.employeeName, date: key.date });
  return plan;
}

const dutyOf = ({ times, dailyMin }: DatePlan) => ({ times, dailyMin });

const extrasOf = ({ worksHoliday, onCall }: DatePlan) => ({
  worksHoliday,
  onCall: onCall && `${onCall.start}–${onCall.end}`,
});

/** Stores the change, or removes it when null, and answers the plan that results. */
async function savePlan(
  tx: HoursTransaction,
  actor: Actor,
  before: DatePlan,
  change: Change | null,
  field?: string,
) {
  const { employeeId, date } = before;
  await tx.delete(planChanges).where(isChangeOf(before));
  if (change) await tx.insert(planChanges).values({ ...change, employeeId, date });
  const plan = await readPlan(tx, actor, before);
  const action: ChangeAction = change ? 'changed' : 'removed';
  await changeHours(tx, actor, {
    days: [{ employeeIds: [employeeId], from: date, to: date, field }],
    log: [
      {
        subject: 'plan',
        action,
        subjectName: plan.employeeName,
        employeeId,
        from: date,
        to: date,
        changes: {
          times: { from: formatDuty(before), to: formatDuty(plan) },
          ...fieldChanges(extrasOf(before), extrasOf(plan)),
        },
        reason: change?.reason,
      },
    ],
  });
  return plan;
}

export const changePlan = (
  context: Context,
  actor: Actor,
  key: PlanKey,
  { times, ...change }: BodyOf<typeof putPlanChange>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    await lockPeople(tx, actor, [key.employeeId]);
    const before = await openPlan(tx, actor, key, 'date', change.worksHoliday);
    return savePlan(tx, actor, before, { ...change, times: times && dayTimesOf(times) }, 'date');
  });

/** The reason may tell of the first person's health, so their colleague is given this instead. */
const SWAPPED_WITH = { pt: 'Troca com', en: 'Swap with' };

export const swapPlans = (context: Context, actor: Actor, swap: BodyOf<typeof createSwap>) =>
  hoursTransaction(context, actor, async (tx) => {
    await lockPeople(tx, actor, [swap.employeeId, swap.otherEmployeeId]);
    const shared = { reason: swap.reason, swapId: randomUUID() };
    const plans: DatePlan[] = [];
    for (const field of ['date', 'otherDate'] as const) {
      const date = swap[field];
      if (!date || plans.some((plan) => plan.date === date)) continue;
      const one = await openPlan(tx, actor, { employeeId: swap.employeeId, date }, field);
      const other = await openPlan(tx, actor, { employeeId: swap.otherEmployeeId, date }, field);
      if (isDeepStrictEqual(dutyOf(one), dutyOf(other)))
        throw new Refusal('nothing_to_swap', { field });
      const reason = `${SWAPPED_WITH[actor.language]} ${one.employeeName}`;
      plans.push(
        await savePlan(tx, actor, one, { ...shared, ...dutyOf(other) }, field),
        await savePlan(tx, actor, other, { ...shared, ...dutyOf(one), reason }, field),
      );
    }
    return { plans };
  });

export const restorePlan = (context: Context, actor: Actor, key: PlanKey) =>
  hoursTransaction(context, actor, async (tx) => {
    const own = await tx.select().from(planChanges).where(isChangeOf(key));
    const swapId = own[0]?.swapId;
    const changes = swapId
      ? await tx.select().from(planChanges).where(eq(planChanges.swapId, swapId))
      : own;
    await lockPeople(
      tx,
      actor,
      [key, ...changes].map(({ employeeId }) => employeeId),
    );
    for (const change of changes) {
      await savePlan(tx, actor, await readPlan(tx, actor, change), null);
    }
    return readPlan(tx, actor, key);
  });
