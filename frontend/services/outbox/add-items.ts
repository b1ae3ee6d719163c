import { Refusal } from '@prumo/core/contracts/refusal';
import { DUPLICATE_GUARD_MS } from '@prumo/core/rules/punches/timing';
import type { Instant } from '@prumo/core/time/units';
import type { Sql } from '../storage/database';
import type { FileContent } from '../storage/file-content';
import { OUTBOX_CAPACITY, type OutboxItem, type QueuedPunch, type QueuedRequest } from './items';
import { countItems, findItem } from './read-items';
import { dismissItem } from './settle-items';

export interface Attachment {
  id: string;
  content: FileContent;
}

interface NewItem extends Pick<OutboxItem, 'id' | 'kind' | 'state' | 'at'> {
  payload?: QueuedPunch | QueuedRequest;
  recordId?: string;
  employeeId?: string;
  content?: FileContent;
}

async function insert(tx: Sql, owner: string, item: NewItem) {
  const { id, kind, state, at, payload = null, recordId = null, employeeId = null, content } = item;
  await tx.run(
    `insert into outbox_items (id, owner, kind, state, record_id, employee_id, at, payload)
     values (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, owner, kind, state, recordId, employeeId, at, JSON.stringify(payload)],
  );
  if (!content) return;
  await tx.run('insert into outbox_files values (?, ?, ?)', [
    id,
    content.contentType,
    content.base64,
  ]);
}

async function hasNeighbour(tx: Sql, employeeId: string, at: Instant) {
  const found = await tx.all(
    `select 1 from outbox_items
     where employee_id = ? and at > ? and at < ? and state <> 'refused' limit 1`,
    [employeeId, at - DUPLICATE_GUARD_MS, at + DUPLICATE_GUARD_MS],
  );
  return found.length > 0;
}

export async function insertPunch(
  tx: Sql,
  owner: string,
  draft: QueuedPunch,
  photo?: FileContent | null,
) {
  const { id, employeeId, photoFileId } = draft;
  const at = Date.parse(draft.at);
  if (await hasNeighbour(tx, employeeId, at)) throw new Refusal('punch_already_recorded');
  const { waitingPunches } = await countItems(tx, owner);
  if (waitingPunches >= OUTBOX_CAPACITY) throw new Refusal('outbox_full');

  await insert(tx, owner, { id, kind: 'punch', state: 'waiting', at, employeeId, payload: draft });
  if (!photo || !photoFileId) return;
  await insert(tx, owner, {
    id: photoFileId,
    kind: 'photo',
    state: 'held',
    at,
    recordId: id,
    content: photo,
  });
}

/** The document goes first, so that no manager sees a request without it. */
export async function insertRequest(
  tx: Sql,
  owner: string,
  at: Instant,
  payload: QueuedRequest,
  document?: Attachment | null,
) {
  const { id } = payload;
  // A form keeps its id: a mended request replaces its refusal, and a second tap adds nothing.
  await dismissItem(tx, owner, id);
  if (await findItem(tx, owner, id)) return;

  await insert(tx, owner, {
    id,
    kind: 'request',
    state: document ? 'held' : 'waiting',
    at,
    payload,
  });
  if (!document) return;
  await insert(tx, owner, { ...document, kind: 'document', state: 'waiting', at, recordId: id });
}
