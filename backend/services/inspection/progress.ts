import { DAY_MS } from '@prumo/core/time/units';
import { and, eq, lt } from 'drizzle-orm';
import { exportProgress } from '../../models/export-progress';
import type { Actor } from '../actor';
import type { Context } from '../context';

/** Takes the part that is done, from 0 to 1. */
export type ReportProgress = (done: number) => Promise<void>;

const unreported: ReportProgress = () => Promise.resolve();

const isProgress = ({ companyId }: Actor, id: string) =>
  and(eq(exportProgress.companyId, companyId), eq(exportProgress.id, id));

/** A streamed file has no length to measure a download by, so its writer says how far it is. */
export async function trackProgress(
  { db }: Context,
  actor: Actor,
  id?: string,
): Promise<ReportProgress> {
  if (!id) return unreported;
  let percent = 0;
  await db.delete(exportProgress).where(lt(exportProgress.startedAt, new Date(actor.now - DAY_MS)));
  await db
    .insert(exportProgress)
    .values({ companyId: actor.companyId, id, percent, startedAt: new Date(actor.now) })
    .onConflictDoNothing();
  return async (done) => {
    if (Math.floor(done * 100) === percent) return;
    percent = Math.floor(done * 100);
    await db.update(exportProgress).set({ percent }).where(isProgress(actor, id));
  };
}

export async function readProgress({ db }: Context, actor: Actor, id: string) {
  const [progress] = await db.select().from(exportProgress).where(isProgress(actor, id));
  return { percent: progress?.percent ?? 0 };
}
