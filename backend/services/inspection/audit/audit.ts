import { setImmediate as endOfTurn } from 'node:timers/promises';
import { MOST_BREAKS, type Audit } from '@prumo/core/contracts/inspection/compliance';
import { isoOf } from '@prumo/core/time/zone';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../../../data/database';
import { onlyRow } from '../../../data/errors';
import { subquery } from '../../../data/subquery';
import { ledgerHeads, ledgerRecords, punches } from '../../../models/ledger';
import { seals } from '../../../models/closing';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { loadHashedPunches, loadHeldCpfs, type HashedPunch } from '../../ledger/verify';
import { trackProgress, type ReportProgress } from '../progress';
import { checkAgainstLog } from './against-log';
import { startChainWalk } from './chain-walk';
import { checkClockPunches } from './clock-punches';
import { describeFindings } from './findings';
import { checkNsrRun } from './nsr-run';
import { checkSeals } from './seals';

const PUNCHES_PER_PAGE = 1000;

/** For the progress bar: a seal takes about as long to check as this many punches. */
const PUNCHES_PER_SEAL = 100;

/** Read together, so that the audit has one end to walk to while punches keep arriving. */
async function loadEnd(db: Queryable, companyId: string) {
  const rows = await db
    .select({
      ...getTableColumns(ledgerHeads),
      lastStored: subquery<number>`select coalesce(max(${punches.sequence}), 0) from ${punches}
        where ${punches.companyId} = ${companyId}`,
      changeCount: db.$count(ledgerRecords, eq(ledgerRecords.companyId, companyId)),
      sealCount: db.$count(seals, eq(seals.companyId, companyId)),
    })
    .from(ledgerHeads)
    .where(eq(ledgerHeads.companyId, companyId));
  return onlyRow(rows);
}

type End = Awaited<ReturnType<typeof loadEnd>>;

async function walkChains(db: Queryable, actor: Actor, end: End, report: ReportProgress) {
  const { companyId } = actor;
  const walk = startChainWalk(actor.zone, await loadHeldCpfs(db, companyId));
  const loadPage = (after?: number) =>
    loadHashedPunches(
      db,
      sql`company_id = ${companyId} and sequence <= ${end.lastStored}
        ${sql`and sequence > ${after}`.if(after !== undefined)}`,
      PUNCHES_PER_PAGE,
    );
  let [visited, correctionCount] = [0, 0];
  async function check(page: HashedPunch[]) {
    // The query for the next page leaves first, so that PostgreSQL works meanwhile.
    await endOfTurn();
    for (const punch of page) walk.visit(punch);
    visited += page.length;
    correctionCount += page.filter(({ nsr }) => nsr === null).length;
    await report(visited);
  }
  let page = await loadPage();
  while (page.length > 0)
    [page] = await Promise.all([loadPage(page.at(-1)?.sequence), check(page)]);
  return { found: walk.finish(end), punchCount: visited - correctionCount, correctionCount };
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
  const work = Math.max(1, end.lastStored + end.sealCount * PUNCHES_PER_SEAL);

  const { found, ...counts } = await walkChains(db, actor, end, (visited) =>
    report(Math.min(1, visited / work)),
  );
  const findings = [
    ...[...(await checkNsrRun(db, companyId)), ...found].sort((a, b) => a.place - b.place),
    ...(await checkClockPunches(db, companyId)),
    ...(await checkAgainstLog(db, companyId)),
    ...(await checkSeals(db, companyId, (checked) =>
      report(Math.min(1, (end.lastStored + checked * PUNCHES_PER_SEAL) / work)),
    )),
  ];
  const breaks = await describeFindings(db, findings.slice(0, MOST_BREAKS));
  return {
    intact: breaks.length === 0,
    checkedAt: isoOf(actor.now),
    ...counts,
    changeCount: end.changeCount,
    sealCount: end.sealCount,
    lastNsr: end.nsr,
    lastFiscalHash: end.fiscalHash,
    firstBreak: breaks[0] ?? null,
    breaks,
    moreBreaks: findings.length > MOST_BREAKS,
  };
}
