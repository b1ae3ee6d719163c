import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type pg from 'pg';
import {
  behindGates,
  connectionOf,
  untilAborted,
  type Database,
  type Transaction,
} from './database';
import { inSavepoint } from './savepoint';

const dryRuns = new WeakSet<Transaction>();

export const isDryRun = (tx: Transaction) => dryRuns.has(tx);

/**
 * Gives `work` a database on which nothing lasts. Its statements and transactions take turns within
 * one transaction, `tx`, and are undone at the end. A dry run can hold another.
 */
export const dryRun = <Result>(
  db: Database,
  work: (db: Database, tx: Transaction) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    dryRuns.add(tx);
    const client: Pick<pg.Pool, 'query'> = connectionOf(tx);
    const transaction: Database['transaction'] = (step) => inSavepoint(tx, () => step(tx));
    const ended = new AbortController();
    const [statements, transactions] = [pLimit(1), pLimit(1)];
    const within = untilAborted({ $client: client, transaction } as Database, ended.signal);

    await tx.execute(sql`savepoint dry_run`);
    try {
      return await work(behindGates(within, statements, transactions), tx);
    } finally {
      // Work that failed may have left other steps running, and none may outlive the rollback.
      ended.abort();
      await transactions(() =>
        statements(() => tx.execute(sql`rollback to dry_run; release dry_run`)),
      );
    }
  });
