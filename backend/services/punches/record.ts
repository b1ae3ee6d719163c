import type { PunchDraft } from '@prumo/core/contracts/punches/punches';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { punches } from '../../models/ledger';
import type { Caller } from '../actor';
import type { Context } from '../context';
import type { Arrival } from '../ledger/arrival';
import { submitToLedger } from '../ledger/group-commit';
import { lostReceiptsOf, proofOf } from '../ledger/proofs';
import { findAsRecorded, presentPunch } from '../hours/punch-view';
import { keepTerminalRefusal } from './refused';

/** Whose punch it is, and where it came from. */
function attribute(caller: Caller, draft: PunchDraft): Pick<Arrival, 'employeeId' | 'origin'> {
  const { employeeId, nsrCounter = null } = draft;
  if (caller.kind === 'terminal') {
    if (!employeeId) throw new Refusal('required', { field: 'employeeId' });
    return {
      employeeId,
      origin: { source: 'terminal', terminalId: caller.terminalId, nsrCounter },
    };
  }
  if (employeeId && employeeId !== caller.employeeId) throw new Refusal('access_denied');
  if (!caller.employeeId) throw new Refusal('not_an_employee');
  return { employeeId: caller.employeeId, origin: { source: 'app', accountId: caller.accountId } };
}

async function findFirstAnswer({ punchDb }: Context, { draft, employeeId }: Arrival) {
  const first = await findAsRecorded(
    punchDb,
    and(eq(punches.id, draft.id), eq(punches.employeeId, employeeId)),
  );
  if (!first) throw new Refusal('id_reused');
  return first;
}

export async function recordPunch(context: Context, actor: Caller, draft: PunchDraft) {
  const { employeeId, origin } = attribute(actor, draft);
  const lostReceipts = lostReceiptsOf(context, draft, employeeId);
  const arrival = { actor, draft, employeeId, origin, lostReceipts, at: Date.parse(draft.at) };
  const outcome = await submitToLedger(context, arrival);
  if (outcome instanceof Refusal) {
    await keepTerminalRefusal(context.punchDb, arrival, outcome);
    throw outcome;
  }
  const row = outcome === 'known' ? await findFirstAnswer(context, arrival) : outcome;
  // A shared terminal that sends a punch again is not told why it was annulled since.
  return Object.assign(presentPunch(context, row), {
    annulmentReason: null,
    proof: proofOf(context, row.punch),
  });
}
