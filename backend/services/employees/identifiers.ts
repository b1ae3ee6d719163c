import { badgeHashInput } from '@prumo/core/rules/employees/badges';
import type { LedgerRecord } from '../../models/ledger';
import type { Context } from '../context';
import { badgeHash, badgeKeyOf } from '../secrets';

type EmployeeRecord = Extract<LedgerRecord, { type: 'employee' }>;

export const employeeRecord = (
  change: EmployeeRecord['change'],
  { id, name, cpf, pis = null }: { id: string; name: string; cpf: string; pis?: string | null },
): EmployeeRecord => ({ type: 'employee', change, employeeId: id, name, cpf, pis });

/** Null (no PIN) and undefined (unchanged) pass through. */
export const pinHashOf = (
  context: Context,
  companyId: string,
  holderId: string,
  pin: string | null | undefined,
) => pin && badgeHash(badgeKeyOf(context, companyId), badgeHashInput.pin(holderId, pin));
