import type { LocalDate } from '@prumo/core/time/units';
import type { Transaction } from '../../../data/database';
import type { CompanyNow } from '../../company-now';
import { lockHours } from '../settlement/claim';
import { ensureSettled } from '../settlement/ensure-settled';
import { bankPosition } from './balances';

/** A bank at the end of a date. Nobody else can take from it until the transaction ends. */
export async function holdBank(
  tx: Transaction,
  company: CompanyNow,
  employeeId: string,
  date: LocalDate,
) {
  await lockHours(tx, company, [employeeId]);
  return bankPosition(await ensureSettled(tx, company, [employeeId]), employeeId, date);
}
