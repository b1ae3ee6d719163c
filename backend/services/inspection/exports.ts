import { Refusal } from '@prumo/core/contracts/refusal';
import type {
  InspectionQuery,
  PeopleExportQuery,
} from '@prumo/core/contracts/inspection/inspection';
import { payPeriod } from '@prumo/core/time/pay-period';
import type { Month } from '@prumo/core/time/units';
import { and } from 'drizzle-orm';
import { loadPayCalendar } from '../../data/closed-periods';
import { onlyRow } from '../../data/errors';
import type { Actor } from '../actor';
import type { Context } from '../context';
import type { Download } from '../../plumbing/download';
import { aejFile } from './aej-file';
import { afdFile } from './afd-file';
import { findRun } from './afd-run';
import { placeOrder, settleOrder, stepOf, type ExportOrder } from './export-order';
import { afd, afdExtract } from './layouts/afd';
import { afd1510 } from './layouts/afd-1510';
import { loadMirrors } from './mirror/load-mirrors';
import { mirrorFile, mirrorFiles } from './mirror/mirror-files';
import {
  markedIfIncomplete,
  noticeOfGaps,
  noticeOfLeftOut,
  textDownload,
  withSignature,
  zipDownload,
} from './packaging';
import { choosePeople, hasRecordsIn, leftOutOf, loadPeople } from './people';
import { reconciliationFile } from './reconciliation';
import { findWarnings, readWarnings } from './warnings';

const companyFiles = {
  afd: (order: ExportOrder) => afdFile(order, afd),
  afd1510: (order: ExportOrder) => afdFile(order, afd1510),
  aej: aejFile,
};

type Layout = keyof typeof companyFiles;

export const writeCompanyFile = async (
  context: Context,
  actor: Actor,
  layout: Layout,
  query: InspectionQuery,
) => textDownload(companyFiles[layout](await placeOrder(context, actor, query)));

export async function writeSignedZip(
  context: Context,
  actor: Actor,
  layout: Layout,
  query: InspectionQuery,
) {
  const order = await placeOrder(context, actor, query);
  return zipDownload(order, layout.toUpperCase(), async function* () {
    yield* withSignature(context, companyFiles[layout](order));
    yield* noticeOfGaps(
      context,
      layout === 'aej' ? await readWarnings(context, actor, query) : undefined,
    );
  });
}

export async function writeExtract(context: Context, actor: Actor, query: PeopleExportQuery) {
  const order = await placeOrder(context, actor, query);
  const file = afdFile(order, afdExtract, { people: await choosePeople(order, query) });
  return markedIfIncomplete(textDownload(file), await leftOutOf(order, query));
}

/** One person's mirror as a PDF, or many in a zip. */
export async function writeMirrors(
  context: Context,
  actor: Actor,
  query: PeopleExportQuery,
): Promise<Download> {
  const { employeeId } = query;
  const placed = await placeOrder(context, actor, query);
  const chosen = await choosePeople(placed, query);
  const order = await settleOrder(placed, employeeId ? [employeeId] : undefined);
  const people = await loadPeople(order, employeeId ? chosen : and(chosen, hasRecordsIn(order)));
  if (people.length === 0) throw new Refusal('nobody_in_range');
  if (!employeeId) {
    const leftOut = await leftOutOf(order, query);
    const zip = zipDownload(order, 'ESPELHOS', async function* () {
      yield* mirrorFiles(order, people);
      yield* noticeOfLeftOut(leftOut);
    });
    return markedIfIncomplete(zip, leftOut);
  }
  const { name, content } = await mirrorFile(order, onlyRow(await loadMirrors(order, people)));
  return { filename: name, contentType: 'application/pdf', content };
}

export async function writeMonthMirror(
  context: Context,
  actor: Actor,
  employeeId: string,
  month: Month,
) {
  const period = payPeriod(month, await loadPayCalendar(context.db, actor.companyId));
  return writeMirrors(context, actor, { ...period, employeeId });
}

export async function writeInspectionPack(context: Context, actor: Actor, query: InspectionQuery) {
  const order = await placeOrder(context, actor, query);
  return zipDownload(order, 'FISCALIZACAO', async function* () {
    // The AEJ comes first, so that a punch that arrives meanwhile cannot be in it and not in the AFD.
    yield* withSignature(context, aejFile(stepOf(order, 0, 0.1)));
    const settled = await settleOrder(order);
    const run = await findRun(settled);
    yield* withSignature(context, afdFile(stepOf(order, 0.1, 0.15), afd, { run }));
    yield reconciliationFile(settled, run);
    const people = await loadPeople(settled, hasRecordsIn(settled));
    yield* mirrorFiles(stepOf(settled, 0.15, 1), people, 'espelhos/');
    yield* noticeOfGaps(context, await findWarnings(settled, people));
  });
}
