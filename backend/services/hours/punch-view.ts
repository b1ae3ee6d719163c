import type { Punch, PunchEvent } from '@prumo/core/contracts/punches/punches';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { NO_CURSOR } from '../../data/paging';
import { isCounted } from '../../data/punch-status';
import { files } from '../../models/files';
import { settledDays } from '../../models/hours';
import { annulments, punchEvidence, punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import type { Context } from '../context';
import { isUploadOf } from '../files/ownership';
import { signedFileUrl } from '../files/signed-urls';
import type { Settled } from './settled-days';
import { isLeftOut } from './day-of-punch';

export interface PunchRow {
  punch: typeof punches.$inferSelect;
  evidence: typeof punchEvidence.$inferSelect | null;
  employeeName: string;
  annulmentReason: string | null;
  counted: boolean;
  hasPhoto: boolean;
  events: PunchEvent[];
}

/** Events that can come and go after the punch is stored. */
const derivedEvents: Partial<Record<PunchEvent, SQL>> = {
  late: sql`exists (select from ${settledDays} where ${settledDays.latePunchId} = ${punches.id})`,
  no_photo: sql`${punchEvidence.photoFileId} is not null and ${files.id} is null`,
  closed_period: isLeftOut,
};

/** A condition for `selectPunches`. */
export const hasEvent = (event: PunchEvent): SQL =>
  sql`(${event} = any(${punches.events}) or ${derivedEvents[event] ?? sql`false`})`;

const allEvents = sql<PunchEvent[]>`${punches.events} || array_remove(array[${sql.join(
  Object.entries(derivedEvents).map(([event, holds]) => sql`case when ${holds} then ${event} end`),
  sql`, `,
)}], null)`;

export const hasAnyEvent = sql`cardinality(${allEvents}) > 0`;

const selectRows = (db: Queryable, cursor = NO_CURSOR) =>
  db
    .select({
      cursor,
      punch: punches,
      evidence: punchEvidence,
      employeeName: employees.name,
      annulmentReason: annulments.reason,
      counted: isCounted,
      hasPhoto: sql<boolean>`${files.id} is not null`,
      events: allEvents,
    })
    .from(punches)
    .innerJoin(employees, eq(employees.id, punches.employeeId))
    .leftJoin(annulments, eq(annulments.punchId, punches.id))
    .leftJoin(punchEvidence, eq(punchEvidence.punchId, punches.id))
    .leftJoin(
      files,
      isUploadOf('photo', {
        fileId: punchEvidence.photoFileId,
        accountId: punches.accountId,
        companyId: punches.companyId,
      }),
    );

/** Punches with all that `presentPunch` shows. Add `where`, and a keyset's `cursor` to page. */
export const selectPunches = (db: Settled, cursor = NO_CURSOR) => selectRows(db, cursor);

/** A punch as it was first answered: before its day was settled, and so never late. */
export async function findAsRecorded(db: Queryable, condition: SQL | undefined) {
  const [row] = await selectRows(db).where(condition);
  return row && { ...row, events: row.events.filter((event) => event !== 'late') };
}

const NO_EVIDENCE = {
  lat: null,
  lng: null,
  accuracyM: null,
  address: null,
  site: null,
  distanceM: null,
  photoFileId: null,
};

export function presentPunch(context: Context, row: PunchRow): Punch {
  const { punch, employeeName, annulmentReason, counted, events } = row;
  const { lat, lng, accuracyM, address, site, distanceM, photoFileId } =
    row.evidence ?? NO_EVIDENCE;
  const photoId = row.hasPhoto ? photoFileId : null;
  return {
    id: punch.id,
    companyId: punch.companyId,
    employeeId: punch.employeeId,
    employeeName,
    nsr: punch.nsr,
    at: punch.at.toISOString(),
    receivedAt: punch.receivedAt.toISOString(),
    source: punch.source,
    method: punch.method,
    terminalId: punch.terminalId,
    clockSerial: punch.clockSerial,
    clockNsr: punch.clockNsr,
    hash: punch.hash,
    fiscalHash: punch.fiscalHash,
    status: annulmentReason === null ? 'valid' : 'annulled',
    counted,
    events,
    offSite: events.includes('off_site'),
    reason: punch.reason,
    annulmentReason,
    lat,
    lng,
    accuracyM,
    address,
    site,
    distanceM,
    photoFileId,
    photoUrl: photoId && signedFileUrl(context, photoId, 'full'),
    thumbnailUrl: photoId && signedFileUrl(context, photoId, 'thumbnail'),
  };
}
