import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { downloadDossier } from '@prumo/core/contracts/inspection/dossier';
import { Refusal } from '@prumo/core/contracts/refusal';
import { earlierOf, laterOf } from '@prumo/core/time/calendar';
import { payPeriodOn } from '@prumo/core/time/pay-period';
import type { LocalDate } from '@prumo/core/time/units';
import { loadPayCalendar } from '../../../data/closed-periods';
import { onlyRow } from '../../../data/errors';
import { slugOf, type Download } from '../../../plumbing/download';
import { renderSignedPdf } from '../../../plumbing/signing/signed-pdf';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { ensureSettled } from '../../hours/settlement/ensure-settled';
import { reachEmployee } from '../../reach';
import { placeOrder, type SettledOrder } from '../export-order';
import { loadMirrors, type PersonMirror } from '../mirror/load-mirrors';
import { copyFor } from '../mirror/mirror-files';
import { choosePeople, loadPeople } from '../people';
import { loadClosings } from './closings';
import type { drawDossier } from './draw-dossier';
import * as records from './records';
import { loadStretches, selectDatedPlans } from './schedules';

async function loadRecords(
  order: SettledOrder,
  mirror: PersonMirror,
  { arrivedOn, terminatedOn, transferredTo }: records.Span,
) {
  const { db, range } = order;
  const { id, hiredOn } = mirror.person;
  const employed = {
    from: laterOf(range.from, arrivedOn ?? hiredOn),
    to: earlierOf(range.to, terminatedOn ?? range.to),
  };
  const disregarded = mirror.sheets.flatMap((sheet) => sheet.disregarded);
  const shownIds = disregarded.flatMap(({ punchId }) => punchId ?? []);
  return {
    arrivedOn,
    terminatedOn,
    transferredTo,
    disregarded,
    closings: await loadClosings(order, id),
    bankEntries: await records.selectBankEntries(order, id),
    stretches: await loadStretches(db, id, employed),
    datedPlans: await selectDatedPlans(db, id, employed),
    corrections: await records.selectCorrections(order, id),
    annulments: await records.selectAnnulments(order, id, shownIds),
    moves: await records.selectMoves(order, id),
  };
}

export type DossierRecords = Awaited<ReturnType<typeof loadRecords>>;

/** It covers whole pay periods, since only a whole one is what was sealed and signed. */
export async function writeDossier(
  context: Context,
  actor: Actor,
  employeeId: string,
  query: QueryOf<typeof downloadDossier>,
): Promise<Download> {
  await reachEmployee(context.db, actor, employeeId);
  const db = await ensureSettled(context.db, actor, [employeeId]);
  const span = await records.findSpan(db, employeeId, actor.today);
  const first = laterOf(query.from ?? span.from, span.from);
  const last = earlierOf(query.to ?? span.to, span.to);
  if (first > last) throw new Refusal('nobody_in_range');

  const calendar = await loadPayCalendar(db, actor.companyId);
  const periodOf = (date: LocalDate) => payPeriodOn(date, calendar);
  const range = { from: periodOf(first).from, to: periodOf(last).to };
  const order = { ...(await placeOrder(context, actor, range)), db };
  const people = await loadPeople(order, await choosePeople(order, { employeeId }));
  // The years before someone's first day on record have no mirrors to look for.
  const { from } = periodOf(earlierOf(laterOf(first, span.firstDay), last));
  const mirror = onlyRow(await loadMirrors({ ...order, range: { ...range, from } }, people));
  const history = await loadRecords(order, mirror, span);
  return {
    filename: `dossie_${slugOf(mirror.person.name)}_${range.from}_${range.to}.pdf`,
    contentType: 'application/pdf',
    content: await renderSignedPdf<typeof drawDossier>(context, 'dossier', (signatureNote) => ({
      ...mirror,
      ...history,
      ...copyFor(order, signatureNote),
    })),
  };
}
