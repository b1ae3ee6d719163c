import type { Minutes } from '../../../time/units';
import type { BankSummary } from './summary';

export const payChoices = ['due', 'all'] as const;
export const debtChoices = ['carry', 'forgive', 'deduct'] as const;

export interface SettlementChoice {
  pay: (typeof payChoices)[number];
  debts: (typeof debtChoices)[number];
}

/** Why credit can no longer be taken as time off. No minute has two of these. */
export const owedCauses = ['dueMin', 'overCapMin', 'onLeavingMin'] as const;

export type BankStanding = Pick<BankSummary, 'balanceMin' | 'payableMin' | 'debtMin'> &
  Record<(typeof owedCauses)[number], Minutes> & { hasLeft: boolean };

export function standingOf(
  { balanceMin, payableMin, debtMin, dueMin }: BankSummary,
  { capMin, hasLeft }: { capMin: Minutes | null; hasLeft: boolean },
): BankStanding {
  const onLeavingMin = hasLeft ? payableMin - dueMin : 0;
  const overCapMin = Math.max(0, balanceMin - dueMin - onLeavingMin - (capMin ?? Infinity));
  return { balanceMin, payableMin, debtMin, dueMin, overCapMin, onLeavingMin, hasLeft };
}

export const owedMinOf = ({ dueMin, overCapMin, onLeavingMin }: BankStanding): Minutes =>
  dueMin + overCapMin + onLeavingMin;

/** Time will not mend it: credit is owed in money, or the debtor has left. */
export const needsSettling = (standing: BankStanding): boolean =>
  owedMinOf(standing) > 0 || (standing.hasLeft && standing.debtMin > 0);

/** What a settlement takes from one bank. */
export const settledOf = (standing: BankStanding, { pay, debts }: SettlementChoice) => ({
  paidMin: pay === 'all' ? standing.payableMin : owedMinOf(standing),
  clearedMin: debts === 'carry' ? 0 : standing.debtMin,
});

export const isSettledBy = (standing: BankStanding, choice: SettlementChoice): boolean =>
  Object.values(settledOf(standing, choice)).some(Boolean);
