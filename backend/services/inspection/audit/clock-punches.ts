import { MOST_BREAKS } from '@prumo/core/contracts/inspection/compliance';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Queryable } from '../../../data/database';
import { onlyRow } from '../../../data/errors';
import { changeLog } from '../../../models/change-log';
import { punches } from '../../../models/ledger';
import { matchesOwnHash } from '../../ledger/clock-punches';
import type { Finding } from './findings';

/** They are in no chain, so each answers to its own hash, and their number to the logged imports. */
export async function checkClockPunches(db: Queryable, companyId: string): Promise<Finding[]> {
  const check = 'clock_punches';
  const areUnchained = and(eq(punches.companyId, companyId), sql`sequence is null`);
  const altered = await db
    .select({ punchId: punches.id, employeeId: punches.employeeId, at: punches.at })
    .from(punches)
    .where(and(areUnchained, not(matchesOwnHash)))
    .limit(MOST_BREAKS + 1);
  const { rows } = await db.execute<{ surplus: number }>(sql`
    select ((select count(*) from ${punches} where ${areUnchained})
      - (select coalesce(sum((changes #>> '{addedPunches,to}')::int), 0) from ${changeLog}
        where company_id = ${companyId} and subject = 'clock' and action = 'imported'))::int as surplus`);
  const { surplus } = onlyRow(rows);

  const findings = altered.map(({ at, ...punch }): Finding => ({
    ...punch,
    check,
    fault: 'altered',
    at: at.getTime(),
  }));
  if (surplus !== 0) findings.push({ check, fault: surplus > 0 ? 'unlogged' : 'missing' });
  return findings;
}
