import {
  assertOpen,
  lockClosing,
  type AffectedDays,
  type HoursTransaction,
} from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import type { Actor } from '../actor';
import { logChanges, type LoggedChange } from '../change-log/write';
import type { Context } from '../context';
import { assertNotOwnHours } from '../reach';
import { publishPlanChanges } from './publish-plans';
import { markStale } from './settlement/stale-marks';

export type { HoursTransaction };

export interface ChangedDays extends AffectedDays {
  /** The author may be one of `employeeIds`, as when an admin edits the shift that they work. */
  ownAllowed?: boolean;
}

interface HoursChange {
  days: ChangedDays[];
  log: LoggedChange[];
}

export interface MadeChange {
  /** As a member of the company whose hours changed. */
  actor: Actor;
  employeeIds: string[];
  days: AffectedDays[];
}

const madeChanges = new WeakMap<Transaction, MadeChange[]>();

/** What has gone through `changeHours` in a transaction, for a preview to measure. */
export const changesMadeIn = (tx: Transaction) => madeChanges.get(tx) ?? [];

/** The transaction of a use case that may change hours. No month closes while it runs. */
export const hoursTransaction = <Result>(
  { db }: Pick<Context, 'db'>,
  { companyId }: Pick<Actor, 'companyId'>,
  work: (tx: HoursTransaction) => Promise<Result>,
) => db.transaction(async (tx) => work(await lockClosing(tx, companyId, 'shared')));

/**
 * The one way to change an input of the hours: call it once the rows are written. It refuses the
 * author's own hours and closed months, marks the days to be settled again and writes the log, in
 * the same few statements however many people and days there are.
 */
export async function changeHours(tx: HoursTransaction, actor: Actor, change: HoursChange) {
  const { companyId } = actor;
  const days = change.days.filter(({ employeeIds }) => employeeIds?.length !== 0);
  if (days.length > 0) {
    const named = days.flatMap(({ employeeIds = [], ownAllowed }) =>
      ownAllowed ? [] : employeeIds,
    );
    await assertNotOwnHours(tx, actor, [...new Set(named)]);
    await assertOpen(tx, companyId, days);
    const employeeIds = await markStale(tx, companyId, days);
    madeChanges.set(tx, [...changesMadeIn(tx), { actor, employeeIds, days }]);
    await publishPlanChanges(tx, companyId, employeeIds, change.log);
  }
  await logChanges(tx, actor, change.log);
}
