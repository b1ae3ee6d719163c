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
import { personOf, withoutZeros } from './identity';

export interface ImportContext {
  context: Context;
  actor: Actor;
  directory: Directory;
  effectiveFrom: LocalDate;
}

const links = ['team', 'position', 'shift', 'agreement'] as const;

/** These hold rules, so an import cannot create them from a name. */
const unknownCodes: Partial<Record<(typeof links)[number], MessageCode>> = {
  shift: 'import_unknown_shift',
  agreement: 'import_unknown_agreement',
};

/** What one row asks for. It is carried out unless the row has problems. */
export interface RowStep extends Partial<Record<(typeof links)[number], Named>> {
  row: StaffRow;
  id: string;
  /** Without one, the row is a new employee. */
  person?: StoredEmployee;
  /** The row's values that are not stored already. */
  changes: RowValues;
  /** The row says so, whatever is stored. */
  hasLeft: boolean;
  /** The row is of another CNPJ. */
  isElsewhere: boolean;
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

const DEFAULT_TEAM = { pt: 'Geral', en: 'General' };

/** A stored person in the terms of a sheet. */
export const storedValuesOf = (
  person: StoredEmployee,
): Partial<Record<ImportField, string | number | null>> => ({
  ...person,
  team: person.teamName,
  position: person.positionTitle,
  shift: person.shiftName,
  agreement: person.agreementName,
  openingBalance: person.openingBalance ?? 0,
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
    // Someone working their notice is listed as employed by some systems, and as gone by others.
    if (field === 'status' && person.isEmployed && person.terminatedOn) return true;
    if (field === 'registration' && value === withoutZeros(kept)) return true;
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
    const unknown = unknownCodes[link];
    if (!unknown && !directory[link].has(key))
      directory[link].set(key, { id: randomUUID(), name, active: true, isNew: true });
    step[link] = directory[link].get(key);
    if (step[link]?.active === false) refuse(step.row, link, 'inactive_choice');
    if (unknown && !step[link]) refuse(step.row, link, unknown);
  }
}

/** Only a credit has an expiry and a rate. */
function personalValuesOf(
  { values: { cnpj, ...values } }: StaffRow,
  person?: StoredEmployee,
): RowValues {
  const { openingExpiry, openingPercent, ...others } = values;
  return (values.openingBalance ?? person?.openingBalance ?? 0) > 0 ? values : others;
}

export function stepOf(row: StaffRow, importing: ImportContext): RowStep {
  const { actor, directory } = importing;
  const person = personOf(row.values, directory);
  const values = personalValuesOf(row, person);
  const { status, openingBalance, ...details } = values;
  const changes = person
    ? changesTo(person, values, importing)
    : {
        ...details,
        team: details.team ?? DEFAULT_TEAM[actor.language],
        ...(openingBalance && { openingBalance }),
      };
  const step = {
    row,
    id: person?.id ?? randomUUID(),
    person,
    changes,
    hasLeft: status === 'left' || (values.terminatedOn ?? actor.today) < actor.today,
    isElsewhere: (row.values.cnpj ?? directory.cnpj) !== directory.cnpj,
  };
  findLinks(step, directory);
  return step;
}
