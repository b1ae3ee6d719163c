import type { sendHeartbeat, TerminalConfig } from '@prumo/core/contracts/terminals/device';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { fixedOffsetAt } from '@prumo/core/time/zone';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { foundOrDenied, onlyRow } from '../../data/errors';
import { companies } from '../../models/company';
import { punches } from '../../models/ledger';
import { terminals } from '../../models/terminals';
import type { TerminalCaller } from '../actor';
import type { Context } from '../context';
import { loadReceipts } from '../receipts/load';
import { peopleVersionOf } from './people';
import { noteReturned } from './signed-out-devices';

export async function noteHeartbeat(
  context: Context,
  actor: TerminalCaller,
  { deviceId, queueLength, nsrCounter }: BodyOf<typeof sendHeartbeat>,
): Promise<TerminalConfig> {
  const [terminal] = await context.db
    .update(terminals)
    .set({
      deviceId,
      lastSeenAt: new Date(actor.now),
      queueLength,
      nsrCounter: sql`greatest(${terminals.nsrCounter}, ${nsrCounter})`,
    })
    .where(and(eq(terminals.id, actor.terminalId), isNotNull(terminals.deviceId)))
    .returning();
  // It was signed out while this call was under way.
  if (!terminal) throw new Refusal('not_signed_in');
  if (deviceId) await noteReturned(context.db, actor.companyId, deviceId);
  const company = onlyRow(
    await context.db.select().from(companies).where(eq(companies.id, actor.companyId)),
  );
  return {
    terminalId: terminal.id,
    terminalName: terminal.name,
    company,
    utcOffset: fixedOffsetAt(actor.now, actor.zone),
    adminPinHash: terminal.adminPinHash,
    nsrCounter: terminal.nsrCounter,
    rosterVersion: await peopleVersionOf(context, actor),
  };
}

export async function readSlipReceipt(context: Context, actor: TerminalCaller, punchId: string) {
  const madeHere = eq(punches.terminalId, actor.terminalId);
  return foundOrDenied(await loadReceipts(context, and(eq(punches.id, punchId), madeHere)));
}
