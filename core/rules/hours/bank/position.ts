import { sumBy } from 'es-toolkit/math/sumBy';
import type { LocalDate, Minutes } from '../../../time/units';
import type { BankMovement, RatedCredit } from './movements';

/** What is left of one credit. */
export interface Credit extends RatedCredit {
  expiresOn: LocalDate;
}

/** A bank at the end of a date. It holds all that later dates need, however long its history. */
export interface BankPosition {
  /** Not yet expired, oldest first. */
  credits: Credit[];
  /** Expired unused, by rate. It is owed in money, so only a payout takes from it. */
  due: RatedCredit[];
  /** Debits that found no credit that they may use. The next such credits pay them off. */
  debtMin: Minutes;
}

export const EMPTY_BANK: BankPosition = { credits: [], due: [], debtMin: 0 };

const isSameRate = (a: RatedCredit, b: RatedCredit) =>
  a.percent === b.percent && a.factor === b.factor && a.restDay === b.restDay;

/** Adds to a list that has one item for each rate. */
export function addAtRate(list: RatedCredit[], credit: RatedCredit, minutes = credit.minutes) {
  const { percent, factor, restDay } = credit;
  const same = list.find((other) => isSameRate(other, credit));
  if (same) same.minutes += minutes;
  else if (minutes > 0) list.push({ minutes, percent, factor, restDay });
}

function expire(bank: BankPosition, date: LocalDate) {
  bank.due = bank.due.filter(({ minutes }) => minutes > 0);
  bank.credits = bank.credits.filter((credit) => {
    if (credit.expiresOn <= date) addAtRate(bank.due, credit);
    return credit.expiresOn > date && credit.minutes > 0;
  });
}

/** Uses the credits in order, and answers what they could not cover. */
function spend(credits: readonly RatedCredit[], wantedMin: Minutes): Minutes {
  return credits.reduce((leftMin, credit) => {
    const usedMin = Math.min(leftMin, credit.minutes);
    credit.minutes -= usedMin;
    return leftMin - usedMin;
  }, wantedMin);
}

/** If a correction has since changed the credit that was paid, ordinary credit stands in for it. */
function payOut(bank: BankPosition, paid: readonly RatedCredit[]) {
  const payable = [...bank.due, ...bank.credits];
  const unmatchedMin = sumBy(paid, (rate) =>
    spend(
      payable.filter((credit) => isSameRate(credit, rate)),
      rate.minutes,
    ),
  );
  bank.debtMin += spend(
    payable.filter(({ restDay }) => !restDay),
    unmatchedMin,
  );
}

function move(bank: BankPosition, movement: BankMovement) {
  const mayOffset = ({ restDay }: RatedCredit) => !restDay || movement.offsetsRestCredit;
  const earn = (credit: RatedCredit) => {
    const repaidMin = mayOffset(credit) ? Math.min(credit.minutes, bank.debtMin) : 0;
    bank.debtMin -= repaidMin;
    const expiresOn = movement.expiresOn ?? movement.date;
    bank.credits.push({ ...credit, minutes: credit.minutes - repaidMin, expiresOn });
  };
  movement.rates.forEach(earn);
  const unratedMin = movement.minutes - sumBy(movement.rates, ({ minutes }) => minutes);
  // A debt that was cleared, and has since shrunk, comes back as plain hours.
  if (unratedMin > 0) earn({ minutes: unratedMin, percent: 0, factor: 1, restDay: false });
  if (unratedMin < 0) bank.debtMin += spend(bank.credits.filter(mayOffset), -unratedMin);
}

/** What was due at the other branch is owed in money here too, so it pays off no debt. */
function transfer(bank: BankPosition, movement: BankMovement) {
  const { minutes, rates, expiresOn, date } = movement;
  if (minutes < 0 && rates.length > 0) payOut(bank, rates);
  else if (expiresOn && expiresOn <= date) rates.forEach((credit) => addAtRate(bank.due, credit));
  else move(bank, movement);
}

/** The position at the end of `date`, from an earlier one and the movements since, in order. */
export function advanceBank(
  start: BankPosition,
  movements: readonly BankMovement[],
  date: LocalDate,
): BankPosition {
  const bank = {
    credits: start.credits.map((credit) => ({ ...credit })),
    due: start.due.map((credit) => ({ ...credit })),
    debtMin: start.debtMin,
  };
  for (const movement of movements) {
    expire(bank, movement.date);
    if (movement.origin === 'payout') payOut(bank, movement.rates);
    else if (movement.origin === 'transfer') transfer(bank, movement);
    else move(bank, movement);
  }
  expire(bank, date);
  return bank;
}
