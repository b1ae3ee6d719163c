import { uploadFile } from '@prumo/core/contracts/files/files';
import { createPunch } from '@prumo/core/contracts/punches/punches';
import { createRequest } from '@prumo/core/contracts/requests/requests';
import { ownerKeyOf, useSession } from '../../stores/session';
import { call } from '../api/client';
import { ApiRefusal, isFinalRefusal, Unreachable } from '../api/errors';
import { withUploadForm } from '../files/local-files';
import type { FileContent } from '../storage/file-content';
import type { OutboxItem, PunchAnswer } from './items';
import type { Delivery, Transport, SendFailure } from './transport';

/** Shorter than for other calls, as a try that hangs delays the one after a reconnection. */
const PUNCH_TIMEOUT = { timeout: 15_000 };
const PHOTO_TIMEOUT = { timeout: 120_000 };

async function send(
  callAsOwner: typeof call,
  item: OutboxItem,
  content: FileContent | null,
): Promise<PunchAnswer | null> {
  if (item.kind === 'punch') {
    const { nsr, fiscalHash, counted, events } = await callAsOwner(
      createPunch,
      { body: item.payload },
      PUNCH_TIMEOUT,
    );
    return { nsr, fiscalHash, counted, events };
  }
  if (item.kind === 'request') {
    await callAsOwner(createRequest, { body: item.payload });
    return null;
  }
  if (!content) throw new Error('The file has no content');
  const query = { id: item.id, purpose: item.kind };
  await withUploadForm(content, (body) =>
    callAsOwner(uploadFile, { query, body }, item.kind === 'photo' ? PHOTO_TIMEOUT : {}),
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

/** Sends through the API, and only while that owner is the one signed in. */
export function apiTransportOf(owner: string): Transport {
  const callAsOwner: typeof call = (...args) => {
    const { session } = useSession.getState();
    if (!session || ownerKeyOf(session) !== owner)
      throw new Unreachable('The owner has signed out');
    return call(...args);
  };
  return (item, content) =>
    send(callAsOwner, item, content).then(
      (answer) => ({ outcome: 'accepted', answer }),
      deliveryFailedBy,
    );
}
