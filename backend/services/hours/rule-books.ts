import { termsOn, type RuleBook } from '@prumo/core/rules/agreements/terms';
import type { Version } from '@prumo/core/rules/versions';
import type { LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { asked, sqlBuiltOnce } from '../../data/built-once';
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

/** The parameters, and the agreements of `agreementIds`. */
export const sharedRuleColumns = sql`
  (select ${versionsOf('value')} from ${parameterVersions}
    where company_id = ${asked.companyId}) as parameters,
  (select coalesce(json_object_agg(agreement_id, versions), '{}') from (
    select agreement_id, ${versionsOf('value')} as versions from ${agreementVersions}
    where ${isAnyOf(agreementVersions.agreementId, sql.placeholder('agreementIds'))}
    group by agreement_id) used) as agreements`;

/** Every id that is named in these people's versions, once. */
export const idsNamedIn = (versions: Version<string | string[] | null>[][]) => [
  ...new Set(versions.flat().flatMap(({ value }) => value ?? [])),
];

const selectOwnRules = sqlBuiltOnce<OwnRules & { id: string }>(sql`
  select employee_id as id, ${ownRuleColumns} from ${assignments}
  where ${isAnyOf(assignments.employeeId, asked.employeeIds)} group by employee_id`);

const selectSharedRules = sqlBuiltOnce<SharedRules>(sql`select ${sharedRuleColumns}`);

/** Gives a function for the rules that any of these people works under on a date. */
export async function loadTerms(db: Queryable, companyId: string, employeeIds: readonly string[]) {
  const rows = await selectOwnRules(db, { employeeIds });
  const agreementIds = idsNamedIn(rows.map((own) => own.agreementIds));
  const shared = onlyRow(await selectSharedRules(db, { companyId, agreementIds }));
  const books = new Map(rows.map((own) => [own.id, [Object.assign(own, shared)]]));
  return (employeeId: string, date: LocalDate) =>
    termsOn(foundOrDenied(books.get(employeeId) ?? []), date);
}
