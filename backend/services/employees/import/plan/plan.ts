import type { StaffRow } from '../file/rows';
import { mapInTurns } from '../turns';
import { checkStep } from './checks';
import type { Named } from './directory';
import { isAccepted, refusePayrollCodes, refuseRepeats, refuseTaken } from './duplicates';
import { stepOf, type ImportContext, type RowStep } from './step';

export interface Plan {
  /** One for each row. */
  steps: RowStep[];
  accepted: RowStep[];
  newTeams: Named[];
  newPositions: Named[];
  /** Those of the file who will have an e-mail that was never invited. */
  invitableIds: string[];
}

const isInvitable = ({ person, changes }: RowStep) =>
  !person?.hasAccount &&
  (changes.email ?? (person?.isEmployed && person.email && !person.invitedAt));

/** Decides every row without writing, so that the preview and the import cannot differ. */
export async function planImport(rows: StaffRow[], importing: ImportContext): Promise<Plan> {
  const steps = await mapInTurns(rows, (row) => stepOf(row, importing));
  refuseRepeats(steps);
  await mapInTurns(steps, (step) => checkStep(step, importing));
  refusePayrollCodes(steps, importing.directory.people);
  refuseTaken(steps, importing.directory.people);

  const accepted = steps.filter(isAccepted);
  const toCreate = (link: 'team' | 'position') =>
    [...new Set(accepted.flatMap((step) => step[link] ?? []))].filter(({ isNew }) => isNew);
  return {
    steps,
    accepted,
    newTeams: toCreate('team'),
    newPositions: toCreate('position'),
    invitableIds: accepted.filter(isInvitable).map(({ id }) => id),
  };
}
