import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { getTableColumns, type Column } from 'drizzle-orm';
import { copyCellOf, copyInto } from '../../../data/copy';
import type { Transaction } from '../../../data/database';
import { settledDays } from '../../../models/hours';
import type { CompanyNow } from '../../company-now';

const { companyId, employeeId, markCount, warningCount, ...ofDay } = getTableColumns(settledDays);
const dayKeys = Object.keys(
  ofDay satisfies Record<keyof SettledDay, Column>,
) as (keyof SettledDay)[];
const columns = [companyId, employeeId, ...Object.values(ofDay)];

/** A batch keeps its days as bytes, which the garbage collector need not trace. */
export function linesOfDays(company: CompanyNow, ownerId: string, days: SettledDay[]): Buffer {
  const cellsOf = (day: SettledDay) => dayKeys.map((key) => copyCellOf(day[key])).join('\t');
  const lines = days.map((day) => `${company.companyId}\t${ownerId}\t${cellsOf(day)}\n`);
  return Buffer.from(lines.join(''));
}

export const storeDays = (tx: Transaction, lines: Buffer[]) =>
  copyInto(tx, settledDays, columns, Buffer.concat(lines));
