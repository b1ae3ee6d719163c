import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { getTableColumns, type Column } from 'drizzle-orm';
import { copyCellOf, copyInto } from '../../../data/copy';
import type { Transaction } from '../../../data/database';
import { settledDays } from '../../../models/hours';

const { companyId, employeeId, frozen, markCount, warningCount, ...ofDay } =
  getTableColumns(settledDays);
const dayKeys = Object.keys(
  ofDay satisfies Record<keyof SettledDay, Column>,
) as (keyof SettledDay)[];
const columns = [companyId, employeeId, frozen, ...Object.values(ofDay)];

type Owner = Pick<typeof settledDays.$inferSelect, 'companyId' | 'employeeId' | 'frozen'>;

/** A batch keeps its days as bytes, which the garbage collector need not trace. */
export function linesOfDays(owner: Owner, days: SettledDay[]): Buffer {
  const shared = [owner.companyId, owner.employeeId, owner.frozen].join('\t');
  let lines = '';
  for (const day of days) {
    lines += shared;
    for (const key of dayKeys) lines += `\t${copyCellOf(day[key])}`;
    lines += '\n';
  }
  return Buffer.from(lines);
}

export const storeDays = (tx: Transaction, lines: Buffer[]) =>
  copyInto(tx, settledDays, columns, Buffer.concat(lines));
