import { sql } from 'drizzle-orm';
import type { Transaction } from './database';

/** Work that fails is undone alone, and the transaction can go on. */
export async function inSavepoint<Result>(tx: Transaction, work: () => Promise<Result>) {
  await tx.execute(sql`savepoint step`);
  try {
    return await work();
  } catch (error) {
    await tx.execute(sql`rollback to step`);
    throw error;
  } finally {
    await tx.execute(sql`release step`);
  }
}
