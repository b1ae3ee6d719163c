import type { ImportField } from '@prumo/core/contracts/employees/import';
import { earlierOf } from '@prumo/core/time/calendar';
import { formatBalance } from '@prumo/core/time/minutes';
import type { LocalDate } from '@prumo/core/time/units';
import { folded } from '@prumo/core/folded';
import { daysBetweenStarts, tooEarlyStart } from '../../employment-dates';
import { isLeaver, refuse, type ImportContext, type RowStep } from './step';

const NEEDED_TO_CREATE = ['name', 'cpf', 'registration', 'hiredOn'] as const;

export const openingDateOf = ({ effectiveFrom, actor }: ImportContext) =>
  earlierOf(effectiveFrom, actor.today);

/** The first day that the row's hiring or tracking date brings in or takes out. */
const firstRetrackedDay = ({ person, changes }: RowStep) =>
  person
    ? daysBetweenStarts(person, { ...person, ...changes }, person.firstPunchOn)?.from
    : changes.trackedFrom;

function checkCompleteness({ row, person }: RowStep) {
  for (const field of person ? [] : NEEDED_TO_CREATE) {
    if (row.values[field] === undefined)
      refuse(row, field, field in row.cells ? 'required' : 'import_column_missing');
  }
}

function checkOwnRecord(step: RowStep, { actor, directory, effectiveFrom }: ImportContext) {
  const { row, id, person, changes } = step;
  if (id === actor.employeeId && changes.role) refuse(row, 'role', 'import_own_role');
  if (row.values.cpf !== actor.cpf || directory.mayChangeOwnHours) return;
  if (changes.openingBalance) refuse(row, 'openingBalance', 'own_hours');
  if (!person) return;
  if (changes.shift && effectiveFrom < actor.today) refuse(row, 'shift', 'own_hours');
  if ((firstRetrackedDay(step) ?? actor.today) < actor.today)
    refuse(row, changes.trackedFrom ? 'trackedFrom' : 'hiredOn', 'own_hours');
}

function checkOpeningBalance({ row, person, changes }: RowStep, importing: ImportContext) {
  if (changes.openingBalance === undefined) return;
  if (person && person.openingBalanceMin !== null) {
    const balance = formatBalance(person.openingBalanceMin);
    refuse(row, 'openingBalance', 'import_has_opening', { balance });
  }
  const hiredOn = changes.hiredOn ?? person?.hiredOn;
  if (hiredOn && hiredOn > openingDateOf(importing))
    refuse(row, 'openingBalance', 'bank_entry_before_hiring', { hiredOn });
}

function checkStart({ row, person, changes }: RowStep, { actor }: ImportContext) {
  const fault = tooEarlyStart(actor.today, { ...person, ...changes }, person);
  if (fault) refuse(row, 'trackedFrom', 'tracked_too_early', fault);
}

/** The writes check this too, but there one row would fail the whole file. */
function checkClosedMonths(step: RowStep, importing: ImportContext) {
  const { row, person, changes } = step;
  const presentTeam = person && importing.directory.team.get(folded(person.teamName));
  const to = [person, presentTeam, step.team]
    .flatMap((holder) => holder?.through ?? [])
    .sort()
    .pop();
  if (!to) return;
  const firstDays: [ImportField, LocalDate | undefined][] = [
    [changes.trackedFrom ? 'trackedFrom' : 'hiredOn', firstRetrackedDay(step)],
    [changes.team ? 'team' : 'shift', person && importing.effectiveFrom],
    ['openingBalance', openingDateOf(importing)],
  ];
  for (const [field, firstDay] of firstDays) {
    if (changes[field] && firstDay && firstDay <= to)
      refuse(row, field, 'import_closed_month', { to });
  }
}

/** A row that does not belong in this import needs no other remark. */
function checkBelonging({ row, person }: RowStep, { directory }: ImportContext) {
  const { cnpj = directory.cnpj, terminatedOn } = row.values;
  if (cnpj !== directory.cnpj) row.problems = [{ field: 'cnpj', code: 'import_other_cnpj' }];
  else if (isLeaver(row))
    row.problems = [{ field: terminatedOn ? 'terminatedOn' : 'status', code: 'import_leaver_row' }];
  else if (person?.active === false)
    row.problems = [{ field: 'registration', code: 'import_has_left' }];
}

export function checkStep(step: RowStep, importing: ImportContext) {
  if (Object.keys(step.changes).length === 0) return;
  checkCompleteness(step);
  checkOwnRecord(step, importing);
  checkOpeningBalance(step, importing);
  checkStart(step, importing);
  checkClosedMonths(step, importing);
  checkBelonging(step, importing);
}
