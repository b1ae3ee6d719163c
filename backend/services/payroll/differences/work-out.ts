import { agreementRules } from '@prumo/core/contracts/agreements/agreements';
import type { Difference, LateRules } from '@prumo/core/contracts/agreements/differences';
import { withLateRules } from '@prumo/core/rules/agreements/late-rules';
import { payItemsAmong } from '@prumo/core/rules/payroll/pay-items';
import { payOfDays } from '@prumo/core/rules/payroll/pay-of-days';
import { daysBetween, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { Month } from '@prumo/core/time/units';
import { chunk } from 'es-toolkit/array/chunk';
import type { Queryable } from '../../../data/database';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { resettle } from '../../hours/resettle';
import { ensureSettled } from '../../hours/settlement/ensure-settled';
import { readParameters } from '../../agreements/parameters';
import { readAgreement } from '../../agreements/read-agreements';
import { assertOwnStaff } from '../../employees/checks';
import { readPayrollSettings } from '../settings';
import { findCovered } from './covered';

/** Bounds the days held in memory. */
const DAYS_AT_ONCE = 5000;

type Pay = ReturnType<typeof payOfDays>;

const differencesIn = (month: Month, closed: Pay, agreed: Pay): Difference[] =>
  [...payItemsAmong(Object.keys({ ...closed, ...agreed })), 'bank' as const]
    .map((item) => ({ month, item, closed: closed[item] ?? 0, agreed: agreed[item] ?? 0 }))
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

/** What closed months would have paid under late rules, beside what they did. It writes nothing. */
export async function findDifferences(context: Context, actor: Actor, late: LateRules) {
  if (late.employeeIds) await assertOwnStaff(context.db, actor, late.employeeIds);
  const rules = await rulesOf(context.db, actor, late);
  const covered = await findCovered(context.db, actor, late);
  if (covered.length === 0) return { through: null, people: [] };

  const byId = new Map(
    covered.map((person) => [person.employeeId, { ...person, differences: [] as Difference[] }]),
  );
  const months = covered.flatMap((person) => person.months);
  const from = laterOf(late.from, months.map((month) => month.from).reduce(earlierOf));
  const to = months.map((month) => month.to).reduce(laterOf);
  const db = await ensureSettled(context.db, actor, [...byId.keys()], to);
  const { reducedNightHours } = await readPayrollSettings(db, actor);

  for (const employeeIds of chunk(
    [...byId.keys()],
    Math.ceil(DAYS_AT_ONCE / (daysBetween(from, to) + 31)),
  )) {
    const people = await resettle(db, actor, { employeeIds, from, to }, (id, book) =>
      withLateRules(book, { ...late, rules, joins: byId.get(id)?.joins ?? false }),
    );
    for (const { employeeId, terminatedOn, stored, resettled } of people) {
      const terms = { terminatedOn, reducedNightHours };
      const person = byId.get(employeeId);
      person?.differences.push(
        ...person.months.flatMap((period) =>
          differencesIn(
            period.month,
            payOfDays(stored, period, terms),
            payOfDays(resettled, period, terms),
          ),
        ),
      );
    }
  }
  return {
    through: covered.map((person) => person.through).reduce(laterOf),
    people: [...byId.values()].filter(({ differences }) => differences.length > 0),
  };
}
