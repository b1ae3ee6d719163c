import type { WorkdayRules } from '@prumo/core/rules/punches/workday-rules';
import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { insertFromJson } from '../../data/bulk';
import { agreementOn, assignmentOn, parametersOn, shiftOn } from '../../data/dated';
import { prepared } from '../../data/prepared';
import { keptSiteJson, siteIdsIn } from '../../data/sites';
import { files } from '../../models/files';
import { ledgerHeads, punchEvidence, punches } from '../../models/ledger';
import { assignments, employees } from '../../models/employees';
import { sites } from '../../models/sites';
import { isUploadOf } from '../files/ownership';
import { addJobs } from '../job-queue';
import { markDaysOfPunches } from '../hours/settlement/stale-marks';
import type { LedgerHead } from './chain';
import { isNeighbourOf } from './neighbours';
import { hasOutdatedIdentification } from './outdated-identification';
import { fenceSavedAfter, rulesChangeNear } from './rule-changes';

const given = (name: string) => sql.placeholder(name);
const companyId = sql`${given('companyId')}::uuid`;

/** What the database knows about one arriving punch. Another company's employee gives no row. */
export interface PunchFacts extends Pick<WorkdayRules, 'sites' | 'parameters'> {
  index: number;
  known: boolean;
  hasNeighbour: boolean;
  hasPhoto: boolean;
  hasOutdatedIdentification: boolean;
  hasEmail: boolean;
  employeeName: string;
  cpf: string;
  /** The sites and parameters are the calendar date's, and will do unless this is set. */
  rulesChangeNear: boolean;
}

/** Only these travel: the others would be two thirds of the answer. */
const parameterTypes: Record<keyof PunchFacts['parameters'], string> = {
  geofenceRequired: 'boolean',
  photoRequired: 'boolean',
};

const parameterColumns = Object.entries(parameterTypes).map(([name, type]) => `"${name}" ${type}`);

const selectFacts = sql`select arrival.index,
    -- Without the offset, PostgreSQL may hash every id of a young ledger.
    exists (select from ${punches} where ${punches.id} = arrival.id offset 0) as known,
    exists (select from ${punches}
      where ${isNeighbourOf(employees.id, sql`arrival.at`)}) as "hasNeighbour",
    exists (select from ${files} where ${isUploadOf('photo', {
      fileId: sql`arrival."photoFileId"`,
      accountId: sql`arrival."accountId"`,
      companyId,
    })}) as "hasPhoto",
    ${hasOutdatedIdentification} as "hasOutdatedIdentification",
    ${employees.email} is not null as "hasEmail",
    ${employees.name} as "employeeName",
    ${employees.cpf},
    ${rulesChangeNear(sql`arrival.date`)} as "rulesChangeNear",
    array(select ${keptSiteJson} from ${sites}
      -- A terminal, which has no account, is never fenced.
      where arrival."accountId" is not null and ${sites.id} = any(${assignments.siteIds}
        || ${siteIdsIn(shiftOn(assignments.shiftId, sql`arrival.date`))})) as sites,
    (select to_json(chosen) from jsonb_to_record(${parametersOn(companyId, sql`arrival.date`)}
        || coalesce(${agreementOn(assignments.agreementId, sql`arrival.date`)}, '{}'))
      as chosen(${sql.raw(parameterColumns.join())})) as parameters
  from json_to_recordset(${given('arrivals')}::json) as arrival(index int, id uuid,
    "employeeId" uuid, "accountId" uuid, "photoFileId" uuid, at timestamptz, date date,
    "badgeHash" text, "typedRegistration" text)
  -- Each limit keeps its look-up on the key; merged into a join, it may scan the whole company.
  cross join lateral (select * from ${employees} where id = arrival."employeeId" limit 1) employees
  cross join lateral (select * from ${assignments}
    where ${assignmentOn(employees.id, sql`arrival.date`)} limit 1) assignments
  where ${employees.companyId} = ${companyId}`;

/** One snapshot, so the facts take in every punch up to that head. */
export const readLedger = prepared<LedgerHead & { facts: PunchFacts[] }>(
  'read-ledger',
  sql`select nsr, sequence, hash, fiscal_hash as "fiscalHash",
      (select coalesce(json_agg(found), '[]') from (${selectFacts}) found) as facts
    from ${ledgerHeads} where company_id = ${companyId}`,
);

/** Which of the arrivals were made before their fence was saved. */
export const findOlderThanFence = prepared<{ id: string }>(
  'punches-older-than-fence',
  sql`select arrival.id from json_to_recordset(${given('arrivals')}::json)
      as arrival(id uuid, "employeeId" uuid, at timestamptz)
    join ${employees} on ${employees.id} = arrival."employeeId"
    where ${fenceSavedAfter(sql`arrival.at`)}`,
);

const insertAll = (table: PgTable, rows: string) =>
  sql`${insertFromJson(table, Object.keys(getTableColumns(table)), given(rows))}
    where exists (select from new_head)`;

/** Stores nothing, and gives no row, if the head has moved since it was read. */
export const storeBatch = prepared(
  'store-punch-batch',
  sql`with new_head as (update ${ledgerHeads}
        set nsr = ${given('nsr')}, sequence = ${given('sequence')},
          hash = ${given('hash')}, fiscal_hash = ${given('fiscalHash')}
        where company_id = ${companyId}
          and nsr = ${given('readNsr')} and sequence = ${given('readSequence')} returning true),
      new_punches as (${insertAll(punches, 'punches')} returning company_id, employee_id, at),
      new_evidence as (${insertAll(punchEvidence, 'evidence')}),
      new_marks as (${markDaysOfPunches(sql`new_punches`, given('zone'))})
    select (${addJobs(given('jobs'))}) from new_head`,
);
