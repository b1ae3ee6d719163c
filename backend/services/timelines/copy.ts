import { changesBetween } from '@prumo/core/rules/timelines/timeline';
import { insertMany } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { datedChanges } from '../../models/timelines';
import type { DatedKind, History } from './kind';

/** Gives new records these versions, and the changes that lead from the first through the others. */
export async function copyTimelines<Value>(
  tx: Transaction,
  companyId: string,
  { subject, shape, store }: DatedKind<Value>,
  histories: History<NoInfer<Value>>[],
) {
  await store(tx, histories);
  await insertMany(
    tx,
    datedChanges,
    histories.flatMap(({ id, versions }) =>
      changesBetween(shape, versions).map((change) => ({
        ...change,
        companyId,
        subject,
        recordId: id,
      })),
    ),
  );
}
