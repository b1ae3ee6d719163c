import { randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Review } from '@prumo/core/contracts/requests/requests';
import { isSamePlan, standingPlan } from '@prumo/core/rules/schedules/dated-plans';
import { and, eq, lte, or, sql } from 'drizzle-orm';
import { planRequests } from '../../../models/rosters';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { hoursTransaction, type HoursTransaction } from '../../hours/change-hours';
import { assertNotOwnHours, teamInReach } from '../../reach';
import { SWAPPED_WITH } from '../../schedules/change-plans';
import { lockPeople } from '../../schedules/people';
import { openPlanning } from '../../schedules/planning';
import { writePlans } from '../../schedules/write-plans';
import { findOfferer, takeTurnAtOffers } from './offerer';
import { lockRequest, setStatus, updateRequests, viewOf, type RequestRecord } from './records';

const reasons = {
  day_off: { pt: 'Folga pedida por', en: 'Day off asked for by' },
  swap: SWAPPED_WITH,
  cover: { pt: 'Cobertura pedida por', en: 'Cover asked for by' },
};

/** Writes what was agreed, and only if every day still is as those who agreed saw it. */
async function carryOut(tx: HoursTransaction, actor: Actor, request: RequestRecord) {
  const { kind, edits, askerName } = request;
  const ids = [...new Set(edits.map(({ employeeId }) => employeeId))];
  const personOf = await lockPeople(tx, actor, ids);
  const dates = edits.map(({ date }) => date);
  const planning = await openPlanning(tx, actor, ids.map(personOf), dates);
  for (const { employeeId, date, before } of edits) {
    const standing = standingPlan(planning.of(employeeId).timesheet, date);
    if (!isSamePlan(standing, before)) throw new Refusal('plan_request_outdated', { date });
  }
  const swapId = edits.length > 1 ? randomUUID() : undefined;
  const writes = edits.map((edit) => {
    const other = edits.find(({ employeeId }) => employeeId !== edit.employeeId);
    const reason = `${reasons[kind][actor.language]} ${other?.employeeName ?? askerName}`;
    return planning.standing({ ...edit, swapId, reason });
  });
  await writePlans(tx, actor, kind === 'swap' ? 'swap' : 'day', writes);
  return planning.check(edits).warnings;
}

export const reviewChange = (context: Context, actor: Actor, id: string, review: Review) =>
  hoursTransaction(context, actor, async (tx) => {
    const request = await lockRequest(tx, actor, id, teamInReach(actor, planRequests.teamId));
    const parties = request.edits.map(({ employeeId }) => employeeId);
    await assertNotOwnHours(tx, actor, parties);
    if (request.status !== 'pending') throw new Refusal('plan_request_closed');
    const warnings = review.decision === 'approved' ? await carryOut(tx, actor, request) : [];
    const decided = await setStatus(tx, request, review.decision, review.comment);
    return { ...viewOf(actor, decided), warnings };
  });

/** The manager approved it by asking, so it is written in their name. */
async function takeCover(tx: HoursTransaction, actor: Actor, request: RequestRecord) {
  await carryOut(tx, await findOfferer(tx, actor, request.authorId), request);
  const taken = await setStatus(tx, request, 'approved');
  const rivals = and(
    eq(planRequests.teamId, request.teamId),
    eq(planRequests.date, request.date),
    eq(planRequests.status, 'offered'),
    sql`${planRequests.gap} = ${request.gap}`,
  );
  await tx
    .update(planRequests)
    .set({ places: sql`${planRequests.places} - 1` })
    .where(rivals);
  await updateRequests(tx, and(rivals, lte(planRequests.places, 0)), { status: 'cancelled' });
  return taken;
}

export const answerOffer = (context: Context, actor: Actor, id: string, accepted: boolean) =>
  hoursTransaction(context, actor, async (tx) => {
    await takeTurnAtOffers(tx, actor);
    const isTheirs = sql`${planRequests.colleagueId} = ${actor.employeeId}`;
    const request = await lockRequest(tx, actor, id, isTheirs);
    if (request.status !== 'offered') throw new Refusal('plan_request_closed');
    if (!accepted) return viewOf(actor, await setStatus(tx, request, 'declined'));
    if (request.date < actor.today) throw new Refusal('plan_request_past');
    const next =
      request.kind === 'cover' ? takeCover(tx, actor, request) : setStatus(tx, request, 'pending');
    return viewOf(actor, await next);
  });

export const withdrawRequest = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    const isTheirs = or(
      sql`${planRequests.askerId} = ${actor.employeeId}`,
      and(eq(planRequests.kind, 'cover'), teamInReach(actor, planRequests.teamId)),
    );
    const request = await lockRequest(tx, actor, id, isTheirs);
    if (!['offered', 'pending'].includes(request.status)) throw new Refusal('plan_request_closed');
    return viewOf(actor, await setStatus(tx, request, 'cancelled'));
  });
