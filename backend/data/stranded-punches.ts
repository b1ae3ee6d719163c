import { sql } from 'drizzle-orm';
import { signedOutDevices, terminals } from '../models/terminals';

const { terminalId, lastSeenAt, queueLength, stopped } = signedOutDevices;

/** For a row of `terminals`: its signed-out devices that may still hold punches. */
export const isStrandedDevice = sql`(${terminalId} = ${terminals.id}
  and (not ${stopped} or ${queueLength} > 0))`;

/** For a row of `terminals`: `last_seen_at, queue_length` of each device that may yet send punches. */
export const devicesOfTerminal = sql`(
  select ${terminals.lastSeenAt}, ${terminals.queueLength} where ${terminals.deviceId} is not null
  union all select ${lastSeenAt}, ${queueLength} from ${signedOutDevices} where ${isStrandedDevice})`;
