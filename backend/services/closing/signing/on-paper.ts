import type { attachPaperSignature } from '@prumo/core/contracts/closing/signatures';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { isMembersSignature } from '../../../data/closings';
import { periodMembers, signatures } from '../../../models/closing';
import { files } from '../../../models/files';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { isUploadOf } from '../../files/ownership';
import { openDocument } from '../../files/open-document';
import { hoursTransaction } from '../../hours/change-hours';
import { reachEmployee } from '../../reach';
import { recordSignature } from './sign';

export const signOnPaper = (
  context: Context,
  actor: Actor,
  periodId: string,
  given: BodyOf<typeof attachPaperSignature>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    await reachEmployee(tx, actor, given.employeeId);
    const isScan = isUploadOf('document', { ...actor, fileId: given.scanFileId });
    if (!(await tx.$count(files, isScan)))
      throw new Refusal('scan_required', { field: 'scanFileId' });
    const way = { method: 'paper', recordedByName: actor.name } as const;
    return recordSignature(tx, actor, { ...given, ...way, periodId });
  });

export async function linkToScan(
  context: Context,
  actor: Actor,
  periodId: string,
  employeeId: string,
) {
  await reachEmployee(context.db, actor, employeeId);
  const [scan] = await context.db
    .select({ id: files.id, contentType: files.contentType })
    .from(periodMembers)
    .innerJoin(signatures, isMembersSignature)
    .innerJoin(files, eq(files.id, signatures.scanFileId))
    .where(and(eq(periodMembers.periodId, periodId), eq(periodMembers.employeeId, employeeId)));
  if (!scan) throw new Refusal('not_found');
  return openDocument(context, actor, scan, { employeeId });
}
