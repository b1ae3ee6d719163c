import { eq } from 'drizzle-orm';
import { accounts, memberships } from '../../models/auth';
import { rosterCells } from '../../models/rosters';
import { storedPlans } from '../../models/schedules/calendar';
import { notices } from '../../models/notices';
import { vacationOpenings, vacations } from '../../models/vacations';
import { changeLog } from '../../models/change-log';
import { clockLinks } from '../../models/clocks';
import { files } from '../../models/files';
import { postedBankEntries } from '../../models/hours';
import { annulments, punchEvidence, punches } from '../../models/ledger';
import { agreements } from '../../models/agreements';
import { dayTreatments } from '../../models/treatment';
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
import { zipOf } from '../../plumbing/zip';
import { readEmployee } from '../employees/read';
import { logOpening } from '../files/open-document';
import { isUploadOf } from '../files/ownership';
import { storageKeyOf } from '../files/renditions';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { dayColumns, daysIn, type Settled } from '../hours/settled-days';
import { readRequestsAbout } from '../rosters/requests/records';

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
    'day-treatments': [dayTreatments, dayTreatments.createdAt],
    'clock-ids': [clockLinks, clockLinks.workerId],
    'punch-moves': [punchMoves, punchMoves.position],
    'bank-entries': [postedBankEntries, postedBankEntries.position],
    vacations: [vacations, vacations.start],
    'vacation-opening': [vacationOpenings, vacationOpenings.date],
    notices: [notices, notices.createdAt],
    'plan-changes': [storedPlans, storedPlans.date],
    'roster-days': [rosterCells, rosterCells.date],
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

const jsonEntry = (subject: string, rows: unknown) => ({
  name: `${subject}.json`,
  content: Buffer.from(JSON.stringify(rows, null, 2)),
});

/** Each file is read only when its turn comes, so years of photos never sit in memory together. */
async function* entriesOf({ fileStore }: Context, records: object, stored: StoredFile[]) {
  for (const [subject, rows] of Object.entries(records)) yield jsonEntry(subject, rows);
  const missing = [];
  for (const [name, { storageKey }] of new Map(stored.map((file) => [pathOf(file), file]))) {
    const key = storageKeyOf(storageKey, 'full');
    if (await fileStore.has(key))
      yield { name, content: await fileStore.get(key), compress: false };
    else missing.push(name);
  }
  if (missing.length > 0) yield jsonEntry('missing-files', missing);
}

const archiveOf = (
  context: Context,
  actor: Actor,
  records: object,
  stored: StoredFile[],
): Download => ({
  filename: `${FILE_NAME[actor.language]}-${actor.today}.zip`,
  contentType: 'application/zip',
  content: zipOf(entriesOf(context, records, stored), new Date(actor.now)),
});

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
    'plan-requests': await readRequestsAbout(db, id),
    changes: (await readChanges(context, id)).map(withoutReopeningReason),
  };
  for (const [subject, [table, order]] of Object.entries(plainTablesIn(db))) {
    records[subject] = await db.select().from(table).where(eq(table.employeeId, id)).orderBy(order);
  }
  const documents = [...requested, ...(await readScans(context, id))].flatMap(
    ({ file }) => file ?? [],
  );
  await logOpening(context, actor, documents, { employeeId: id });
  const photos = punched.flatMap(({ file }) => file ?? []);
  return archiveOf(context, actor, records, [...photos, ...documents]);
}

/** Of a member who is not an employee, only the account is held. */
export async function exportOwnData(context: Context, actor: Actor) {
  if (actor.employeeId) return exportEmployeeData(context, actor, actor.employeeId);
  const [account] = await context.db
    .select(accountDetails)
    .from(accounts)
    .where(eq(accounts.id, actor.accountId));
  return archiveOf(context, actor, { account: { ...account, cpf: actor.cpf } }, []);
}
