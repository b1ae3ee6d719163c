import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { LocalDate } from '../../time/units';
import type { BankMovement, RatedCredit } from '../hours/bank/movements';
import { addAtRate, type BankPosition, type Credit } from '../hours/bank/position';

export type TransferLine = Pick<BankMovement, 'minutes' | 'rates' | 'expiresOn'>;

function lineOf(credits: RatedCredit[], sign: 1 | -1, expiresOn: LocalDate | null): TransferLine {
  const rates: RatedCredit[] = [];
  for (const credit of credits) addAtRate(rates, credit);
  return { minutes: sign * sumBy(rates, ({ minutes }) => minutes), rates, expiresOn };
}

const movesSomething = ({ minutes }: TransferLine) => minutes !== 0;

/** What empties a bank. */
export const linesOut = ({ due, credits, debtMin }: BankPosition): TransferLine[] =>
  [lineOf([...due, ...credits], -1, null), { minutes: debtMin, rates: [], expiresOn: null }].filter(
    movesSomething,
  );

/** Hours with no premium are a moved debt that has since shrunk, so they are the first to pay it off. */
const plainFirst = (credits: Credit[]) => sortBy(credits, [({ percent }) => percent > 0]);

/** What rebuilds it elsewhere on a date, with a line for each date of expiry. */
export const linesIn = ({ due, credits, debtMin }: BankPosition, date: LocalDate): TransferLine[] =>
  [
    lineOf(due, 1, date),
    ...Object.entries(groupBy(plainFirst(credits), ({ expiresOn }) => expiresOn)).map(
      ([expiresOn, alike]) => lineOf(alike, 1, expiresOn),
    ),
    { minutes: -debtMin, rates: [], expiresOn: null },
  ].filter(movesSomething);
