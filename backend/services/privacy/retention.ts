import { addDays, addMonthsToDate } from '@prumo/core/time/calendar';
import { instantOf, localDateOf } from '@prumo/core/time/zone';
import { and, eq, gte, lt } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { changeLog } from '../../models/change-log';
import { companies } from '../../models/company';
import { files } from '../../models/files';
import { punchEvidence, punches } from '../../models/ledger';
import type { Context } from '../context';
import { removeBytes } from '../files/save';
import type { Job } from '../job-queue';

const BATCH = 500;

async function* erasePositions({ db }: Context, companyId: string, before: Date) {
  const batchFrom = (since: Date) =>
    db
      .select({ id: punches.id, at: punches.at, lat: punchEvidence.lat })
      .from(punches)
      .innerJoin(punchEvidence, eq(punchEvidence.punchId, punches.id))
      .where(and(eq(punches.companyId, companyId), gte(punches.at, since), lt(punches.at, before)))
      .orderBy(punches.at)
      .limit(BATCH);

  let since: Date | undefined = new Date(0);
  while (since) {
    const batch = await batchFrom(since);
    const ids = batch.map(({ id }) => id);
    await db.delete(punchEvidence).where(isAnyOf(punchEvidence.punchId, ids));
    yield { photos: 0, positions: batch.filter(({ lat }) => lat !== null).length };
    since = batch[BATCH - 1]?.at;
  }
}

/** By when each arrived: a punch's time is its device's word, and could name a recent photo. */
async function* erasePhotos({ db, fileStore }: Context, companyId: string, before: Date) {
  const isOld = and(
    eq(files.companyId, companyId),
    eq(files.purpose, 'photo'),
    lt(files.createdAt, before),
  );
  let photos;
  do {
    photos = await db.select().from(files).where(isOld).limit(BATCH);
    // Bytes go before rows, so a run that is cut short leaves nothing that the next cannot find.
    for (const { storageKey } of photos) await removeBytes(fileStore, storageKey);
    const ids = photos.map(({ id }) => id);
    await db.delete(files).where(isAnyOf(files.id, ids));
    yield { photos: photos.length, positions: 0 };
  } while (photos.length === BATCH);
}

async function applyRetentionOf(context: Context, company: typeof companies.$inferSelect) {
  const { id: companyId, timezone, retentionMonths } = company;
  if (retentionMonths === null) return;
  const now = context.clock.now();
  const firstKept = addMonthsToDate(localDateOf(now, timezone), -retentionMonths);
  const before = new Date(instantOf(firstKept, '00:00', timezone));

  const erased = { photos: 0, positions: 0 };
  try {
    for (const erase of [erasePositions, erasePhotos]) {
      for await (const { photos, positions } of erase(context, companyId, before)) {
        erased.photos += photos;
        erased.positions += positions;
      }
    }
  } finally {
    if (erased.photos + erased.positions > 0) {
      await context.db.insert(changeLog).values({
        companyId,
        at: new Date(now),
        authorName: 'Prumo',
        subject: 'evidence',
        action: 'removed',
        to: addDays(firstKept, -1),
        changes: {
          erasedPhotos: { from: null, to: erased.photos },
          erasedPositions: { from: null, to: erased.positions },
        },
        ownHours: false,
      });
    }
  }
}

/** Erases the photos and positions that are older than each company keeps them. No hash covers them. */
export const applyRetention: Job = {
  name: 'apply-retention',
  schedule: '40 5 * * *',
  priority: 20,
  async run(context) {
    for (const company of await context.db.select().from(companies)) {
      await applyRetentionOf(context, company);
    }
  },
};
