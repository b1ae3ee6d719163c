import type { RefusalBody } from '@prumo/core/contracts/refusal';
import type { Instant } from '@prumo/core/time/units';
import type { Sql } from '../storage/database';
import type { OutboxItem, PunchAnswer } from './items';
import type { Delivery } from './transport';

async function markSent(tx: Sql, item: OutboxItem, answer: PunchAnswer | null, now: Instant) {
  await tx.run(
    `update outbox_items set state = 'waiting' where state = 'held' and (record_id = ? or id = ?)`,
    [item.id, item.recordId],
  );
  if (item.kind === 'document') return tx.run('delete from outbox_items where id = ?', [item.id]);
  return tx.run(
    `update outbox_items
     set state = 'sent', attempts = attempts + 1, last_error = null, answer = ?, sent_at = ?
     where id = ?`,
    [JSON.stringify(answer), now, item.id],
  );
}

/** A request is nothing without its document, while a punch stands without its photo. */
async function markRefused(tx: Sql, item: OutboxItem, refusal: RefusalBody) {
  const id = item.kind === 'document' ? item.recordId : item.id;
  await tx.run('delete from outbox_items where record_id = ?', [id]);
  return tx.run(
    `update outbox_items set state = 'refused', attempts = attempts + 1, last_error = ? where id = ?`,
    [JSON.stringify(refusal), id],
  );
}

export function recordDelivery(tx: Sql, item: OutboxItem, delivery: Delivery, now: Instant) {
  switch (delivery.outcome) {
    case 'accepted':
      return markSent(tx, item, delivery.answer, now);
    case 'refused':
      return markRefused(tx, item, delivery.refusal);
    case 'failed':
      return tx.run(
        'update outbox_items set attempts = attempts + 1, last_error = ? where id = ?',
        [JSON.stringify({ code: delivery.failure, message: delivery.detail }), item.id],
      );
  }
}

export const dismissItem = (sql: Sql, owner: string, id: string) =>
  sql.run(`delete from outbox_items where id = ? and owner = ? and state = 'refused'`, [id, owner]);
