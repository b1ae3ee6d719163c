import { MOST_BREAKS, type AuditCheck } from '@prumo/core/contracts/inspection/compliance';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../../data/database';
import { changeLog } from '../../../models/change-log';
import { seals, signatures } from '../../../models/closing';
import { postedBankEntries, undoneSettlements } from '../../../models/hours';
import { annulments, driftAcceptances, punches } from '../../../models/ledger';
import { punchMoves } from '../../../models/punch-moves';
import { requests } from '../../../models/requests';
import type { Finding } from './findings';

// What no hash covers is written twice, in its own table and in the change log, and both are
// append-only. Each side is a query of `id, employee_id, facts`, and the two must agree.

interface Sides {
  stored: SQL;
  logged: SQL;
}

const entries = (companyId: string, subject: string, action: string) => sql`${changeLog}
  where company_id = ${companyId} and subject = ${subject} and action = ${action}`;

const verdicts = (companyId: string, action: string, table: SQL): Sides => ({
  stored: sql`select punch_id as id, employee_id,
      jsonb_build_array(verdict.account_id, verdict.created_at, verdict.reason) as facts
    from ${table} verdict join ${punches} on id = punch_id where company_id = ${companyId}`,
  logged: sql`select subject_id as id, employee_id, to_date as date,
      jsonb_build_array(account_id, at, reason) as facts
    from ${entries(companyId, 'punch', action)}`,
});

/** A punch can be moved more than once, so its moves are compared as one list. */
const movedPunches = (companyId: string): Sides => ({
  stored: sql`select punch_id as id, move.employee_id, jsonb_agg(
        jsonb_build_array(move.account_id, move.created_at, move.reason, move.workday)
        order by move.position) as facts
    from ${punchMoves} move join ${punches} on id = punch_id where company_id = ${companyId}
    group by 1, 2`,
  logged: sql`select subject_id as id, employee_id, max(to_date) as date, jsonb_agg(
        jsonb_build_array(account_id, at, reason, changes #> '{workday,to}') order by position) as facts
    from ${entries(companyId, 'punch', 'moved')} group by 1, 2`,
});

const addedPunches = (companyId: string): Sides => ({
  stored: sql`select id, employee_id, jsonb_build_array(account_id, reason) as facts
    from ${punches} where company_id = ${companyId} and nsr is null and source = 'manual'`,
  logged: sql`select subject_id as id, employee_id, to_date as date,
      jsonb_build_array(account_id, reason) as facts
    from ${entries(companyId, 'punch', 'created')}`,
});

/** The inspector is told a correction's reason from its request. */
const approvedCorrections = (companyId: string): Sides => ({
  stored: sql`select id, employee_id, to_jsonb(reason_code) as facts from ${requests}
    where company_id = ${companyId} and status = 'approved' and type = 'correction'`,
  logged: sql`select subject_id as id, employee_id, to_date as date, changes #> '{reasonCode,to}' as facts
    from ${entries(companyId, 'request', 'approved')} and changes #>> '{requestType,to}' = 'correction'
      and subject_id not in (select subject_id from ${entries(companyId, 'request', 'cancelled')})`,
});

const termsOfEntry = sql`jsonb_build_object(
  'rates', rates, 'expiresOn', expires_on, 'offsetsRestCredit', offsets_rest_credit)`;

/**
 * The log has the origin as a key, and the minutes as people read them. Earlier releases logged no
 * terms, which leaves nothing to compare those with.
 */
const postedEntries = (companyId: string): Sides => ({
  stored: sql`select id, employee_id,
      jsonb_build_array(employee_id, date, origin, minutes, created_at, reason, ${termsOfEntry}) as facts
    from ${postedBankEntries} where company_id = ${companyId}`,
  logged: sql`select subject_id as id, employee_id, to_date as date,
      (select jsonb_build_array(employee_id, to_date, key,
          extract(epoch from replace(value ->> 'to', '−', '-')::interval) / 60, at, reason,
          coalesce(changes #> '{bankTerms,to}',
            (select ${termsOfEntry} from ${postedBankEntries} entry where entry.id = subject_id)))
        from jsonb_each(changes - 'bankTerms')) as facts
    from ${entries(companyId, 'bank_entry', 'created')}`,
});

const undoneEntries = (companyId: string): Sides => ({
  stored: sql`select id, employee_id, jsonb_build_array(undone.created_at, undone.reason) as facts
    from ${postedBankEntries} entry join ${undoneSettlements} undone using (settlement_id)
    where entry.company_id = ${companyId}`,
  logged: sql`select subject_id as id, employee_id, to_date as date,
      jsonb_build_array(at, reason) as facts
    from ${entries(companyId, 'bank_entry', 'annulled')}`,
});

/** The first release kept a voided signature only in the log. */
const givenSignatures = (companyId: string): Sides => ({
  stored: sql`select signatures.id, seals.employee_id,
      jsonb_build_array(mirror_hash, objection, signed_at, method) as facts
    from ${signatures} join ${seals} on seals.id = seal_id where company_id = ${companyId}`,
  logged: sql`select subject_id as id, employee_id, to_date as date,
      jsonb_build_array(changes #>> '{mirrorHash,to}', changes #>> '{objection,to}',
        (changes #>> '{signedAt,to}')::timestamptz,
        coalesce(changes #>> '{signingMethod,to}', 'app')) as facts
    from ${entries(companyId, 'signature', 'created')}
      and (subject_id in (select id from ${signatures})
        or subject_id not in (select subject_id from ${entries(companyId, 'signature', 'voided')}))`,
});

async function compare(db: Queryable, check: AuditCheck, { stored, logged }: Sides) {
  const { rows } = await db.execute<Finding>(sql`
    select ${check}::text as check, coalesce(stored.employee_id, logged.employee_id) as "employeeId",
      case when stored.id is null then 'missing' when logged.id is null then 'unlogged'
        else 'altered' end as fault,
      punch.id as "punchId", punch.nsr, punch.sequence, date_part('epoch', punch.at) * 1000 as at,
      ${check === 'signatures' ? sql`to_char(logged.date, 'YYYY-MM') as month` : sql`logged.date::text`}
    from (${stored}) stored full join (${logged}) logged on logged.id = stored.id
    left join ${punches} punch on punch.id = coalesce(stored.id, logged.id)
    where stored.facts is distinct from logged.facts
    order by punch.sequence, logged.date limit ${MOST_BREAKS + 1}`);
  return rows;
}

export async function checkAgainstLog(db: Queryable, companyId: string): Promise<Finding[]> {
  const acceptances = sql`(select *, null::text as reason from ${driftAcceptances})`;
  return [
    ...(await compare(db, 'annulments', verdicts(companyId, 'annulled', sql`${annulments}`))),
    ...(await compare(db, 'annulments', verdicts(companyId, 'accepted', acceptances))),
    ...(await compare(db, 'annulments', movedPunches(companyId))),
    ...(await compare(db, 'corrections', addedPunches(companyId))),
    ...(await compare(db, 'corrections', approvedCorrections(companyId))),
    ...(await compare(db, 'bank_entries', postedEntries(companyId))),
    ...(await compare(db, 'bank_entries', undoneEntries(companyId))),
    ...(await compare(db, 'signatures', givenSignatures(companyId))),
  ];
}
