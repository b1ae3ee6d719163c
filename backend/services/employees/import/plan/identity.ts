import { folded } from '@prumo/core/folded';
import type { RowValues } from '../file/cells';
import type { Directory, StoredEmployee } from './directory';

/** A spreadsheet that opens and saves a file drops the zeros of 00042. */
export const withoutZeros = (registration: string) => registration.replace(/^0+(?=\d+$)/, '');

const hasRegistration = (person: StoredEmployee, registration: string) =>
  withoutZeros(person.registration) === withoutZeros(registration);

/**
 * People are known by CPF, and one person's employments by registration. A leaver's CPF makes a new
 * employee only with another registration and a hiring date after their last day.
 */
export function personOf({ cpf = '', registration, hiredOn }: RowValues, directory: Directory) {
  const employments = directory.byCpf[cpf] ?? [];
  return (
    employments.find((one) => one.registration === registration) ??
    employments.find((one) => registration && hasRegistration(one, registration)) ??
    employments.find((one) => one.hiredOn === hiredOn) ??
    employments.find(({ active }) => active) ??
    employments.find(({ terminatedOn }) => !(hiredOn && terminatedOn && hiredOn > terminatedOn))
  );
}

/** A surname gained or lost leaves a name the same. */
export function isSameName(first: string, second: string) {
  const [a, b] = [folded(first).split(' '), folded(second).split(' ')];
  const holds = (all: string[], some: string[]) => some.every((word) => all.includes(word));
  return a[0] === b[0] && (holds(a, b) || holds(b, a));
}

/** The holder of the row's CPF, if the rest of the row seems to describe somebody else. */
export function doubtedHolder(
  values: RowValues,
  person: StoredEmployee | undefined,
  directory: Directory,
) {
  const { cpf = '', name, registration, hiredOn } = values;
  const holder = person ?? directory.byCpf[cpf]?.[0];
  if (!holder) return undefined;
  const isRegistered = registration !== undefined && hasRegistration(holder, registration);
  if (name && !isSameName(name, holder.name) && !isRegistered) return holder;
  const differences = [
    name &&
      folded(name) !== folded(holder.name) &&
      !(isRegistered && isSameName(name, holder.name)),
    registration && !isRegistered,
    hiredOn && hiredOn !== holder.hiredOn,
  ];
  return person && differences.filter(Boolean).length > 1 ? holder : undefined;
}
