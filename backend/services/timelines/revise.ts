import type { ChangeAction } from '@prumo/core/contracts/change-log/change-log';
import { Refusal } from '@prumo/core/contracts/refusal';
import { differencesBetween, versionsAfter } from '@prumo/core/rules/timelines/timeline';
import type { DatedChange, Difference } from '@prumo/core/rules/timelines/timeline';
import { earlierOf, laterOf, LATEST_DATE } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { insertMany, isAnyOf } from '../../data/bulk';
import { datedChanges } from '../../models/timelines';
import type { Actor } from '../actor';
import type { LoggedChange } from '../change-log/write';
import { changeHours, type HoursTransaction } from '../hours/change-hours';
import { notingRewrites } from '../hours/plan-rewrites';
import { namerOf, type DatedKind, type FaultFinder } from './kind';
import type { Timeline } from './read';
import { loggedPeriods } from './trail';

type Change = DatedChange & { id: string; authorName: string | null };

/** A new change is added, a cancelled one is removed, and a re-dated one is both. */
export interface Revision<Value> {
  timeline: Timeline<Value>;
  added?: Change;
  removed?: Change;
}

function workOut<Value>({ shape }: DatedKind<Value>, revision: Revision<Value>) {
  const { timeline, added, removed } = revision;
  const kept = timeline.changes.filter(({ id }) => id !== removed?.id);
  const versions = versionsAfter(shape, timeline.first, added ? [...kept, added] : kept);
  const differences = differencesBetween(shape, timeline.versions, versions);
  return { ...revision, id: timeline.id, versions, differences };
}

type Outcome<Value> = ReturnType<typeof workOut<Value>>;

function assertPossible<Value>(
  { added, removed, differences }: Outcome<Value>,
  faultsOf: FaultFinder<Value>,
) {
  for (const difference of differences) {
    const [fault] = faultsOf(difference);
    if (!fault) continue;
    const date = difference.from;
    const isOwn = date === added?.effectiveFrom || date === removed?.effectiveFrom;
    const { code, ...details } = fault;
    throw new Refusal(isOwn ? code : 'clashes_with_later_change', { ...details, date });
  }
}

async function storeChanges<Value>(
  tx: HoursTransaction,
  { companyId }: Actor,
  { subject }: DatedKind<Value>,
  outcomes: Outcome<Value>[],
) {
  const removedIds = outcomes.flatMap(({ removed }) => removed?.id ?? []);
  if (removedIds.length > 0)
    await tx.delete(datedChanges).where(isAnyOf(datedChanges.id, removedIds));
  await insertMany(
    tx,
    datedChanges,
    outcomes.flatMap(({ id, added }) =>
      added ? { ...added, companyId, subject, recordId: id } : [],
    ),
  );
}

export const spanOf = (differences: DateRange[]): DateRange => ({
  from: differences.map(({ from }) => from).reduce(earlierOf),
  to: differences.map(({ to }) => to).reduce(laterOf),
});

async function findChangedDays<Value>(
  tx: HoursTransaction,
  actor: Actor,
  kind: DatedKind<Value>,
  outcomes: Outcome<Value>[],
) {
  const found = [];
  for (const { id, differences } of outcomes.filter((one) => one.differences.length > 0)) {
    const people = await kind.peopleOf(tx, actor, id, differences);
    const changesPlans = differences.some((difference) => kind.plans?.differ(difference));
    found.push({ ...people, ...spanOf(differences), changesPlans });
  }
  return found;
}

function actionOf<Value>({ added, removed }: Revision<Value>): ChangeAction {
  if (!removed) return 'changed';
  return added ? 'moved' : 'cancelled';
}

async function logOf<Value>(
  tx: HoursTransaction,
  actor: Actor,
  kind: DatedKind<Value>,
  outcomes: Outcome<Value>[],
) {
  const { subject } = kind;
  const named = await namerOf(tx, actor, kind);
  return outcomes.flatMap((outcome): LoggedChange[] => {
    const { id, name } = outcome.timeline;
    const employeeId = subject === 'employee' ? id : null;
    const entry = {
      subject,
      action: actionOf(outcome),
      subjectId: id,
      subjectName: name,
      employeeId,
    };
    const periods = loggedPeriods(outcome.differences, named);
    return periods.length > 0 ? periods.map((period) => ({ ...entry, ...period })) : [entry];
  });
}

/**
 * The one writer of timelines, which the caller has locked. Only the dates on which a record comes
 * out differently count as changed: they must be open, and are settled again.
 */
export async function reviseTimelines<Value>(
  tx: HoursTransaction,
  actor: Actor,
  kind: DatedKind<Value>,
  revisions: Revision<Value>[],
  reason: string | null = null,
): Promise<Difference<Value>[]> {
  if (revisions.length === 0) return [];
  const outcomes = revisions.map((revision) => workOut(kind, revision));
  const faultsOf = await kind.faultFinder(tx, actor);
  for (const outcome of outcomes) assertPossible(outcome, faultsOf);

  const changed = await findChangedDays(tx, actor, kind, outcomes);
  async function write() {
    await storeChanges(tx, actor, kind, outcomes);
    await kind.store(tx, outcomes);
    await changeHours(tx, actor, {
      days: changed.map(({ to, changesPlans, ...days }) => ({
        ...days,
        to: to === LATEST_DATE ? undefined : to,
        field: 'effectiveFrom',
      })),
      log: await logOf(tx, actor, kind, outcomes),
    });
  }

  const route = kind.plans?.route;
  const ranges = changed.flatMap(({ changesPlans, employeeIds = [], from, to }) =>
    changesPlans ? employeeIds.map((employeeId) => ({ employeeId, from, to })) : [],
  );
  await (route
    ? notingRewrites(tx, actor, { ranges, whyOn: () => ({ route, reason }) }, write)
    : write());
  return outcomes.flatMap(({ differences }) => differences);
}
