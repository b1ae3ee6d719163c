import { countItems } from '../outbox/read-items';
import type { Sql } from '../storage/database';

/** The id is stored with the queue, so a device whose data was cleared counts as another one. */
export async function describeQueue(database: Sql, owner: string) {
  const [device] = await database.all<{ id: string }>('select id from device');
  if (!device) throw new Error('The device has no id');
  const { waitingPunches } = await countItems(database, owner);
  return { deviceId: device.id, queueLength: waitingPunches };
}
