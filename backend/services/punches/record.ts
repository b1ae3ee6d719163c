import type { Punch, PunchDraft } from '@prumo/core/contracts/punches/punches';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { punches } from '../../models/ledger';
import type { Caller } from '../actor';
import type { Context } from '../context';
import type { Arrival } from '../ledger/decide-batch';
import { submitToLedger } from '../ledger/group-commit';
import { presentPunch, selectPunches } from '../hours/punch-view';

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
  const [first] = await selectPunches(punchDb).where(
    and(eq(punches.id, draft.id), eq(punches.employeeId, employeeId)),
  );
  if (!first) throw new Refusal('id_reused');
  // The first answer was given before the day was settled, so it could not know of lateness.
  return { ...first, events: first.events.filter((event) => event !== 'late') };
}

export async function recordPunch(
  context: Context,
  actor: Caller,
  draft: PunchDraft,
): Promise<Punch> {
  const arrival = { actor, draft, ...attribute(actor, draft), at: Date.parse(draft.at) };
  const outcome = await submitToLedger(context, arrival);
  if (outcome instanceof Refusal) throw outcome;
  return presentPunch(
    context,
    outcome === 'known' ? await findFirstAnswer(context, arrival) : outcome,
  );
}
