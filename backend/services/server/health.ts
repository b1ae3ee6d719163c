import { Refusal } from '@prumo/core/contracts/refusal';
import { sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { createBatcher } from '../../data/batching';
import { ledgerHeads, punches } from '../../models/ledger';
import { identityLoader } from '../auth/identity';
import { perServer, type Context } from '../context';

const NO_SESSION = '00000000-0000-0000-0000-000000000000';

const ANSWER_WITHIN_MS = 3000;

/**
 * A punch's way with nothing to record: the queue of token checks, then a write to the ledger, which
 * a standby refuses. Callers share one try, so that they cannot take the punches' connections.
 */
const punchPathProbe = perServer((context) =>
  createBatcher<void, void>(async (callers) => {
    await identityLoader(context)(NO_SESSION);
    await context.punchDb.execute(sql`with head as (update ${ledgerHeads} set nsr = nsr where false)
      insert into ${punches} (id) select null where false`);
    for (const caller of callers) caller.resolve();
  }),
);

export async function checkHealth(context: Context) {
  await withTimeout(punchPathProbe(context), ANSWER_WITHIN_MS).catch(() => {
    throw new Refusal('not_ready');
  });
  return { status: 'ready' } as const;
}
