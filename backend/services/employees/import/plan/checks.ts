import type { ImportField } from '@prumo/core/contracts/employees/import';
import { mostDaysEarnedBy } from '@prumo/core/rules/vacations/earning-years';
import { addMonthsToDate, earlierOf } from '@prumo/core/time/calendar';
import { formatBalance } from '@prumo/core/time/minutes';
import type { LocalDate } from '@prumo/core/time/units';
import { folded } from '@prumo/core/folded';
import { daysBetweenStarts, isBornTooLate, tooEarlyStart } from '../../employment-dates';
import { ENDS_UNFINISHED } from '../file/paged-report';
import { doubtedHolder } from './identity';
import { refuse, type ImportContext, type RowStep } from './step';

const NEEDED_TO_CREATE = ['name', 'cpf', 'registration', 'hiredOn'] as const;
const OPENING_FIELDS = ['openingBalance', 'openingExpiry', 'openingPercent'] as const;
const HOURS_FIELDS = ['shift', 'agreement', 'regime'] as const;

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
  if (changes.vacationDays) refuse(row, 'vacationDays', 'own_hours');
  if (!person) return;
  for (const field of HOURS_FIELDS) {
    if (changes[field] && effectiveFrom < actor.today) refuse(row, field, 'own_hours');
  }
  if ((firstRetrackedDay(step) ?? actor.today) < actor.today)
    refuse(row, changes.trackedFrom ? 'trackedFrom' : 'hiredOn', 'own_hours');
}

function checkOpeningBalance({ row, person, changes }: RowStep, importing: ImportContext) {
  const changed = OPENING_FIELDS.find((field) => field in changes);
  if (!changed) return;
  if (person && person.openingBalance !== null)
    refuse(row, changed, 'import_has_opening', { balance: formatBalance(person.openingBalance) });
  const hiredOn = changes.hiredOn ?? person?.hiredOn;
  if (hiredOn && hiredOn > openingDateOf(importing))
    refuse(row, 'openingBalance', 'bank_entry_before_hiring', { hiredOn });
}

function checkVacationDays({ row, person, changes }: RowStep, importing: ImportContext) {
  const { vacationDays, hiredOn = person?.hiredOn } = changes;
  if (vacationDays === undefined || !hiredOn) return;
  if (person && person.vacationDays !== null)
    refuse(row, 'vacationDays', 'import_has_vacation_days', { days: person.vacationDays });
  const date = openingDateOf(importing);
  const limit = mostDaysEarnedBy(hiredOn, date);
  if (vacationDays > limit) refuse(row, 'vacationDays', 'vacation_opening_too_large', { limit });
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
    [HOURS_FIELDS.find((field) => changes[field]) ?? 'team', person && importing.effectiveFrom],
    ['openingBalance', openingDateOf(importing)],
  ];
  for (const [field, firstDay] of firstDays) {
    if (changes[field] && firstDay && firstDay <= to)
      refuse(row, field, 'import_closed_month', { to });
  }
}

function checkIdentity({ row, person, changes }: RowStep, { directory }: ImportContext) {
  const holder = doubtedHolder(row.values, person, directory);
  if (holder) {
    const { name, registration, hiredOn } = holder;
    refuse(row, 'cpf', 'import_same_person', { name, registration, hiredOn });
  }
  const [given, stored] = [folded(changes.name ?? ''), folded(person?.name ?? '')];
  const isShortened = given !== '' && given !== stored && stored.startsWith(given);
  if (isShortened || ENDS_UNFINISHED.test(given)) refuse(row, 'name', 'import_name_cut');
}

function checkDates({ row, person, changes }: RowStep, { actor }: ImportContext) {
  if (changes.hiredOn && changes.hiredOn > addMonthsToDate(actor.today, 12))
    refuse(row, 'hiredOn', 'import_hired_far_ahead');
  if (isBornTooLate(changes.birthDate, changes.hiredOn ?? person?.hiredOn ?? actor.today))
    refuse(row, 'birthDate', 'born_after_hiring');
}

/** A stored last day may be a transfer's, and an admin may be the company's last. */
function checkLastDay({ row, person, changes }: RowStep) {
  const { terminatedOn, hiredOn = person?.hiredOn } = changes;
  if (!terminatedOn) return;
  if (person && (person.terminatedOn || person.role === 'admin'))
    refuse(row, 'terminatedOn', 'import_last_day_in_record');
  if (hiredOn && terminatedOn < hiredOn) refuse(row, 'terminatedOn', 'before_hiring');
}

/** A row that does not belong in this import needs no other remark. */
function checkBelonging({ row, person, hasLeft, isElsewhere }: RowStep) {
  const leftBy = row.values.terminatedOn ? 'terminatedOn' : 'status';
  if (isElsewhere) row.problems = [{ field: 'cnpj', code: 'import_other_cnpj' }];
  else if (hasLeft) row.problems = [{ field: leftBy, code: 'import_leaver_row' }];
  else if (person && !person.isEmployed) refuse(row, 'registration', 'import_has_left');
}

export function checkStep(step: RowStep, importing: ImportContext) {
  if (Object.keys(step.changes).length === 0) return;
  checkIdentity(step, importing);
  checkCompleteness(step);
  checkDates(step, importing);
  checkLastDay(step);
  checkOwnRecord(step, importing);
  checkOpeningBalance(step, importing);
  checkVacationDays(step, importing);
  checkStart(step, importing);
  checkClosedMonths(step, importing);
  checkBelonging(step);
}
