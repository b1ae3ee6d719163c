import { MOST_IDS_CHECKED, MOST_PROOFS } from '@prumo/core/contracts/punches/punches';
import { DAY_MS, MINUTE_MS, type Instant } from '@prumo/core/time/units';
import type { DeviceDatabase, Sql } from '../storage/database';
import { OUTBOX_CAPACITY } from './items';
import { findItem } from './read-items';
import type { FindMissing } from './transport';

/** Long enough to outlast the backup that a server is restored from, and the law's 48 hours of receipts. */
const KEEP_SENT_MS = 7 * DAY_MS;

/** Calls in flight together can be answered in another order than they were stored. */
const OVERLAP_MS = 3 * MINUTE_MS;

export const forgetSentPhotos = (sql: Sql, newestKept: number) =>
  sql.run(
    `delete from outbox_items where seq in (select seq from outbox_items
       where sent_at is not null and kind = 'photo' order by sent_at desc limit -1 offset ?)`,
    [newestKept],
  );

export async function forgetOldSent(sql: Sql, now: Instant) {
  await sql.run('delete from outbox_items where sent_at < ?', [now - KEEP_SENT_MS]);
  await forgetSentPhotos(sql, OUTBOX_CAPACITY);
}

/** Punches come before their photos. */
const listSentSince = (sql: Sql, owner: string, since: Instant) =>
  sql.all<{ id: string; sentAt: Instant }>(
    `select id, sent_at as sentAt from outbox_items
     where sent_at >= ? and owner = ? and kind in ('punch', 'photo') order by seq`,
    [since, owner],
  );

async function queueAgain(tx: Sql, owner: string, id: string) {
  const item = await findItem(tx, owner, id);
  if (item?.state !== 'sent') return;
  const itsPunch = item.recordId ? await findItem(tx, owner, item.recordId) : null;
  const payload = item.kind === 'punch' && {
    ...item.payload,
    proofs: [item.payload.proofs ?? [], item.answer?.proof ?? []].flat().slice(0, MOST_PROOFS),
  };
  await tx.run(
    'update outbox_items set state = ?, payload = ?, answer = null, sent_at = null where id = ?',
    [itsPunch?.state === 'waiting' ? 'held' : 'waiting', JSON.stringify(payload || null), id],
  );
}

/**
 * Gives a check that puts back in the queue whatever the server has lost, and says whether it found
 * any. A restore loses all after some moment, so while the server holds the newest item that was
 * checked, the older ones need no asking.
 */
export function createLossCheck(database: DeviceDatabase, owner: string, findMissing: FindMissing) {
  let checkedThrough = 0;

  async function missingSince(since: Instant) {
    const sent = await listSentSince(database, owner, since);
    const missing: string[] = [];
    for (let start = 0; start < sent.length; start += MOST_IDS_CHECKED) {
      const ids = sent.slice(start, start + MOST_IDS_CHECKED).map(({ id }) => id);
      missing.push(...(await findMissing(ids)));
    }
    const newest = sent.reduce((latest, { sentAt }) => Math.max(latest, sentAt), 0);
    checkedThrough = missing.length > 0 ? 0 : newest;
    return missing;
  }

  return async () => {
    if ((await missingSince(checkedThrough - OVERLAP_MS)).length === 0) return false;
    const missing = await missingSince(0);
    await database.transaction(async (tx) => {
      for (const id of missing) await queueAgain(tx, owner, id);
    });
    return true;
  };
}
