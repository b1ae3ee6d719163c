import { randomUUID } from 'node:crypto';
import type { Instant } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { sql } from 'drizzle-orm';
import { insertMany } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { isCounted } from '../../data/punch-status';
import { punches } from '../../models/ledger';
import type { Actor } from '../actor';
import { sha256 } from '../secrets';
import type { PunchOrigin } from './origin';

export interface ClockPunch {
  clockSerial: string;
  clockNsr: number;
  /** A whole minute. */
  at: Instant;
  employeeId: string;
}

const hashOf = ({ clockSerial, clockNsr, employeeId, at }: ClockPunch) =>
  sha256(`${clockSerial} ${clockNsr} ${employeeId} ${at}`);

/** For a clock's row of `punches`. */
export const matchesOwnHash = sql`hash = encode(sha256(convert_to(concat_ws(' ', clock_serial,
  clock_nsr, employee_id, (extract(epoch from at) * 1000)::bigint), 'UTF8')), 'hex')`;

/** They join no chain and take no NSR of ours, so they need no head and hold up no live punch. */
export async function storeClockPunches(
  tx: Transaction,
  { companyId, now }: Actor,
  clockId: string,
  given: ClockPunch[],
) {
  const receivedAt = new Date(now);
  const rows = given.map((punch) => {
    const { clockSerial, clockNsr, employeeId, at } = punch;
    return {
      id: randomUUID(),
      companyId,
      employeeId,
      at: new Date(at),
      receivedAt,
      method: 'clock' as const,
      events: [],
      hash: hashOf(punch),
      ...({ source: 'clock', clockId, clockSerial, clockNsr } satisfies PunchOrigin),
    };
  });
  await insertMany(tx, punches, rows);
  return rows.map(({ id }) => id);
}

/**
 * By place in `given`, those that the ledger knows. One is a repeat if that very record is stored, for
 * whichever person, or if its person has a punch in that minute. Otherwise only its NSR is taken.
 */
export async function findKnownPunches(
  tx: Transaction,
  companyId: string,
  given: (Omit<ClockPunch, 'employeeId'> & { employeeId?: string })[],
) {
  const asked = given.map(({ clockSerial: serial, clockNsr: number, employeeId, at }, place) => ({
    place,
    serial,
    number,
    person: employeeId,
    minute: isoOf(at),
  }));
  const { rows } = await tx.execute<{ place: number; isRepeat: boolean }>(sql`
    select place, same_record is true or same_minute as "isRepeat"
    from json_to_recordset(${JSON.stringify(asked)}::json)
      as asked(place int, serial text, number int, person uuid, minute timestamptz)
    -- The company only filters: PostgreSQL takes a new one for empty, and would scan it for each line.
    cross join lateral (
      select bool_or(at = minute) filter (where company_id = ${companyId}) as same_record
      from ${punches} where clock_serial = serial and clock_nsr = number) numbered
    cross join lateral (select count(*) > 0 as same_minute from ${punches}
      where employee_id = person and at >= minute and at < minute + interval '1 minute'
        and (source = 'clock' or ${isCounted})) timed
    where same_record is not null or same_minute`);
  return new Map(rows.map(({ place, isRepeat }) => [place, { isRepeat }]));
}
