import { pick } from 'es-toolkit/object/pick';
import { insertMany } from '../../../data/bulk';
import type { Transaction } from '../../../data/database';
import { refuseConflicts } from '../../../data/errors';
import { positions, teams } from '../../../models/employees';
import type { Actor } from '../../actor';
import { insertEmployees, type NewEmployee } from '../add';
import { editEmployee } from '../change';
import { inviteEmployees } from '../invite';
import { writeVacationOpenings } from '../vacation-openings';
import { postBankEntries, type NewBankEntry } from '../../hours/bank/post-entries';
import { appendRecords } from '../../ledger/records';
import { logChanges, type LoggedChange } from '../../change-log/write';
import type { HoursTransaction } from '../../hours/change-hours';
import { openingDateOf } from './plan/checks';
import type { Named } from './plan/directory';
import type { Plan } from './plan/plan';
import type { ImportContext, RowStep } from './plan/step';
import { writeInTurns } from './turns';
import { updatePeople, type Edit } from './update-people';

const OPENING_REASON = {
  pt: 'Saldo trazido da planilha de colaboradores',
  en: 'Balance brought in from the staff sheet',
};

async function createLinks(tx: Transaction, actor: Actor, { newTeams, newPositions }: Plan) {
  const { companyId } = actor;
  await insertMany(
    tx,
    teams,
    newTeams.map(({ id, name }) => ({ id, companyId, name })),
  );
  await insertMany(
    tx,
    positions,
    newPositions.map(({ id, name }) => ({ id, companyId, title: name })),
  );
  const created =
    (subject: LoggedChange['subject']) =>
    ({ id, name }: Named): LoggedChange => ({
      subject,
      action: 'created',
      subjectId: id,
      subjectName: name,
    });
  await logChanges(tx, actor, [
    ...newTeams.map(created('team')),
    ...newPositions.map(created('position')),
  ]);
}

function newEmployeeOf(step: RowStep): NewEmployee[] {
  const { id, person, changes, team, position, shift, agreement } = step;
  const { name, cpf, registration, hiredOn, role = 'employee' } = changes;
  if (person || !name || !cpf || !registration || !hiredOn || !team) return [];
  const optional = pick(changes, [
    'email',
    'pis',
    'pin',
    'nfcTagId',
    'trackedFrom',
    'regime',
    'birthDate',
    'sex',
  ]);
  const links = {
    teamId: team.id,
    positionId: position?.id,
    shiftId: shift?.id,
    agreementId: agreement?.id,
  };
  return [{ id, name, cpf, registration, hiredOn, role, ...optional, ...links }];
}

function openingEntryOf(
  { id, person, changes }: RowStep,
  importing: ImportContext,
): NewBankEntry[] {
  const { openingBalance: minutes, name: employeeName = person?.name } = changes;
  if (!minutes || !employeeName) return [];
  const entry = {
    date: openingDateOf(importing),
    expiresOn: changes.openingExpiry,
    percent: changes.openingPercent,
    reason: OPENING_REASON[importing.actor.language],
  };
  return [{ ...entry, employeeId: id, employeeName, origin: 'opening', minutes }];
}

function vacationOpeningOf({ id, person, changes }: RowStep, importing: ImportContext) {
  const { vacationDays: days, name = person?.name } = changes;
  if (days === undefined || !name) return [];
  return [{ employeeId: id, name, date: openingDateOf(importing), days }];
}

const isEdit = (step: RowStep): step is Edit =>
  step.person !== undefined && Object.keys(step.changes).length > 0;

/** Of those working their notice. It returns the ledger's records, to append last. */
async function setLastDays(tx: HoursTransaction, importing: ImportContext, steps: RowStep[]) {
  const { context, actor } = importing;
  const records = [];
  for (const {
    id,
    changes: { terminatedOn },
  } of steps) {
    if (!terminatedOn) continue;
    const leaving = await editEmployee(context, tx, actor, id, { active: false, terminatedOn });
    records.push(...leaving.records);
  }
  return records;
}

/** Returns how many people it invited. */
export async function applyPlan(
  tx: HoursTransaction,
  importing: ImportContext,
  plan: Plan,
  invite: boolean,
) {
  const { context, actor } = importing;
  const { accepted } = plan;
  await createLinks(tx, actor, plan).catch(
    refuseConflicts({
      teams_name: ['name_taken', 'team'],
      positions_name: ['name_taken', 'position'],
    }),
  );
  // Edits go first, since a newcomer may take a value that somebody gives up.
  const edited = await updatePeople(tx, importing, accepted.filter(isEdit));
  const added = await writeInTurns(accepted, async (steps) => {
    const records = await insertEmployees(context, tx, actor, steps.flatMap(newEmployeeOf));
    await postBankEntries(
      tx,
      actor,
      steps.flatMap((step) => openingEntryOf(step, importing)),
    );
    await writeVacationOpenings(
      tx,
      actor,
      steps.flatMap((step) => vacationOpeningOf(step, importing)),
    );
    return records;
  });
  const leaving = await setLastDays(tx, importing, accepted);
  const invited = invite ? await inviteEmployees(tx, actor, plan.invitableIds) : 0;
  await appendRecords(tx, actor, [...edited, ...added, ...leaving]);
  return invited;
}
