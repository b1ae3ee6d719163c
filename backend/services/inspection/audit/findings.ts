import type { LedgerBreak } from '@prumo/core/contracts/inspection/compliance';
import type { Instant } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { isAnyOf } from '../../../data/bulk';
import type { Queryable } from '../../../data/database';
import { employees } from '../../../models/employees';

export type Finding = Pick<LedgerBreak, 'check' | 'fault'> &
  Partial<Pick<LedgerBreak, 'nsr' | 'sequence' | 'punchId' | 'month' | 'date'>> & {
    employeeId?: string | null;
    at?: Instant | null;
  };

/** `place` is the NSR at or just after it, which puts findings in ledger order. */
export type PlacedFinding = Finding & { place: number };

export async function describeFindings(db: Queryable, findings: Finding[]): Promise<LedgerBreak[]> {
  const ownerIds = new Set(findings.flatMap(({ employeeId }) => employeeId ?? []));
  const owners = await db
    .select({ id: employees.id, name: employees.name })
    .from(employees)
    .where(isAnyOf(employees.id, [...ownerIds]));
  const names = new Map(owners.map(({ id, name }) => [id, name]));
  return findings.map(({ employeeId, at, ...finding }) => ({
    nsr: null,
    sequence: null,
    punchId: null,
    month: null,
    date: null,
    ...finding,
    employeeName: names.get(employeeId ?? '') ?? null,
    at: at == null ? null : isoOf(at),
  }));
}
