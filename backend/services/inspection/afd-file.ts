import { and, between, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../data/errors';
import { fallsOn } from '../../data/local-days';
import { ledgerRecords, punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import type { ExportFile, ExportOrder } from './export-order';
import type { AfdLayout, RecordCounts } from './layouts/afd';
import { encodeLines } from './layouts/fields';

const NSRS_PER_PAGE = 4000;

/** From the first to the last record that was punched or stored in the range. */
async function findRun({ context, actor, range }: ExportOrder) {
  // Without the offset, the planner would walk the whole NSR index in search of each end.
  const inRange = (table: typeof punches | typeof ledgerRecords, moment: Column) =>
    sql`(select nsr from ${table}
      where company_id = ${actor.companyId} and ${fallsOn(moment, range, actor.zone)} offset 0)`;
  const { rows } = await context.db.execute<{ first: number; last: number }>(sql`
    select coalesce(min(nsr), 1) as first, coalesce(max(nsr), 0) as last
    from (${inRange(punches, punches.at)}
      union all ${inRange(punches, punches.receivedAt)}
      union all ${inRange(ledgerRecords, ledgerRecords.recordedAt)}) numbers`);
  return onlyRow(rows);
}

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

async function* write(order: ExportOrder, layout: AfdLayout, people?: SQL) {
  const { facts, range, actor } = order;
  const only = people && and(people, fallsOn(punches.at, range, actor.zone));
  const run = await findRun(order);
  const counts: RecordCounts = { employer: 0, employee: 0, punch: 0 };
  yield encodeLines([layout.header(facts)]);

  for (let first = run.first; first <= run.last; first += NSRS_PER_PAGE) {
    const last = Math.min(first + NSRS_PER_PAGE - 1, run.last);
    const changes = people ? [] : await changesBetween(order, first, last);
    const recorded = await punchesBetween(order, first, last, only);
    for (const { content } of changes) counts[content.type] += 1;
    counts.punch += recorded.length;
    const lines = [
      ...changes.map((change) => layout.change(change, actor.zone)),
      ...recorded.map((punch) => layout.punch(punch)),
    ];
    // Every line starts with its NSR in nine digits.
    yield encodeLines(lines.sort());
    await order.report((last - run.first + 1) / (run.last - run.first + 1));
  }
  yield encodeLines(layout.ending(counts));
}

/** The ledger's unbroken run over the range; or with `people`, only their punches of the range. */
export const afdFile = (order: ExportOrder, layout: AfdLayout, people?: SQL) =>
  ({
    name: layout.filename(order.facts),
    content: write(order, layout, people),
  }) satisfies ExportFile;
