import type { LocalDate, Minutes } from '../../../time/units';
import type { BankMovement, OvertimeClass } from './movements';

/** What is left of one credit. */
export interface Credit {
  minutes: Minutes;
  overtimeClass: OvertimeClass;
  expiresOn: LocalDate;
}

export type MinutesByClass = Record<OvertimeClass, Minutes>;

/** A bank at the end of a date. It holds all that later dates need, however long its history. */
export interface BankPosition {
  /** Not yet expired, oldest first. */
  credits: Credit[];
  /** Expired unused. It is owed in money, so only a payout takes from it. */
  due: MinutesByClass;
  /** Debits that found no credit. The next credits pay them off. */
  debtMin: Minutes;
}

export const EMPTY_BANK: BankPosition = { credits: [], due: { 50: 0, 100: 0 }, debtMin: 0 };

function expire(bank: BankPosition, date: LocalDate) {
  bank.credits = bank.credits.filter(({ minutes, overtimeClass, expiresOn }) => {
    if (expiresOn <= date) bank.due[overtimeClass] += minutes;
    return expiresOn > date && minutes > 0;
  });
}

/** Uses the credits in order, and answers what they could not cover. */
function spendCredits(credits: readonly Credit[], wantedMin: Minutes): Minutes {
  return credits.reduce((leftMin, credit) => {
    const usedMin = Math.min(leftMin, credit.minutes);
    credit.minutes -= usedMin;
    return leftMin - usedMin;
  }, wantedMin);
}

function payOut(bank: BankPosition, paidMin: Minutes, paidClass: OvertimeClass): Minutes {
  const fromDueMin = Math.min(paidMin, bank.due[paidClass]);
  bank.due[paidClass] -= fromDueMin;
  const sameClass = bank.credits.filter(({ overtimeClass }) => overtimeClass === paidClass);
  return spendCredits(sameClass, paidMin - fromDueMin);
}

function apply(bank: BankPosition, movement: BankMovement) {
  const { date, minutes, origin, overtimeClass, expiresOn } = movement;
  expire(bank, date);
  if (minutes > 0) {
    const repaidMin = Math.min(minutes, bank.debtMin);
    bank.debtMin -= repaidMin;
    bank.credits.push({
      minutes: minutes - repaidMin,
      overtimeClass,
      expiresOn: expiresOn ?? date,
    });
  } else {
    const debitMin = origin === 'payout' ? payOut(bank, -minutes, overtimeClass) : -minutes;
    bank.debtMin += spendCredits(bank.credits, debitMin);
  }
}

/** The position at the end of `date`, from an earlier one and the movements since, in order. */
export function advanceBank(
  start: BankPosition,
  movements: readonly BankMovement[],
  date: LocalDate,
): BankPosition {
  const bank = {
    credits: start.credits.map((credit) => ({ ...credit })),
    due: { ...start.due },
    debtMin: start.debtMin,
  };
  for (const movement of movements) apply(bank, movement);
  expire(bank, date);
  return bank;
}
