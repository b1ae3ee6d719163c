import { agreementRules } from '@prumo/core/contracts/agreements/agreements';
import type { Difference, LateRules } from '@prumo/core/contracts/agreements/differences';
import { withLateRules } from '@prumo/core/rules/agreements/late-rules';
import { LOOKBACK_DAYS } from '@prumo/core/rules/hours/day/warnings';
import { payItemsAmong } from '@prumo/core/rules/payroll/pay-items';
import { payOfDays } from '@prumo/core/rules/payroll/pay-of-days';
import { daysBetween, earlierOf, laterOf } from '@prumo/core/time/calendar';
import { chunk } from 'es-toolkit/array/chunk';
import pLimit from 'p-limit';
import type { Queryable } from '../../../data/database';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { resettle, type Resettled } from '../../hours/resettle';
import { ensureSettled } from '../../hours/settlement/ensure-settled';
import { readParameters } from '../../agreements/parameters';
import { readAgreement } from '../../agreements/read-agreements';
import { assertOwnStaff } from '../../employees/checks';
import { readPayrollSettings } from '../settings';
import { findCovered } from './covered';

/** Bounds the days held in memory. */
const DAYS_AT_ONCE = 2000;

/** One is computed while PostgreSQL loads the others. */
const BATCHES_AT_ONCE = 3;

const idsOf = (people: { employeeId: string }[]) => people.map(({ employeeId }) => employeeId);

type Pay = ReturnType<typeof payOfDays>;
type Covered = Awaited<ReturnType<typeof findCovered>>['covered'][number];
type Period = Covered['months'][number];

const differencesIn = ({ month, olderVersion }: Period, closed: Pay, agreed: Pay): Difference[] =>
  [...payItemsAmong(Object.keys({ ...closed, ...agreed })), 'bank' as const]
    .map((item) => ({
      month,
      olderVersion,
      item,
      closed: closed[item] ?? 0,
      agreed: agreed[item] ?? 0,
    }))
    .filter((figures) => figures.closed !== figures.agreed);

/** People who only go back to the parameters take them as they were on each date. */
async function rulesOf(
  db: Queryable,
  actor: Actor,
  { agreementId, employeeIds, rules }: LateRules,
) {
  if (!agreementId && employeeIds) return rules;
  const today = agreementId
    ? await readAgreement(db, actor, agreementId)
    : await readParameters(db, actor.companyId, actor.today);
  return rules ?? agreementRules.parse(today);
}

function differencesOf({ months }: Covered, days: Resettled, reducedNightHours: boolean) {
  const terms = { terminatedOn: days.terminatedOn, reducedNightHours };
  return months.flatMap((period) =>
    differencesIn(
      period,
      payOfDays(days.stored, period, terms),
      payOfDays(days.resettled, period, terms),
    ),
  );
}

/** What closed months would have paid under late rules, beside what they did. It writes nothing. */
export async function findDifferences(context: Context, actor: Actor, late: LateRules) {
  if (late.employeeIds) await assertOwnStaff(context.db, actor, late.employeeIds);
  const rules = await rulesOf(context.db, actor, late);
  const { through, covered } = await findCovered(context.db, actor, late);
  if (covered.length === 0) return { through, people: [] };

  const months = covered.flatMap((person) => person.months);
  const from = laterOf(late.from, months.map((month) => month.from).reduce(earlierOf));
  const to = months.map((month) => month.to).reduce(laterOf);
  const joining = new Set(idsOf(covered.filter(({ joins }) => joins)));
  const db = await ensureSettled(context.db, actor, idsOf(covered), to);
  const { reducedNightHours } = await readPayrollSettings(db, actor);

  async function workOut(batch: Covered[]) {
    const byId = await resettle(db, actor, { employeeIds: idsOf(batch), from, to }, (id, book) =>
      withLateRules(book, { ...late, rules, joins: joining.has(id) }),
    );
    return batch.flatMap((person) => {
      const days = byId.get(person.employeeId);
      const differences = days ? differencesOf(person, days, reducedNightHours) : [];
      return differences.length > 0 ? { ...person, differences } : [];
    });
  }

  const batches = chunk(covered, Math.ceil(DAYS_AT_ONCE / (daysBetween(from, to) + LOOKBACK_DAYS)));
  return {
    through,
    people: (await pLimit(BATCHES_AT_ONCE).map(batches, workOut)).flat(),
  };
}
