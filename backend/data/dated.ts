import type { AgreementRules, WorkParameters } from '@prumo/core/rules/agreements/parameters';
import type { ShiftDefinition } from '@prumo/core/rules/schedules/shift-definition';
import type { LocalDate } from '@prumo/core/time/units';
import { sql, type Column, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import { assignments } from '../models/employees';
import { subquery } from './subquery';

type DateOrColumn = LocalDate | SQLWrapper;

export const inForceOn = (date: DateOrColumn) =>
  sql`${date}::date between ${assignments.effectiveFrom} and ${assignments.effectiveTo}`;

/** Joins the one row of `assignments` that a person has on a date. */
export const assignmentOn = (employeeId: string | SQLWrapper, date: DateOrColumn) =>
  sql`${assignments.employeeId} = ${employeeId} and ${inForceOn(date)}`;

export const shiftOn = (shiftId: string | SQLWrapper, date: DateOrColumn) =>
  subquery<ShiftDefinition | null>`select version.value from shift_versions version
    where version.shift_id = ${shiftId} and version.effective_from <= ${date}
    order by version.effective_from desc limit 1`;

export const parametersOn = (companyId: string | SQLWrapper, date: DateOrColumn) =>
  subquery<WorkParameters>`select version.value from parameter_versions version
    where version.company_id = ${companyId} and version.effective_from <= ${date}
    order by version.effective_from desc limit 1`;

export const agreementOn = (agreementId: string | SQLWrapper, date: DateOrColumn) =>
  subquery<AgreementRules>`select version.value from agreement_versions version
    where version.agreement_id = ${agreementId} and version.effective_from <= ${date}
    order by version.effective_from desc limit 1`;

/** Gathers dated rows into a list of versions, each with this column as its value. */
export const versionsOf = (value: string) =>
  sql.raw(`json_agg(json_build_object('effectiveFrom', effective_from, 'value', ${value})
    order by effective_from)`);

export const nextChangeAfter = (
  date: LocalDate,
  versions: Table & { effectiveFrom: Column },
  ofRecord: SQL,
) =>
  subquery<string | null>`select min(${versions.effectiveFrom})::text from ${versions}
    where ${ofRecord} and ${versions.effectiveFrom} > ${date}`;
