import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Audit, LedgerBreak } from '@prumo/core/contracts/inspection/compliance';
import { isoOf } from '@prumo/core/time/zone';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../../../data/database';
import { onlyRow } from '../../../data/errors';
import { subquery } from '../../../data/subquery';
import { ledgerHeads, ledgerRecords, punches } from '../../../models/ledger';
import { employees } from '../../../models/employees';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { trackProgress } from '../progress';
import { startChainWalk, type AuditedPunch, type Finding, type HeldCpf } from './chain-walk';
import { checkNsrRun } from './nsr-run';

const PUNCHES_PER_PAGE = 1000;

/** Read together, so that the audit has one end to walk to while punches keep arriving. */
async function loadEnd(db: Queryable, companyId: string) {
  const rows = await db
    .select({
      ...getTableColumns(ledgerHeads),
      lastStored: subquery<number>`select coalesce(max(${punches.sequence}), 0) from ${punches}
        where ${punches.companyId} = ${companyId}`,
      changeCount: db.$count(ledgerRecords, eq(ledgerRecords.companyId, companyId)),
    })
    .from(ledgerHeads)
    .where(eq(ledgerHeads.companyId, companyId));
  return onlyRow(rows);
}

async function loadHeldCpfs(db: Queryable, companyId: string): Promise<HeldCpf> {
  const { rows } = await db.execute<{ pair: string }>(sql`
    select id || cpf as pair from ${employees} where company_id = ${companyId}
    union select (content->>'employeeId') || (content->>'cpf') from ${ledgerRecords}
    where company_id = ${companyId} and content->>'type' = 'employee'`);
  const pairs = new Set(rows.map(({ pair }) => pair));
  return (employeeId, cpf) => pairs.has(employeeId + cpf);
}

/** It comes as one JSON value, which takes the event loop far less time than its rows would. */
async function loadPage(db: Queryable, companyId: string, through: number, after?: number) {
  const { rows } = await db.execute<{ page: AuditedPunch[] }>(sql`
    select coalesce(json_agg(punch order by sequence), '[]') as page from (
      select id, sequence, nsr, employee_id as "employeeId", source, method, hash,
        (date_part('epoch', at) * 1000)::bigint as at,
        (date_part('epoch', received_at) * 1000)::bigint as "receivedAt",
        'offline' = any(events) as offline,
        fiscal_record as "fiscalRecord", fiscal_hash as "fiscalHash"
      from ${punches}
      where company_id = ${companyId} and sequence <= ${through}
        ${sql`and sequence > ${after}`.if(after !== undefined)}
      order by sequence limit ${PUNCHES_PER_PAGE}) punch`);
  return onlyRow(rows).page;
}

async function describe(db: Queryable, finding: Finding): Promise<LedgerBreak> {
  const { check, fault, nsr, sequence, punch } = finding;
  const [owner] = punch
    ? await db.select().from(employees).where(eq(employees.id, punch.employeeId))
    : [];
  return {
    check,
    fault,
    nsr,
    sequence,
    punchId: punch?.id ?? null,
    employeeName: owner?.name ?? null,
    at: punch ? isoOf(punch.at) : null,
  };
}

export async function auditLedger(
  context: Context,
  actor: Actor,
  progressId?: string,
): Promise<Audit> {
  const { db } = context;
  const { companyId } = actor;
  const report = await trackProgress(context, actor, progressId);
  const end = await loadEnd(db, companyId);
  const walk = startChainWalk(actor.zone, await loadHeldCpfs(db, companyId));
  let [visited, correctionCount] = [0, 0];
  async function check(page: AuditedPunch[]) {
    // The query for the next page leaves first, so that PostgreSQL works meanwhile.
    await endOfTurn();
    for (const punch of page) walk.visit(punch);
    visited += page.length;
    correctionCount += page.filter(({ nsr }) => nsr === null).length;
    await report(visited / Math.max(1, visited, end.lastStored));
  }
  let page = await loadPage(db, companyId, end.lastStored);
  while (page.length > 0) {
    const next = loadPage(db, companyId, end.lastStored, page.at(-1)?.sequence);
    [page] = await Promise.all([next, check(page)]);
  }

  const findings = [...(await checkNsrRun(db, companyId)), ...walk.finish(end)];
  findings.sort((a, b) => a.place - b.place);
  const breaks = await Promise.all(findings.map((finding) => describe(db, finding)));
  return {
    intact: breaks.length === 0,
    checkedAt: isoOf(actor.now),
    punchCount: visited - correctionCount,
    correctionCount,
    changeCount: end.changeCount,
    lastNsr: end.nsr,
    lastFiscalHash: end.fiscalHash,
    firstBreak: breaks[0] ?? null,
    breaks,
  };
}
