import { MOST_BREAKS } from '@prumo/core/contracts/inspection/compliance';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { attempt } from 'es-toolkit/util/attempt';
import type { Database, Transaction } from '../../../data/database';
import { postedBetween } from '../../../data/seals/bank-entries';
import { hashOfSeal, type SealSummary } from '../../../data/seals/format';
import { isMembersSeal } from '../../../data/seals/read';
import { readerOf } from '../../../data/seals/versions';
import { changeLog } from '../../../models/change-log';
import { periodMembers, seals, signatures, voidedSeals } from '../../../models/closing';
import { selectFrozenDays } from '../../hours/settled-days';
import type { Finding } from './findings';

const SEALS_PER_PAGE = 50;

const loadSeals = (tx: Transaction, companyId: string, afterId?: string) =>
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
    .where(and(eq(seals.companyId, companyId), afterId ? gt(seals.id, afterId) : undefined))
    .orderBy(seals.id)
    .limit(SEALS_PER_PAGE);

type AuditedSeal = Awaited<ReturnType<typeof loadSeals>>[number];

async function loadCopies(tx: Transaction, page: AuditedSeal[]) {
  const sealIds = page.map(({ seal }) => seal.id);
  return groupBy(await selectFrozenDays(tx, sealIds), (row) => row.sealId);
}

/** Those of these times at which the log has a reopening. */
async function loadReopenings(tx: Transaction, companyId: string, times: Date[]) {
  const { at, action } = changeLog;
  const entries = await tx
    .selectDistinct({ at })
    .from(changeLog)
    .where(and(eq(changeLog.companyId, companyId), eq(action, 'reopened'), inArray(at, times)));
  return new Set(entries.map((entry) => entry.at.getTime()));
}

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
  const changedDays = opened.days.filter((day) => {
    const copy = copies.find(({ date }) => date === day.date);
    return Object.entries(day).some(([name, value]) => !isEqual(value, copy?.[name]));
  });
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
  let [sealCount, afterId]: [number, string?] = [0];
  while (findings.length <= MOST_BREAKS) {
    // One snapshot, so that a month reopened meanwhile is not compared with its new days.
    const { page, copies, reopenings } = await db.transaction(
      async (tx) => {
        const page = await loadSeals(tx, companyId, afterId);
        const voidedTimes = page.flatMap(({ voidedAt }) => voidedAt ?? []);
        const reopenings = await loadReopenings(tx, companyId, voidedTimes);
        return { page, copies: await loadCopies(tx, page), reopenings };
      },
      { isolationLevel: 'repeatable read' },
    );
    if (page.length === 0) break;
    for (const audited of page) {
      const { id, employeeId, month } = audited.seal;
      const faults = faultsOf(audited, copies[id]?.map(({ day }) => day) ?? [], reopenings);
      findings.push(
        ...faults.map((fault) => ({ check: 'seals' as const, employeeId, month, ...fault })),
      );
      afterId = id;
    }
    sealCount += page.length;
    await report(sealCount);
  }
  return findings;
}
