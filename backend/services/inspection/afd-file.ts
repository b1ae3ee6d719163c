import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { fallsOn } from '../../data/local-days';
import { ledgerRecords, punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import { findRun, pagesOf, type Run } from './afd-run';
import { settleOrder, type ExportFile, type ExportOrder } from './export-order';
import type { AfdLayout, RecordCounts } from './layouts/afd';
import { encodeLines } from './layouts/fields';

const changesBetween = ({ context, actor }: ExportOrder, first: number, last: number) =>
  context.db
    .select()
    .from(ledgerRecords)
    .where(
      and(eq(ledgerRecords.companyId, actor.companyId), between(ledgerRecords.nsr, first, last)),
    );

const punchesBetween = ({ context, actor }: ExportOrder, first: number, last: number, only?: SQL) =>
  context.db
    .select({
      nsr: sql<number>`${punches.nsr}`,
      fiscalRecord: sql<string>`${punches.fiscalRecord}`,
      fiscalHash: sql<string>`${punches.fiscalHash}`,
      pis: employees.pis,
    })
    .from(punches)
    .leftJoin(employees, eq(employees.id, punches.employeeId))
    .where(and(eq(punches.companyId, actor.companyId), between(punches.nsr, first, last), only));

interface Choice {
  /** Only their punches of the range. */
  people?: SQL;
  /** Given by a caller that explains it in another file. */
  run?: Run;
}

async function* write(order: ExportOrder, layout: AfdLayout, { people, run: given }: Choice) {
  const { facts, range, actor } = order;
  const only = people && and(people, fallsOn(punches.at, range, actor.zone));
  const run = given ?? (await findRun(await settleOrder(order)));
  const counts: RecordCounts = { employer: 0, employee: 0, service: 0, punch: 0 };
  yield encodeLines([layout.header(facts)]);

  for (const { first, last } of pagesOf(run)) {
    const changes = people ? [] : await changesBetween(order, first, last);
    const recorded = await punchesBetween(order, first, last, only);
    for (const { content } of changes) counts[content.type] += 1;
    counts.punch += recorded.length;
    const lines = [
      ...changes.flatMap((change) => layout.change(change, actor.zone) ?? []),
      ...recorded.map((punch) => layout.punch(punch)),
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
