import { uploadFile } from '@prumo/core/contracts/files/files';
import { createPunch, findMissing } from '@prumo/core/contracts/punches/punches';
import { createRequest } from '@prumo/core/contracts/requests/requests';
import * as z from 'zod';
import { ownerKeyOf, useSession } from '../../stores/session';
import { call } from '../api/client';
import { ApiRefusal, isFinalRefusal, Unreachable } from '../api/errors';
import type { CorrectedClock } from '../clock/corrected-clock';
import { withUploadForm } from '../files/local-files';
import type { FileContent } from '../storage/file-content';
import { punchAnswer, type OutboxItem, type PunchAnswer, type QueuedPunch } from './items';
import type { Delivery, FindMissing, Transport, SendFailure } from './transport';

/** Shorter than for other calls, as a try that hangs delays the one after a reconnection. */
const PUNCH_TIMEOUT = { timeout: 15_000 };
const PHOTO_TIMEOUT = { timeout: 120_000 };

type ClockCheck = Pick<CorrectedClock, 'wasMovedIn'>;

const sendPunchCall = { ...createPunch, response: punchAnswer };
const sendRequestCall = { ...createRequest, response: z.object({ id: z.string() }) };
const sendFileCall = { ...uploadFile, response: z.object({ id: z.string() }) };

async function draftOf({ clockSpell, ...draft }: QueuedPunch, clock: ClockCheck) {
  if (clockSpell === undefined) return draft;
  const clockJumped = await clock.wasMovedIn(clockSpell);
  if (clockJumped === null) throw new Unreachable('The clock could not be checked');
  return { ...draft, clockJumped };
}

async function send(
  callAsOwner: typeof call,
  clock: ClockCheck,
  item: OutboxItem,
  content: FileContent | null,
): Promise<PunchAnswer | null> {
  if (item.kind === 'punch') {
    return callAsOwner(sendPunchCall, { body: await draftOf(item.payload, clock) }, PUNCH_TIMEOUT);
  }
  if (item.kind === 'request') {
    await callAsOwner(sendRequestCall, { body: item.payload });
    return null;
  }
  if (!content) throw new Error('The file has no content');
  const query = { id: item.id, purpose: item.kind };
  await withUploadForm(content, (body) =>
    callAsOwner(sendFileCall, { query, body }, item.kind === 'photo' ? PHOTO_TIMEOUT : {}),
  );
  return null;
}

function failureIn(error: unknown): SendFailure {
  if (error instanceof Unreachable) return 'unreachable';
  if (!(error instanceof ApiRefusal)) return 'device_error';
  if (error.status === 401) return 'signed_out';
  return error.status === 500 ? 'server_error' : 'server_busy';
}

function deliveryFailedBy(error: unknown): Delivery {
  if (isFinalRefusal(error)) {
    const { code, message, fields } = error;
    return { outcome: 'refused', refusal: { code, message, fields } };
  }
  return { outcome: 'failed', failure: failureIn(error), detail: String(error) };
}

/** Calls the API only while that owner is the one signed in. */
const callAs =
  (owner: string): typeof call =>
  (...args) => {
    const { session } = useSession.getState();
    if (!session || ownerKeyOf(session) !== owner)
      throw new Unreachable('The owner has signed out');
    return call(...args);
  };

export const apiTransportOf =
  (owner: string, clock: ClockCheck): Transport =>
  (item, content) =>
    send(callAs(owner), clock, item, content).then(
      (answer) => ({ outcome: 'accepted', answer }),
      deliveryFailedBy,
    );

export const missingOnServerOf =
  (owner: string): FindMissing =>
  async (ids) =>
    (await callAs(owner)(findMissing, { body: { ids } })).missingIds;
