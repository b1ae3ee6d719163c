import type { SQL } from 'drizzle-orm';
import { employees } from '../models/employees';
import type { Transaction } from './database';

/** Changes to a person take turns. All lock in the order of ids, so that none waits in a circle. */
export const lockEmployees = (tx: Transaction, among: SQL | undefined) =>
  tx
    .select({ id: employees.id })
    .from(employees)
    .where(among)
    .orderBy(employees.id)
    .for('no key update');
