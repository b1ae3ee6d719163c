import { and, isNull, lt } from 'drizzle-orm';
import { attemptCounts, oneTimeCodes, sessions } from '../../models/auth';
import type { Job } from '../job-queue';
import { IDLE_LIMIT_MS } from './sessions';

export const sweepExpiredSecrets: Job = {
  name: 'sweep-expired-secrets',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(attemptCounts).where(lt(attemptCounts.expire, now));
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, new Date(now)));
    await db
      .delete(sessions)
      .where(
        and(isNull(sessions.terminalId), lt(sessions.rotatedAt, new Date(now - IDLE_LIMIT_MS))),
      );
  },
};
