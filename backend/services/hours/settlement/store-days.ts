import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { getTableColumns, type Column } from 'drizzle-orm';
import { copyInto, nextCopyCell } from '../../../data/copy';
import type { Transaction } from '../../../data/database';
import { settledDays } from '../../../models/hours';
import type { CompanyNow } from '../../company-now';

const { companyId, employeeId, markCount, warningCount, ...ofDay } = getTableColumns(settledDays);
const dayKeys = Object.keys(
  ofDay satisfies Record<keyof SettledDay, Column>,
) as (keyof SettledDay)[];
const columns = [companyId, employeeId, ...Object.values(ofDay)];

interface PersonsDays {
  employeeId: string;
  days: SettledDay[];
}

const CHARACTERS_PER_WRITE = 64_000;

function* linesOf(company: CompanyNow, people: Iterable<PersonsDays>) {
  let lines = '';
  for (const person of people) {
    const owner = `${company.companyId}\t${person.employeeId}`;
    for (const day of person.days) {
      lines += owner;
      for (const key of dayKeys) lines += nextCopyCell(day[key]);
      lines += '\n';
    }
    if (lines.length < CHARACTERS_PER_WRITE) continue;
    yield lines;
    lines = '';
  }
  yield lines;
}

export const storeDays = (tx: Transaction, company: CompanyNow, people: Iterable<PersonsDays>) =>
  copyInto(tx, settledDays, columns, linesOf(company, people));
