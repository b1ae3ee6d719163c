import { fileSizes } from '@prumo/core/contracts/files';
import { addDays, addMonthsToDate } from '@prumo/core/time/calendar';
import { instantOf, localDateOf } from '@prumo/core/time/zone';
import { and, eq, gte, lt } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { changeLog } from '../../models/change-log';
import { companies } from '../../models/companies';
import { files } from '../../models/files';
import { punchEvidence, punches } from '../../models/ledger';
import type { Context } from '../context';
import { isUploadOf } from '../files/ownership';
import { storageKeyOf } from '../files/renditions';
import type { Job } from '../job-queue';

const BATCH = 500;

/** Bytes go before rows, so a run that is cut short leaves nothing that the next cannot find. */
async function erasePhotos({ db, fileStore }: Context, photos: (typeof files.$inferSelect)[]) {
  for (const { storageKey } of photos) {
    await Promise.all(fileSizes.map((size) => fileStore.remove(storageKeyOf(storageKey, size))));
  }
  await db.delete(files).where(
    isAnyOf(
      files.id,
      photos.map(({ id }) => id),
    ),
  );
}

async function* eraseEvidence(context: Context, companyId: string, before: Date) {
  const { db } = context;
  let since: Date | undefined = new Date(0);
  while (since) {
    const batch = await selectEvidence(context, companyId, since, before);
    const photos = batch.flatMap(({ photo }) => photo ?? []);
    await erasePhotos(context, photos);
    await db.delete(punchEvidence).where(
      isAnyOf(
        punchEvidence.punchId,
        batch.map(({ id }) => id),
      ),
    );
    yield { photos: photos.length, positions: batch.filter(({ lat }) => lat !== null).length };
    since = batch[BATCH - 1]?.at;
  }
}

const selectEvidence = ({ db }: Context, companyId: string, since: Date, before: Date) =>
  db
    .select({ id: punches.id, at: punches.at, lat: punchEvidence.lat, photo: files })
    .from(punches)
    .innerJoin(punchEvidence, eq(punchEvidence.punchId, punches.id))
    .leftJoin(
      files,
      isUploadOf('photo', {
        fileId: punchEvidence.photoFileId,
        accountId: punches.accountId,
        companyId,
      }),
    )
    .where(and(eq(punches.companyId, companyId), gte(punches.at, since), lt(punches.at, before)))
    .orderBy(punches.at)
    .limit(BATCH);

/** Photos that were uploaded for a punch that was then refused, or never came. */
async function* eraseStrayPhotos(context: Context, companyId: string, before: Date) {
  const isOld = and(
    eq(files.companyId, companyId),
    eq(files.purpose, 'photo'),
    lt(files.createdAt, before),
  );
  let photos;
  do {
    photos = await context.db.select().from(files).where(isOld).limit(BATCH);
    await erasePhotos(context, photos);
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
    for (const erase of [eraseEvidence, eraseStrayPhotos]) {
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
