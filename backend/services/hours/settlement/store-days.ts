import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { getTableColumns, type Column } from 'drizzle-orm';
import { copyInto, copyLineOf } from '../../../data/copy';
import type { Transaction } from '../../../data/database';
import { settledDays } from '../../../models/hours';

const { companyId, employeeId, frozen, markCount, warningCount, ...ofDay } =
  getTableColumns(settledDays);
const dayKeys = Object.keys(
  ofDay satisfies Record<keyof SettledDay, Column>,
) as (keyof SettledDay)[];
const columns = [companyId, employeeId, frozen, ...Object.values(ofDay)];

type Owner = Pick<typeof settledDays.$inferSelect, 'companyId' | 'employeeId' | 'frozen'>;

/** A batch keeps its days as text: kept as objects, they cost a fifth of its time in garbage collection. */
export function linesOfDays(owner: Owner, days: SettledDay[]): string {
  const shared: unknown[] = [owner.companyId, owner.employeeId, owner.frozen];
  return days.map((day) => copyLineOf(shared.concat(dayKeys.map((key) => day[key])))).join('');
}

export const storeDays = (tx: Transaction, lines: string[]) =>
  copyInto(tx, settledDays, columns, lines.join(''));
