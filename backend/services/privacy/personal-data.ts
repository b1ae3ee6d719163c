import { PassThrough, Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import { accounts, memberships } from '../../models/auth';
import { planChanges } from '../../models/schedules/calendar';
import { notices } from '../../models/notices';
import { vacationOpenings, vacations } from '../../models/vacations';
import { changeLog } from '../../models/change-log';
import { files } from '../../models/files';
import { postedBankEntries } from '../../models/hours';
import { annulments, punchEvidence, punches } from '../../models/ledger';
import { agreements } from '../../models/agreements';
import { punchMoves } from '../../models/punch-moves';
import { assignments, teams } from '../../models/employees';
import { seals, signatures } from '../../models/closing';
import { requests } from '../../models/requests';
import { shifts } from '../../models/schedules/shifts';
import { refusedPunches } from '../../models/terminals';
import type { Actor } from '../actor';
import { withoutReopeningReason } from '../change-log/read';
import { readCompany } from '../company/companies';
import type { Context } from '../context';
import type { Download } from '../../plumbing/download';
import { readEmployee } from '../employees/read';
import { isUploadOf } from '../files/ownership';
import { storageKeyOf } from '../files/renditions';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { dayColumns, daysIn, type Settled } from '../hours/settled-days';

type StoredFile = typeof files.$inferSelect;

const pathOf = ({ id, purpose, contentType }: StoredFile) =>
  `${purpose}s/${id}.${contentType === 'image/jpeg' ? 'jpg' : 'pdf'}`;

const { name, email, language, createdAt } = accounts;
const accountDetails = { name, email, language, createdAt };

/** Every other table that holds something about one employee, and the order to read it in. */
const plainTablesIn = (db: Settled) =>
  ({
    days: [daysIn(db), dayColumns.date],
    'refused-punches': [refusedPunches, refusedPunches.at],
    'punch-moves': [punchMoves, punchMoves.position],
    'bank-entries': [postedBankEntries, postedBankEntries.position],
    vacations: [vacations, vacations.start],
    'vacation-opening': [vacationOpenings, vacationOpenings.date],
    notices: [notices, notices.createdAt],
    'plan-changes': [planChanges, planChanges.date],
    'closed-months': [seals, seals.month],
    signatures: [signatures, signatures.signedAt],
  }) as const;

const readPunches = ({ db }: Context, employeeId: string) =>
  db
    .select({
      punch: punches,
      evidence: punchEvidence,
      annulmentReason: annulments.reason,
      file: files,
    })
    .from(punches)
    .leftJoin(annulments, eq(annulments.punchId, punches.id))
    .leftJoin(punchEvidence, eq(punchEvidence.punchId, punches.id))
    .leftJoin(files, isUploadOf('photo', { ...punches, fileId: punchEvidence.photoFileId }))
    .where(eq(punches.employeeId, employeeId))
    .orderBy(punches.at);

const readRequests = ({ db }: Context, employeeId: string) =>
  db
    .select({ request: requests, file: files })
    .from(requests)
    .leftJoin(
      files,
      isUploadOf('document', {
        companyId: requests.companyId,
        accountId: requests.authorId,
        fileId: requests.docFileId,
      }),
    )
    .where(eq(requests.employeeId, employeeId))
    .orderBy(requests.createdAt);

const readScans = ({ db }: Context, employeeId: string) =>
  db
    .select({ file: files })
    .from(signatures)
    .innerJoin(files, eq(files.id, signatures.scanFileId))
    .where(eq(signatures.employeeId, employeeId));

const readPlacements = ({ db }: Context, employeeId: string) =>
  db
    .select({
      from: assignments.effectiveFrom,
      team: teams.name,
      shift: shifts.name,
      agreement: agreements.name,
      regime: assignments.regime,
    })
    .from(assignments)
    .innerJoin(teams, eq(teams.id, assignments.teamId))
    .leftJoin(shifts, eq(shifts.id, assignments.shiftId))
    .leftJoin(agreements, eq(agreements.id, assignments.agreementId))
    .where(eq(assignments.employeeId, employeeId))
    .orderBy(assignments.effectiveFrom);

const readChanges = ({ db }: Context, employeeId: string) =>
  db
    .select()
    .from(changeLog)
    .where(eq(changeLog.employeeId, employeeId))
    .orderBy(changeLog.position);

const FILE_NAME = { pt: 'dados-pessoais', en: 'personal-data' };

/** Each file is read only when its turn comes, so years of photos never sit in memory together. */
function archiveOf(
  { fileStore }: Context,
  actor: Actor,
  records: object,
  stored: StoredFile[],
): Download {
  const zip = new ZipFile();
  const content = zip.outputStream.pipe(new PassThrough());
  const mtime = new Date(actor.now);
  for (const [subject, rows] of Object.entries(records)) {
    zip.addBuffer(Buffer.from(JSON.stringify(rows, null, 2)), `${subject}.json`, { mtime });
  }
  for (const [path, { storageKey }] of new Map(stored.map((file) => [pathOf(file), file]))) {
    zip.addReadStreamLazy(path, { mtime, compress: false }, (provide) => {
      fileStore.get(storageKeyOf(storageKey, 'full')).then(
        (bytes) => provide(null, Readable.from(bytes)),
        (error: Error) => content.destroy(error),
      );
    });
  }
  zip.end();
  return {
    filename: `${FILE_NAME[actor.language]}-${actor.today}.zip`,
    contentType: 'application/zip',
    content,
  };
}

export async function exportEmployeeData(context: Context, actor: Actor, id: string) {
  const { cursor, nfcTagId, qrToken, ...employee } = await readEmployee(context.db, actor, id);
  const db = await ensureSettled(context.db, actor, [id]);
  const [account] = await db
    .select(accountDetails)
    .from(accounts)
    .innerJoin(memberships, eq(memberships.accountId, accounts.id))
    .where(eq(memberships.employeeId, id));
  const [punched, requested] = [await readPunches(context, id), await readRequests(context, id)];

  const records: Record<string, unknown> = {
    account: account ?? null,
    employer: await readCompany(db, actor.companyId),
    employee: { ...employee, placements: await readPlacements(context, id) },
    punches: punched.map(({ punch, evidence, annulmentReason, file }) => ({
      ...punch,
      ...evidence,
      annulmentReason,
      photo: file && pathOf(file),
    })),
    requests: requested.map(({ request, file }) => ({
      ...request,
      document: file && pathOf(file),
    })),
    changes: (await readChanges(context, id)).map(withoutReopeningReason),
  };
  for (const [subject, [table, order]] of Object.entries(plainTablesIn(db))) {
    records[subject] = await db.select().from(table).where(eq(table.employeeId, id)).orderBy(order);
  }
  return archiveOf(
    context,
    actor,
    records,
    [...punched, ...requested, ...(await readScans(context, id))].flatMap(({ file }) => file ?? []),
  );
}

/** Of an admin who is not an employee, only the account is held. */
export async function exportOwnData(context: Context, actor: Actor) {
  if (actor.employeeId) return exportEmployeeData(context, actor, actor.employeeId);
  const [account] = await context.db
    .select(accountDetails)
    .from(accounts)
    .where(eq(accounts.id, actor.accountId));
  return archiveOf(context, actor, { account: { ...account, cpf: actor.cpf } }, []);
}
