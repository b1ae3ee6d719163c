import type { PlanRoute } from '@prumo/core/contracts/hours/plan-rewrites';
import type { MessageCode } from '@prumo/core/contracts/messages/index';
import type { DatedSubject } from '@prumo/core/contracts/timelines/timelines';
import type { Difference, Parts, Shape } from '@prumo/core/rules/timelines/timeline';
import type { Version } from '@prumo/core/rules/versions';
import type { Queryable, Transaction } from '../../data/database';
import type { Actor } from '../actor';
import type { ChangedDays } from '../hours/change-hours';

export interface DatedRecord<Value> {
  id: string;
  name?: string;
  /** Its first version, which no dated change touches. */
  first: Value;
}

export interface History<Value> {
  id: string;
  versions: Version<Value>[];
}

export type FaultFinder<Value> = (
  difference: Difference<Value>,
) => { code: MessageCode; field: string; name?: string }[];

type Awaitable<Result> = Result | Promise<Result>;

/** All that sets one kind of dated record apart from the others. */
export interface DatedKind<Value> {
  subject: DatedSubject;
  shape: Shape<Value>;
  /** Makes changes to these records take turns. */
  lock: (tx: Transaction, actor: Actor, ids: string[]) => Promise<unknown>;
  /** Those of them that the actor may reach. */
  find: (db: Queryable, actor: Actor, ids: string[]) => Promise<DatedRecord<Value>[]>;
  /** Replaces the versions that readers read. */
  store: (tx: Transaction, histories: History<Value>[]) => Promise<void>;
  faultFinder: (db: Queryable, actor: Actor) => Awaitable<FaultFinder<Value>>;
  /** Whose hours follow from these differences in one record. */
  peopleOf: (
    tx: Transaction,
    actor: Actor,
    id: string,
    differences: Difference<Value>[],
  ) => Awaitable<Pick<ChangedDays, 'employeeIds' | 'ownAllowed'>>;
  /** For a kind that decides people's plans. */
  plans?: { route: PlanRoute; differ: (difference: Difference<Value>) => boolean };
  /** Gives a function that puts names in the place of ids, for the log and the timeline. */
  namer?: (db: Queryable, actor: Actor) => Promise<(parts: Parts) => Parts>;
}

export const namerOf = async <Value>(db: Queryable, actor: Actor, { namer }: DatedKind<Value>) =>
  namer ? namer(db, actor) : (parts: Parts) => parts;
