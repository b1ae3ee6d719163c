import type { InspectionQuery } from '@prumo/core/contracts/inspection/inspection';
import type { DateRange } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { employerColumns } from '../../data/employer';
import { onlyRow } from '../../data/errors';
import { companies } from '../../models/company';
import type { ZipEntry } from '../../plumbing/zip';
import type { Actor } from '../actor';
import type { Context } from '../context';
import type { Settled } from '../hours/settled-days';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { describeCompliance } from './compliance';
import type { FileFacts } from './layouts/fields';
import { trackProgress, type ReportProgress } from './progress';

/** What every writer of one export works from. */
export interface ExportOrder {
  context: Context;
  actor: Actor;
  range: DateRange;
  facts: FileFacts;
  report: ReportProgress;
}

/** An order for a file that is written from settled days. */
export type SettledOrder = ExportOrder & { db: Settled };

export type ExportFile = ZipEntry;

/** PostgreSQL answers one while this thread works on the other. More would take cores from punches. */
export const READS_AT_ONCE = 2;

// The layouts require these fields. Zeros keep a file readable, and pass for nobody's number.
const NO_INPI_NUMBER = '0'.repeat(17);
const NO_DEVELOPER = { taxId: '0'.repeat(14), name: 'NÃO INFORMADO', email: 'NÃO INFORMADO' };

export async function placeOrder(
  context: Context,
  actor: Actor,
  { from, to, progressId }: InspectionQuery,
): Promise<ExportOrder> {
  const employer = onlyRow(
    await context.db
      .select(employerColumns)
      .from(companies)
      .where(eq(companies.id, actor.companyId)),
  );
  const { inpiNumber, developer, programVersion } = describeCompliance(context);
  const facts = {
    from,
    to,
    employer,
    madeAt: actor.now,
    zone: actor.zone,
    inpiNumber: inpiNumber ?? NO_INPI_NUMBER,
    developer: developer ?? NO_DEVELOPER,
    programVersion,
  };
  const report = await trackProgress(context, actor, progressId);
  return { context, actor, range: { from, to }, facts, report };
}

export const settleOrder = async (
  order: ExportOrder,
  employeeIds?: string[],
): Promise<SettledOrder> => ({
  ...order,
  db: await ensureSettled(order.context.db, order.actor, employeeIds, order.range.to),
});

/** The same order, for a step that takes its progress from `start` to `end`. */
export const stepOf = <Order extends ExportOrder>(
  order: Order,
  start: number,
  end: number,
): Order => ({
  ...order,
  report: (done) => order.report(start * (1 - done) + end * done),
});
