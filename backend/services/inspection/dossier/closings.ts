import { and, eq, gte, isNull, lte, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array/sortBy';
import { readerOf } from '../../../data/seals/versions';
import { changeLog } from '../../../models/change-log';
import { periodMembers, seals, signatures, voidedSeals } from '../../../models/closing';
import type { SettledOrder } from '../export-order';

async function loadSealed({ db, actor, range }: SettledOrder, employeeId: string) {
  const rows = await db
    .select({
      seal: { version: seals.version, summary: seals.summary },
      hash: sql<string>`coalesce(${signatures.mirrorHash}, ${periodMembers.mirrorHash}, ${seals.hash})`,
      signature: signatures,
      voidedAt: voidedSeals.voidedAt,
    })
    .from(seals)
    .leftJoin(periodMembers, eq(periodMembers.sealId, seals.id))
    .leftJoin(signatures, eq(signatures.sealId, seals.id))
    .leftJoin(voidedSeals, eq(voidedSeals.sealId, seals.id))
    .where(and(eq(seals.companyId, actor.companyId), eq(seals.employeeId, employeeId)))
    .orderBy(seals.month, voidedSeals.voidedAt);
  return rows.flatMap(({ seal, ...rest }) => {
    const { from, to, closedAt, closedByName } = readerOf(seal).summary(seal.summary);
    return to >= range.from && from <= range.to
      ? { from, to, closedAt, closedByName, ...rest }
      : [];
  });
}

const logged = <Value>(fact: string) => sql<Value>`${changeLog.changes} -> ${fact}::text ->> 'to'`;

/** A signature that was voided before months had seals is only in the log, and was made in the app. */
async function loadUnsealed({ db, range }: SettledOrder, employeeId: string) {
  const rows = await db
    .select({
      from: sql<string>`${changeLog.from}::text`,
      to: sql<string>`${changeLog.to}::text`,
      voidedAt: changeLog.at,
      hash: logged<string>('mirrorHash'),
      signedAt: logged<string>('signedAt'),
      objection: logged<string | null>('objection'),
    })
    .from(changeLog)
    .leftJoin(signatures, eq(signatures.id, changeLog.subjectId))
    .where(
      and(
        eq(changeLog.employeeId, employeeId),
        eq(changeLog.subject, 'signature'),
        eq(changeLog.action, 'voided'),
        gte(changeLog.to, range.from),
        lte(changeLog.from, range.to),
        isNull(signatures.id),
      ),
    )
    .orderBy(changeLog.position);
  return rows.map(({ signedAt, objection, ...row }) => ({
    ...row,
    closedAt: null,
    closedByName: null,
    signature: {
      method: 'app' as const,
      signedAt: new Date(signedAt),
      objection,
      recordedByName: null,
    },
  }));
}

/** Every closing, in force or set aside by a reopening, with its signature. */
export const loadClosings = async (order: SettledOrder, employeeId: string) =>
  sortBy(
    [...(await loadUnsealed(order, employeeId)), ...(await loadSealed(order, employeeId))],
    ['from'],
  );
