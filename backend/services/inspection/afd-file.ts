import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { fallsOn } from '../../data/local-days';
import { ledgerRecords, punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import { inOrder } from '../../plumbing/in-order';
import { findRun, pagesOf, type Run } from './afd-run';
import { READS_AT_ONCE, settleOrder, type ExportFile, type ExportOrder } from './export-order';
import type { AfdLayout, RecordCounts, RecordedPunch } from './layouts/afd';
import { encodeLines } from './layouts/fields';

const changesBetween = ({ context, actor }: ExportOrder, first: number, last: number) =>
  context.db
    .select()
    .from(ledgerRecords)
    .where(
      and(eq(ledgerRecords.companyId, actor.companyId), between(ledgerRecords.nsr, first, last)),
    );

/** In plain SQL, since Drizzle's mapping of the rows would add a third to the file's time. */
async function punchesBetween(
  { context, actor }: ExportOrder,
  first: number,
  last: number,
  only?: SQL,
) {
  const which = and(
    eq(punches.companyId, actor.companyId),
    between(punches.nsr, first, last),
    only,
  );
  const { rows } = await context.db.execute<RecordedPunch & { employeeId: string }>(sql`
    select nsr, fiscal_record as "fiscalRecord", fiscal_hash as "fiscalHash", employee_id as "employeeId"
    from ${punches} where ${which}`);
  return rows;
}

async function loadPisNumbers({ context, actor }: ExportOrder) {
  const rows = await context.db
    .select({ id: employees.id, pis: employees.pis })
    .from(employees)
    .where(eq(employees.companyId, actor.companyId));
  return new Map(rows.map(({ id, pis }) => [id, pis]));
}

interface Choice {
  /** Only their punches of the range. */
  people?: SQL;
  /** Given by a caller that explains it in another file. */
  run?: Run;
}

async function* write(order: ExportOrder, layout: AfdLayout, { people, run: given }: Choice) {
  const { facts, range, actor } = order;
  const isTheirs = sql`${punches.employeeId} in (select id from ${employees} where ${people})`;
  const only = people && and(isTheirs, fallsOn(punches.at, range, actor.zone));
  const run = given ?? (await findRun(await settleOrder(order)));
  const pisOf = await loadPisNumbers(order);
  const counts: RecordCounts = { employer: 0, employee: 0, service: 0, punch: 0 };
  yield encodeLines([layout.header(facts)]);

  const pages = inOrder(pagesOf(run), READS_AT_ONCE, async ({ first, last }) => ({
    last,
    changes: people ? [] : await changesBetween(order, first, last),
    recorded: await punchesBetween(order, first, last, only),
  }));
  for await (const { last, changes, recorded } of pages) {
    for (const { content } of changes) counts[content.type] += 1;
    counts.punch += recorded.length;
    const lines = [
      ...changes.flatMap((change) => layout.change(change, actor.zone) ?? []),
      ...recorded.map((punch) => layout.punch(punch, pisOf.get(punch.employeeId) ?? null)),
    ];
    // Every line starts with its NSR in nine digits.
    yield encodeLines(lines.sort());
    await order.report((last - run.first + 1) / (run.last - run.first + 1));
  }
  yield encodeLines(layout.ending(counts));
}

/** The ledger's unbroken run over the range. */
export const afdFile = (order: ExportOrder, layout: AfdLayout, choice: Choice = {}) =>
  ({
    name: layout.filename(order.facts),
    content: write(order, layout, choice),
  }) satisfies ExportFile;
