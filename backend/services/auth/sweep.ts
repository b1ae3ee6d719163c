import { DAY_MS } from '@prumo/core/time/units';
import { and, isNull, lt, notBetween } from 'drizzle-orm';
import { attemptCounts, oneTimeCodes, sessions } from '../../models/auth';
import type { Job } from '../job-queue';
import { IDLE_LIMIT_MS } from './sessions';

export const sweepExpiredSecrets: Job = {
  name: 'sweep-expired-secrets',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    // No count lasts over a day, unless it began while the clock was ahead.
    await db.delete(attemptCounts).where(notBetween(attemptCounts.expire, now, now + DAY_MS));
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, new Date(now)));
    await db
      .delete(sessions)
      .where(
        and(isNull(sessions.terminalId), lt(sessions.rotatedAt, new Date(now - IDLE_LIMIT_MS))),
      );
  },
};
