import { hash } from 'node:crypto';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { copyInto, nextCopyCell } from '../../../data/copy';
import type { Transaction } from '../../../data/database';
import { settledDays } from '../../../models/hours';
import type { CompanyNow } from '../../company-now';
import { isFrozen } from '../settled-days';
import type { Backlog } from './claim';

const { companyId, employeeId, markCount, warningCount, fingerprint, ...ofDay } =
  getTableColumns(settledDays);
const dayKeys = Object.keys(
  ofDay satisfies Record<keyof SettledDay, Column>,
) as (keyof SettledDay)[];
const columns = [companyId, employeeId, ...Object.values(ofDay), fingerprint];

/** What is stored of one person's out-of-date days. */
export interface Fingerprints {
  open: Map<LocalDate, string | null>;
  frozen: Set<LocalDate>;
}

/** Gives a function for each person's. Settling from the start trusts none, and so mends any row. */
export async function loadFingerprints(tx: Transaction, backlogs: Backlog[]) {
  type Row = { id: string; open: [LocalDate, string | null][] | null; frozen: LocalDate[] | null };
  const { rows } = await tx.execute<Row>(sql`
    select "employeeId" as id, stored.* from json_to_recordset(${JSON.stringify(backlogs)}::json)
      as given("employeeId" uuid, "staleFrom" date)
    cross join lateral (
      select json_agg(date) filter (where frozen) as frozen,
        json_agg(array[date::text, case when "staleFrom" > ${EARLIEST_DATE} then fingerprint end])
          filter (where not frozen) as open
      from (select date, fingerprint, ${isFrozen} as frozen from ${settledDays}
        where employee_id = "employeeId" and date >= "staleFrom" offset 0) day) stored`);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id: string): Fingerprints => ({
    open: new Map(byId.get(id)?.open),
    frozen: new Set(byId.get(id)?.frozen),
  });
}

/** 96 bits, in base 64. */
const FINGERPRINT_LENGTH = 16;

interface DayChanges {
  dropped: { employeeId: string; dates: LocalDate[] };
  /** Lines for COPY. A batch keeps them as bytes, which the garbage collector need not trace. */
  added: Buffer;
}

/** What turns a person's stored days into these. Most days come out as they were, and stay. */
export function changesOf(
  company: CompanyNow,
  ownerId: string,
  days: SettledDay[],
  stored?: Fingerprints['open'],
): DayChanges {
  const outdated = new Map(stored);
  let lines = '';
  for (const day of days) {
    let cells = '';
    for (const key of dayKeys) cells += nextCopyCell(day[key]);
    const print = hash('sha256', cells, 'base64').slice(0, FINGERPRINT_LENGTH);
    if (outdated.get(day.date) === print) outdated.delete(day.date);
    else lines += `${company.companyId}\t${ownerId}${cells}\t${print}\n`;
  }
  return {
    dropped: { employeeId: ownerId, dates: [...outdated.keys()] },
    added: Buffer.from(lines),
  };
}

/** The offset keeps this a look-up by key for each person, whatever the planner guesses. */
const dropDays = (tx: Transaction, dropped: DayChanges['dropped'][]) =>
  tx.execute(sql`delete from ${settledDays} where ctid = any(array(
    select stored.ctid from json_to_recordset(${JSON.stringify(dropped)}::json)
      as given("employeeId" uuid, dates date[])
    cross join lateral (select ctid from ${settledDays}
      where employee_id = "employeeId" and date = any(dates) offset 0) stored))`);

export async function storeDays(tx: Transaction, changes: DayChanges[]) {
  const dropped = changes.map((own) => own.dropped).filter(({ dates }) => dates.length > 0);
  if (dropped.length > 0) await dropDays(tx, dropped);
  await copyInto(tx, settledDays, columns, Buffer.concat(changes.map((own) => own.added)));
}
