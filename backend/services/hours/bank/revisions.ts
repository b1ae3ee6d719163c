import { addDays } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate, Minutes } from '@prumo/core/time/units';
import type { SealedMonth } from '../../../data/closings';
import { findSealsAt } from '../../../data/seals/read';
import { sideBySide } from '../../../data/side-by-side';
import type { Settled } from '../settled-days';
import { runningBankSummaries } from './balances';

/**
 * For a period that starts on a date: how far each bank opened from the balance that the period
 * before was closed with. They differ when a still earlier month was open, and has changed.
 */
export async function bankRevisions(
  db: Settled,
  employeeIds: readonly string[],
  from: LocalDate,
): Promise<Map<string, Minutes>> {
  const eve = addDays(from, -1);
  const earlier = await findSealsAt(db, employeeIds, { to: eve });
  const own = await findSealsAt(db, [...earlier.keys()], { from });
  const openIds = [...earlier.keys()].filter((id) => !own.has(id));
  const running = await runningBankSummaries(db, openIds, eve);
  return new Map(
    [...earlier].map(([id, before]) => {
      const sealed = own.get(id);
      // A period that was closed first was signed without it.
      if (sealed && sealed.closedAt < before.closedAt) return [id, 0];
      const openedMin = sealed?.bankOpeningMin ?? running.get(id)?.balanceMin ?? 0;
      return [id, openedMin - before.bank.balanceMin];
    }),
  );
}

/** Gives a function for a person's bank on a mirror, where opening, revision and movements add up. */
export async function loadMirrorBanks(
  db: Settled,
  employeeIds: readonly string[],
  { from, to }: DateRange,
) {
  const [before, after, revisions] = await sideBySide(db, [
    () => runningBankSummaries(db, employeeIds, addDays(from, -1)),
    () => runningBankSummaries(db, employeeIds, to),
    () => bankRevisions(db, employeeIds, from),
  ]);
  return (id: string, closing?: SealedMonth) => {
    // A closing keeps no balances for a part of its period.
    const kept = closing?.from === from && closing.to === to ? closing : undefined;
    const bankRevisedMin = kept === closing ? (revisions.get(id) ?? 0) : 0;
    const runningMin = after.get(id)?.balanceMin ?? 0;
    const bankClosingMin = kept?.bank.balanceMin ?? runningMin;
    return {
      bankOpeningMin: (kept?.bankOpeningMin ?? before.get(id)?.balanceMin ?? 0) - bankRevisedMin,
      bankRevisedMin,
      bankClosingMin,
      bankRevisedSinceMin: runningMin - bankClosingMin,
    };
  };
}
