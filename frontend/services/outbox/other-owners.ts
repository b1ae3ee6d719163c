import type { Sql } from '../storage/database';
import { countItems } from './read-items';
import { waitingIn } from './status';

export interface OtherOwner {
  owner: string;
  unsent: number;
}

/** How much the device holds that only somebody else, or another company's session, can send. */
export async function countOtherOwners(sql: Sql, own: string): Promise<OtherOwner[]> {
  const rows = await sql.all<{ owner: string }>(
    `select distinct owner from outbox_items where owner <> ? and state <> 'sent'`,
    [own],
  );
  return Promise.all(
    rows.map(async ({ owner }) => {
      const counts = await countItems(sql, owner);
      return { owner, unsent: waitingIn(counts) + counts.refused };
    }),
  );
}
