import type { StoredEmployee } from './directory';
import { isLeaver, refuse, type RowStep } from './step';

const takenCodes = {
  cpf: 'cpf_taken',
  registration: 'registration_taken',
  pis: 'pis_taken',
  email: 'employee_email_taken',
  nfcTagId: 'tag_taken',
} as const;

type UniqueField = keyof typeof takenCodes;

const uniqueFields = Object.keys(takenCodes) as UniqueField[];

const claimsOf = (values: Partial<Record<UniqueField, string | null>>) =>
  uniqueFields.flatMap((field) =>
    values[field] ? { field, key: `${field} ${values[field]}` } : [],
  );

export const isAccepted = ({ row }: RowStep) => row.problems.length === 0;

/** Of two rows with the same value, the first stands. */
export function refuseRepeats(steps: RowStep[], cnpj: string | null) {
  const firstRows = new Map<string, number>();
  for (const { row } of steps) {
    if (isLeaver(row) || (row.values.cnpj ?? cnpj) !== cnpj) continue;
    for (const { field, key } of claimsOf(row.values)) {
      const first = firstRows.get(key);
      if (first) refuse(row, field, 'import_repeated_value', { row: first });
      else firstRows.set(key, row.number);
    }
  }
}

/**
 * Refuses a value that a stored person still holds after the import. One that they give up is free,
 * so two people can swap; but if their own row is then refused they keep it, which can refuse another.
 */
export function refuseTaken(steps: RowStep[], people: StoredEmployee[]) {
  const accepted = steps.filter(isAccepted);
  const stepsById = new Map(accepted.map((step) => [step.id, step]));
  const claimants = new Map(
    accepted.flatMap((step) => claimsOf(step.changes).map(({ key }) => [key, step] as const)),
  );
  const holders = [...people];
  for (const holder of holders) {
    const own = stepsById.get(holder.id);
    const held = holder.active ? holder : { registration: holder.registration };
    for (const { field, key } of claimsOf(held)) {
      const claimant = claimants.get(key);
      if (!claimant || (own?.changes[field] && isAccepted(own))) continue;
      if (claimant.person && isAccepted(claimant)) holders.push(claimant.person);
      refuse(claimant.row, field, takenCodes[field]);
    }
  }
}
