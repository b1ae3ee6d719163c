import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { RosterKey, solveRoster } from '@prumo/core/contracts/rosters/rosters';
import { chosenPlans } from '@prumo/core/rules/rosters/choices';
import { problemsOf, type SolveMode } from '@prumo/core/rules/rosters/problem';
import type { RosterMonth } from '@prumo/core/rules/rosters/roster';
import { drawnRow } from '@prumo/core/rules/rosters/rows';
import { isSamePlan, standingPlan } from '@prumo/core/rules/schedules/dated-plans';
import { MINUTE_MS, type Zone } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { rosters } from '../../models/rosters';
import type { Actor } from '../actor';
import { companyAt } from '../company-now';
import type { Context } from '../context';
import { enqueue, type Job } from '../job-queue';
import { barredIdsOf, loadMonth } from './month';
import { pinRefusal } from './pin-refusal';
import { readRoster } from './read';
import { solveOffThread, SOLVER_THREADS } from './solver/pool';
import type { Solution } from './solver/solve-problems';
import { findRoster, isRoster, lockRoster, openDraft, reviseRoster, storeCells } from './store';

/** The solver's own limit, and a wait behind other teams' rosters. */
const GIVEN_UP_AFTER_MS = 5 * MINUTE_MS;

interface SolveOrder {
  key: RosterKey;
  /** The result is dropped if the roster has moved past it. */
  version: number;
  mode: SolveMode;
  companyId: string;
  zone: Zone;
  authorName: string;
  barredIds: string[];
}

const cellsOf = (month: RosterMonth, { workdays }: Solution, order: SolveOrder) =>
  month.members.flatMap((member) => {
    const { employeeId, timesheet, cells } = member;
    const { key, authorName } = order;
    return chosenPlans(month, drawnRow(month, member), workdays[employeeId] ?? [])
      .map((day) => ({ ...day, base: standingPlan(timesheet, day.date) }))
      .filter(({ date, plan, base }) => date in cells || !isSamePlan(plan, base))
      .map((day) => ({ ...day, teamId: key.teamId, employeeId, pinned: false, authorName }));
  });

async function solveOrder(context: Context, order: SolveOrder) {
  const { db, clock, log } = context;
  const company = companyAt(order.companyId, order.zone, clock.now());
  const record = await findRoster(db, company, order.key);
  const month = await loadMonth(db, company, record, order.barredIds);
  const isCurrent = and(isRoster(order.key), eq(rosters.version, order.version));
  const solution = await solveOffThread(problemsOf(month, order.mode).problems, (progress) => {
    db.update(rosters)
      .set({ progress })
      .where(isCurrent)
      .catch((err: unknown) => log.warn({ err }, 'Could not note a roster’s progress'));
  });
  const outcome = solution.timedOut ? 'timed_out' : 'best';
  return { cells: cellsOf(month, solution, order), outcome } as const;
}

export const solveDraft: Job<SolveOrder> = {
  name: 'solve-roster',
  // Someone is watching its progress.
  priority: -1,
  // A chain's many teams must not take the workers that send everyone's mail and settle their days.
  laneOf: ({ companyId }) => parseInt(companyId.slice(-2), 16) % SOLVER_THREADS,
  async run(context, order) {
    // A retry hours later would overwrite a draft that has been worked on since.
    const { cells, outcome } = await solveOrder(context, order).catch((err: unknown) => {
      context.log.error({ err }, 'Could not solve a roster');
      return { cells: [], outcome: 'failed' as const };
    });
    await context.db.transaction(async (tx) => {
      if ((await lockRoster(tx, order.key)).version !== order.version) return;
      await storeCells(tx, cells);
      await reviseRoster(tx, order.key, { outcome });
    });
  },
};

export const startSolving = (
  { db }: Context,
  actor: Actor,
  key: RosterKey,
  asked: BodyOf<typeof solveRoster>,
) =>
  db.transaction(async (tx) => {
    const record = await openDraft(tx, actor, key);
    const mode = asked.mode ?? (record.publishedAt ? 'adjust' : 'generate');
    const barredIds = await barredIdsOf(tx, actor, key.teamId);
    const { conflicts } = problemsOf(await loadMonth(tx, actor, record, barredIds), mode);
    if (conflicts.length > 0) throw pinRefusal(conflicts, actor.language);

    const solvingUntil = new Date(actor.now + GIVEN_UP_AFTER_MS);
    const { version } = await reviseRoster(tx, key, { solvingUntil, progress: 0 });
    const { companyId, zone, name: authorName } = actor;
    await enqueue(tx, solveDraft, [{ key, version, mode, companyId, zone, authorName, barredIds }]);
    return readRoster(tx, actor, key);
  });
