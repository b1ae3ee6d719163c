import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { sessions } from '../../models/auth';
import type { Context } from '../context';
import { enqueue, type Job } from '../job-queue';

const noteOf = (sessionId: string) => `revoked-sessions/${sessionId}`;

/** Outside the database, where restoring an older dump cannot undo it. */
export const noteRevokedSessions: Job<{ sessionIds: string[] }> = {
  name: 'note-revoked-sessions',
  async run({ fileStore }, { sessionIds }) {
    for (const id of sessionIds) await fileStore.put(noteOf(id), Buffer.from(id));
  },
};

export const wasRevoked = ({ fileStore }: Context, sessionId: string) =>
  fileStore.has(noteOf(sessionId));

/** Gives the sessions that it ended. */
export async function revokeWhere(db: Queryable, which: SQL | undefined) {
  const ended = await db.delete(sessions).where(which).returning({ id: sessions.id });
  const sessionIds = ended.map(({ id }) => id);
  await enqueue(db, noteRevokedSessions, ended.length > 0 ? [{ sessionIds }] : []);
  return ended;
}
