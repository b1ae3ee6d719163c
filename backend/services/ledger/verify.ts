import { chainInput, fiscalChainInput } from '@prumo/core/rules/punches/chains';
import { fiscalRecordOf, partsOfFiscalRecord } from '@prumo/core/rules/punches/chains';
import type { Instant, Zone } from '@prumo/core/time/units';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { subquery } from '../../data/subquery';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import { ledgerRecords, punches } from '../../models/ledger';
import { sha256 } from '../secrets';

/** All that a punch's two hashes rest on. */
export interface HashedPunch {
  id: string;
  sequence: number;
  nsr: number | null;
  employeeId: string;
  at: Instant;
  receivedAt: Instant;
  source: string;
  method: string;
  offline: boolean;
  hash: string;
  fiscalRecord: string | null;
  fiscalHash: string | null;
}

/** They come as one JSON value, which takes the event loop far less time than their rows would. */
export async function loadHashedPunches(db: Queryable, which: SQL, limit: number) {
  const { rows } = await db.execute<{ page: HashedPunch[] }>(sql`
    select coalesce(json_agg(punch order by sequence), '[]') as page from (
      select id, sequence, nsr, employee_id as "employeeId", source, method, hash,
        (date_part('epoch', at) * 1000)::bigint as at,
        (date_part('epoch', received_at) * 1000)::bigint as "receivedAt",
        'offline' = any(events) as offline,
        fiscal_record as "fiscalRecord", fiscal_hash as "fiscalHash"
      from ${punches} where ${which} order by sequence limit ${limit}) punch`);
  return onlyRow(rows).page;
}

/** Whether a CPF is, or once was, an employee's. */
export type HeldCpf = (employeeId: string, cpf: string) => boolean;

export async function loadHeldCpfs(
  db: Queryable,
  companyId: string,
  onlyId?: string,
): Promise<HeldCpf> {
  const { rows } = await db.execute<{ pair: string }>(sql`
    select id || cpf as pair from ${employees}
    where company_id = ${companyId} ${sql`and id = ${onlyId}`.if(onlyId)}
    union select (content->>'employeeId') || (content->>'cpf') from ${ledgerRecords}
    where company_id = ${companyId} and content->>'type' = 'employee'
      ${sql`and content->>'employeeId' = ${onlyId}`.if(onlyId)}`);
  const pairs = new Set(rows.map(({ pair }) => pair));
  return (employeeId, cpf) => pairs.has(employeeId + cpf);
}

export function matchesItsRecord(punch: HashedPunch, zone: Zone, heldCpf: HeldCpf): boolean {
  const { nsr, fiscalRecord, source, at, receivedAt, offline } = punch;
  if (punch.method === 'correction') return source === 'manual' && nsr === null && !fiscalRecord;
  if (source === 'manual' || nsr === null || fiscalRecord === null) return false;
  const { cpf, fromBrowser } = partsOfFiscalRecord(fiscalRecord);
  const personalDevice = fromBrowser ? 'browser' : 'app';
  const collector = source === 'terminal' ? source : personalDevice;
  return (
    heldCpf(punch.employeeId, cpf) &&
    fiscalRecord === fiscalRecordOf({ nsr, at, receivedAt, offline, cpf, collector }, zone)
  );
}

const previous = (
  column: SQL,
) => subquery<string>`coalesce((select ${column} from ${punches} earlier
  where earlier.company_id = ${punches.companyId} and earlier.sequence < ${punches.sequence}
    and ${column} is not null order by earlier.sequence desc limit 1), '')`;

/** Whether a numbered punch is still what its two hashes say that it was. */
export async function agreesWithItsHashes(db: Queryable, punchId: string) {
  const isThePunch = eq(punches.id, punchId);
  const punch = onlyRow(await loadHashedPunches(db, isThePunch, 1));
  const { companyId, zone, hashBefore, fiscalHashBefore } = onlyRow(
    await db
      .select({
        companyId: companies.id,
        zone: companies.timezone,
        hashBefore: previous(sql`earlier.hash`),
        fiscalHashBefore: previous(sql`earlier.fiscal_hash`),
      })
      .from(punches)
      .innerJoin(companies, eq(companies.id, punches.companyId))
      .where(isThePunch),
  );
  return (
    matchesItsRecord(punch, zone, await loadHeldCpfs(db, companyId, punch.employeeId)) &&
    punch.fiscalHash === sha256(fiscalChainInput(fiscalHashBefore, punch.fiscalRecord ?? '')) &&
    punch.hash === sha256(chainInput(hashBefore, punch))
  );
}
