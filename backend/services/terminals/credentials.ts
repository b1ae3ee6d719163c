import { randomUUID } from 'node:crypto';
import { normaliseCredential } from '@prumo/core/contracts/terminals/terminals';
import { Refusal } from '@prumo/core/contracts/refusal';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { sessions } from '../../models/auth';
import { terminals } from '../../models/terminals';
import type { ClientInfo } from '../actor';
import { limitGuesses } from '../attempts';
import { redeemCode, storeCodes, withdrawCodes } from '../auth/one-time-codes';
import { revokeWhere } from '../auth/revocations';
import { openSession } from '../auth/sessions';
import type { Context } from '../context';
import { randomReadableCode } from '../secrets';
import { setDeviceAside } from './signed-out-devices';

export async function issueCredential(context: Context, tx: Transaction, terminalId: string) {
  const credential = Array.from({ length: 4 }, () => randomReadableCode(4)).join('-');
  const { expiresAt } = await storeCodes(context, tx, 'terminal', [
    { subjectId: terminalId, code: normaliseCredential(credential) },
  ]);
  return { credential, credentialExpiresAt: expiresAt.toISOString() };
}

export async function signOutTerminal(tx: Transaction, terminalId: string) {
  await withdrawCodes(tx, 'terminal', [terminalId]);
  await revokeWhere(tx, eq(sessions.terminalId, terminalId));
  await setDeviceAside(tx, terminalId);
}

function refuseCredential(error: unknown): never {
  throw error instanceof Refusal ? new Refusal('invalid_terminal_credential') : error;
}

export const enrolDevice = (context: Context, client: ClientInfo, credential: string) =>
  limitGuesses(context, client, null, () =>
    context.db.transaction(async (tx) => {
      const code = await redeemCode(context, tx, ['terminal'], credential).catch(refuseCredential);
      const { id, companyId } = onlyRow(
        await tx
          .update(terminals)
          .set({ deviceId: randomUUID(), lastSeenAt: new Date(context.clock.now()) })
          .where(eq(terminals.id, code.subjectId))
          .returning(),
      );
      return openSession(context, tx, { terminalId: id, companyId });
    }),
  );
