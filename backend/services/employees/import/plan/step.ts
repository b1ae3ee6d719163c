import { randomUUID } from 'node:crypto';
import type { MessageCode, MessageValues } from '@prumo/core/contracts/messages/index';
import type { ImportField } from '@prumo/core/contracts/employees/import';
import type { LocalDate } from '@prumo/core/time/units';
import { folded } from '@prumo/core/folded';
import type { Actor } from '../../../actor';
import type { Context } from '../../../context';
import { pinHashOf } from '../../identifiers';
import type { RowValues } from '../file/cells';
import type { StaffRow } from '../file/rows';
import type { Directory, Named, StoredEmployee } from './directory';

export interface ImportContext {
  context: Context;
  actor: Actor;
  directory: Directory;
  effectiveFrom: LocalDate;
}

const links = ['team', 'position', 'shift'] as const;

/** What one row asks for. It is carried out unless the row has problems. */
export interface RowStep extends Partial<Record<(typeof links)[number], Named>> {
  row: StaffRow;
  id: string;
  /** Without one, the row is a new employee. */
  person?: StoredEmployee;
  /** The row's values that are not stored already. */
  changes: RowValues;
}

export function refuse(
  row: StaffRow,
  field: ImportField,
  code: MessageCode,
  values?: MessageValues,
) {
  if (!row.problems.some((problem) => problem.field === field))
    row.problems.push({ field, code, values });
}

export const isLeaver = ({ values }: StaffRow) =>
  values.terminatedOn !== undefined || values.status === 'left';

const DEFAULT_TEAM = { pt: 'Geral', en: 'General' };

/** People are known by CPF. Someone who left can share it with their rehire, but not the registration. */
function personOf({ cpf = '', registration = '' }: RowValues, directory: Directory) {
  const registered = directory.byRegistration.get(registration);
  return registered?.cpf === cpf ? registered : directory.activeByCpf.get(cpf);
}

/** A stored person in the terms of a sheet. */
export const storedValuesOf = (
  person: StoredEmployee,
): Partial<Record<ImportField, string | number | null>> => ({
  ...person,
  team: person.teamName,
  position: person.positionTitle,
  shift: person.shiftName,
  openingBalance: person.openingBalanceMin ?? 0,
  pin: person.pinHash,
  status: person.active ? 'employed' : 'left',
});

function changesTo(
  person: StoredEmployee,
  values: RowValues,
  { context, actor }: ImportContext,
): RowValues {
  const stored = storedValuesOf(person);
  const isStored = (field: ImportField, value: string) => {
    const kept = String(stored[field] ?? '');
    if (field === 'pin') return pinHashOf(context, actor.companyId, person.id, value) === kept;
    // A spreadsheet that opens and saves an export drops the zeros of 00042.
    if (field === 'registration' && value === kept.replace(/^0+/, '')) return true;
    return links.some((link) => link === field) ? folded(value) === folded(kept) : value === kept;
  };
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !isStored(field as ImportField, String(value)),
    ),
  );
}

function findLinks(step: RowStep, directory: Directory) {
  for (const link of links) {
    const name = step.changes[link];
    if (!name) continue;
    const key = folded(name);
    if (link !== 'shift' && !directory[link].has(key))
      directory[link].set(key, { id: randomUUID(), name, active: true, isNew: true });
    step[link] = directory[link].get(key);
    if (!step[link]?.active)
      refuse(step.row, link, step[link] ? 'inactive_choice' : 'import_unknown_shift');
  }
}

export function stepOf(row: StaffRow, importing: ImportContext): RowStep {
  const { cnpj, ...values } = row.values;
  const { status, openingBalance, ...details } = values;
  const person = personOf(values, importing.directory);
  const changes = person
    ? changesTo(person, values, importing)
    : {
        ...details,
        team: details.team ?? DEFAULT_TEAM[importing.actor.language],
        ...(openingBalance && { openingBalance }),
      };
  const step = { row, id: person?.id ?? randomUUID(), person, changes };
  findLinks(step, importing.directory);
  return step;
}
