import { groupBy } from 'es-toolkit/array/groupBy';
import type { StoredEmployee } from './directory';
import { isSameName, withoutZeros } from './identity';
import { refuse, type RowStep } from './step';

const takenCodes = {
  cpf: 'cpf_taken',
  registration: 'registration_taken',
  pis: 'pis_taken',
  email: 'employee_email_taken',
  nfcTagId: 'tag_taken',
} as const;

type UniqueField = keyof typeof takenCodes;
type UniqueValues = Partial<Record<UniqueField, string | null>>;

const uniqueFields = Object.keys(takenCodes) as UniqueField[];

const claimsOf = (values: UniqueValues) =>
  uniqueFields.flatMap((field) => {
    const value = values[field];
    if (!value) return [];
    return { field, key: `${field} ${field === 'registration' ? withoutZeros(value) : value}` };
  });

const claimsByKey = (steps: RowStep[], valuesOf: (step: RowStep) => UniqueValues) =>
  groupBy(
    steps.flatMap((step) => claimsOf(valuesOf(step)).map((claim) => ({ ...claim, step }))),
    ({ key }) => key,
  );

export const isAccepted = ({ row }: RowStep) => row.problems.length === 0;

const belongs = ({ hasLeft, isElsewhere }: RowStep) => !hasLeft && !isElsewhere;

/** A row of someone's earlier employment, or of one at another branch, rightly repeats their CPF. */
const isRival = (other: RowStep, { row }: RowStep) =>
  other.row !== row &&
  (belongs(other) || !isSameName(other.row.values.name ?? '', row.values.name ?? ''));

/** Nothing tells which of two rows has the right value, so both are held back. */
export function refuseRepeats(steps: RowStep[]) {
  const claimed = claimsByKey(steps, (step) =>
    belongs(step) ? step.row.values : { cpf: step.row.values.cpf },
  );
  for (const claims of Object.values(claimed)) {
    // Those that belong come first, which keeps the search short when a value fills a column.
    claims.sort((a, b) => Number(belongs(b.step)) - Number(belongs(a.step)));
    for (const { field, step } of claims) {
      if (!belongs(step) || (field !== 'cpf' && !step.changes[field])) continue;
      const rival = claims.find((other) => isRival(other.step, step));
      if (rival) refuse(step.row, field, 'import_repeated_value', { row: rival.step.row.number });
    }
  }
}

/**
 * Refuses a value that a stored person still holds after the import. One that they give up is free,
 * so two people can swap; but if their own row is then refused they keep it, which can refuse another.
 */
export function refuseTaken(steps: RowStep[], people: StoredEmployee[]) {
  const stepsById = new Map(steps.filter(isAccepted).map((step) => [step.id, step]));
  const claimed = claimsByKey(steps.filter(belongs), ({ changes }) => changes);
  const holders = [...people];
  for (const holder of holders) {
    const own = stepsById.get(holder.id);
    const held = holder.isEmployed ? holder : { registration: holder.registration };
    for (const { field, key } of claimsOf(held)) {
      if (own?.changes[field] && isAccepted(own)) continue;
      for (const { step } of claimed[key] ?? []) {
        if (step.id === holder.id) continue;
        if (step.person && isAccepted(step)) holders.push(step.person);
        refuse(step.row, field, takenCodes[field]);
      }
    }
  }
}

/** As `assertCodesDistinct` would, but there one row would fail the whole file. */
export function refusePayrollCodes(steps: RowStep[], people: StoredEmployee[]) {
  const asPayrollReads = (code: string) => code.replace(/^0+/, '');
  const holders = new Map(
    people.flatMap(({ payrollCode, cpf }) =>
      payrollCode ? [[asPayrollReads(payrollCode), cpf] as const] : [],
    ),
  );
  for (const { row, person, changes } of steps.filter(belongs)) {
    if (!changes.registration || person?.payrollCode) continue;
    const holder = holders.get(asPayrollReads(changes.registration));
    if (holder && holder !== row.values.cpf) refuse(row, 'registration', 'payroll_code_taken');
  }
}
