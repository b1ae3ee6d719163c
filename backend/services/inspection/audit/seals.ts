import { MOST_BREAKS } from '@prumo/core/contracts/inspection/compliance';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { attempt } from 'es-toolkit/util/attempt';
import { isAnyOf } from '../../../data/bulk';
import type { Database, Transaction } from '../../../data/database';
import { postedBetween } from '../../../data/seals/bank-entries';
import { hashOfSeal, type SealSummary } from '../../../data/seals/format';
import { isMembersSeal } from '../../../data/seals/read';
import { readerOf } from '../../../data/seals/versions';
import { changeLog } from '../../../models/change-log';
import { periodMembers, seals, signatures, voidedSeals } from '../../../models/closing';
import { inOrder } from '../../../plumbing/in-order';
import { selectFrozenDays } from '../../hours/settled-days';
import { READS_AT_ONCE } from '../export-order';
import type { Finding } from './findings';

const IDS_AT_ONCE = 10_000;
const SEALS_PER_PAGE = 25;

async function* pagesOfIds(db: Database, companyId: string) {
  for (let afterId: string | undefined; ;) {
    const rows = await db
      .select({ id: seals.id })
      .from(seals)
      .where(and(eq(seals.companyId, companyId), afterId ? gt(seals.id, afterId) : undefined))
      .orderBy(seals.id)
      .limit(IDS_AT_ONCE);
    if (rows.length === 0) return;
    const ids = rows.map(({ id }) => id);
    yield* chunk(ids, SEALS_PER_PAGE);
    afterId = ids.at(-1);
  }
}

const loadSeals = (tx: Transaction, ids: string[]) =>
  tx
    .select({
      seal: seals,
      member: periodMembers,
      signedHash: signatures.mirrorHash,
      posted: postedBetween(seals.employeeId, periodMembers.firstDay, periodMembers.lastDay),
      voidedAt: voidedSeals.voidedAt,
    })
    .from(seals)
    .leftJoin(periodMembers, isMembersSeal)
    .leftJoin(signatures, eq(signatures.sealId, seals.id))
    .leftJoin(voidedSeals, eq(voidedSeals.sealId, seals.id))
    .where(isAnyOf(seals.id, ids))
    .orderBy(seals.id);

type AuditedSeal = Awaited<ReturnType<typeof loadSeals>>[number];

/** Those of these times at which the log has a reopening. */
async function loadReopenings(tx: Transaction, companyId: string, times: Date[]) {
  const { at, action } = changeLog;
  const entries = await tx
    .selectDistinct({ at })
    .from(changeLog)
    .where(and(eq(changeLog.companyId, companyId), eq(action, 'reopened'), inArray(at, times)));
  return new Set(entries.map((entry) => entry.at.getTime()));
}

/** In one snapshot, so that a month reopened meanwhile is not compared with its new days. */
const loadPage = (db: Database, companyId: string, ids: string[]) =>
  db.transaction(
    async (tx) => {
      const page = await loadSeals(tx, ids);
      const voidedTimes = page.flatMap(({ voidedAt }) => voidedAt ?? []);
      return {
        page,
        reopenings: await loadReopenings(tx, companyId, voidedTimes),
        copies: groupBy(await selectFrozenDays(tx, ids), (row) => row.sealId),
      };
    },
    { isolationLevel: 'repeatable read' },
  );

/** Null if its bytes are not those that were hashed, and signed. */
function open({ seal, member, signedHash }: AuditedSeal) {
  if (hashOfSeal(seal) !== seal.hash) return null;
  const [, opened] = attempt(() => {
    const { mirrorHash, summary, days } = readerOf(seal);
    return { mirrorHash: mirrorHash(seal), summary: summary(seal.summary), days: days(seal.days) };
  });
  const keptHashes = [member?.mirrorHash, signedHash].filter((hash) => hash != null);
  return keptHashes.every((hash) => hash === opened?.mirrorHash) ? opened : null;
}

const describes = (member: NonNullable<AuditedSeal['member']>, sealed: SealSummary) =>
  isEqual(
    [member.employeeId, member.month, member.firstDay, member.lastDay, member.closedByName],
    [sealed.person.id, sealed.month, sealed.from, sealed.to, sealed.closedByName],
  ) && member.closedAt.getTime() === sealed.closedAt;

function differs(day: object, copy: Record<string, unknown> = {}) {
  for (const name in day) {
    const value: unknown = day[name as keyof object];
    if (value !== copy[name] && !isEqual(value, copy[name])) return true;
  }
  return false;
}

function faultsOf(
  audited: AuditedSeal,
  copies: Record<string, unknown>[],
  reopenings: Set<number>,
) {
  const { member, posted, voidedAt } = audited;
  const opened = open(audited);
  if (!opened) return [{ fault: 'altered' as const }];
  if (!member)
    return voidedAt && reopenings.has(voidedAt.getTime()) ? [] : [{ fault: 'unsealed' as const }];

  const fault = 'differs_from_seal' as const;
  const byDate = new Map(copies.map((copy) => [copy.date, copy]));
  const changedDays = opened.days.filter((day) => differs(day, byDate.get(day.date)));
  const agrees =
    !voidedAt && describes(member, opened.summary) && isEqual(posted, opened.summary.bankEntries);
  return [...(agrees ? [] : [{ fault }]), ...changedDays.map(({ date }) => ({ fault, date }))];
}

/** Recomputes every seal's hash, and compares what is in force with the seal that it copies. */
export async function checkSeals(
  db: Database,
  companyId: string,
  report: (done: number) => Promise<unknown>,
) {
  const findings: Finding[] = [];
  let sealCount = 0;
  const pages = inOrder(pagesOfIds(db, companyId), READS_AT_ONCE, (ids) =>
    loadPage(db, companyId, ids),
  );
  for await (const { page, copies, reopenings } of pages) {
    for (const audited of page) {
      const { id, employeeId, month } = audited.seal;
      const faults = faultsOf(audited, copies[id]?.map(({ day }) => day) ?? [], reopenings);
      findings.push(
        ...faults.map((fault) => ({ check: 'seals' as const, employeeId, month, ...fault })),
      );
    }
    if (findings.length > MOST_BREAKS) break;
    sealCount += page.length;
    await report(sealCount);
  }
  return findings;
}
