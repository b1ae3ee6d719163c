import { termsOn, type RuleBook } from '@prumo/core/rules/agreements/terms';
import type { LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { versionsOf } from '../../data/dated';
import { foundOrDenied, onlyRow } from '../../data/errors';
import { agreementVersions } from '../../models/agreements';
import { parameterVersions } from '../../models/company';
import { assignments } from '../../models/employees';

export type SharedRules = Pick<RuleBook, 'parameters' | 'agreements'>;
type OwnRules = Omit<RuleBook, keyof SharedRules>;

/** Over one person's rows of `assignments`. */
export const ownRuleColumns = sql`${versionsOf('agreement_id')} as "agreementIds",
  ${versionsOf('regime')} as regimes`;

/** The parameters, and the agreements that any of these people is under. */
export function sharedRuleColumns(companyId: string, people: readonly OwnRules[]) {
  const used = new Set(
    people.flatMap((own) => own.agreementIds.flatMap(({ value }) => value ?? [])),
  );
  return sql`
    (select ${versionsOf('value')} from ${parameterVersions}
      where company_id = ${companyId}) as parameters,
    (select coalesce(json_object_agg(agreement_id, versions), '{}') from (
      select agreement_id, ${versionsOf('value')} as versions from ${agreementVersions}
      where ${isAnyOf(agreementVersions.agreementId, [...used])}
      group by agreement_id) used) as agreements`;
}

/** Gives a function for the rules that any of these people works under on a date. */
export async function loadTerms(db: Queryable, companyId: string, employeeIds: readonly string[]) {
  const { rows } = await db.execute<OwnRules & { id: string }>(sql`
    select employee_id as id, ${ownRuleColumns} from ${assignments}
    where ${isAnyOf(assignments.employeeId, employeeIds)} group by employee_id`);
  const shared = await db.execute<SharedRules>(sql`select ${sharedRuleColumns(companyId, rows)}`);
  const byId = groupBy(rows, ({ id }) => id);
  return (employeeId: string, date: LocalDate) =>
    termsOn({ ...onlyRow(shared.rows), ...foundOrDenied(byId[employeeId] ?? []) }, date);
}
