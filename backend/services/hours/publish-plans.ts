import { shiftPatternFields } from '@prumo/core/rules/hours/plan/shift-times';
import { earlierOf } from '@prumo/core/time/calendar';
import type { Transaction } from '../../data/database';
import type { LoggedChange } from '../change-log/write';
import { publish } from '../events';

const changesShift = ({ subject, changes }: LoggedChange) =>
  subject === 'shift'
    ? shiftPatternFields.some((field) => changes?.[field])
    : subject === 'employee' && (changes?.shiftName ?? changes?.startingWeek) !== undefined;

/** Reads from a change's log whose planned times it changed, so that no writer forgets to say. */
export async function publishPlanChanges(
  tx: Transaction,
  companyId: string,
  touchedIds: string[],
  log: LoggedChange[],
) {
  const plans = log.flatMap(({ subject, employeeId, from }) =>
    subject === 'plan' && employeeId && from ? { employeeId, date: from } : [],
  );
  if (plans.length > 0) await publish(tx, 'plansChanged', [{ companyId, plans }]);

  const ofShifts = log.filter(changesShift);
  const dates = ofShifts.flatMap(({ from }) => from ?? []);
  if (dates.length === 0) return;
  const employeeIds = ofShifts.flatMap(({ employeeId }) => employeeId ?? touchedIds);
  await publish(tx, 'shiftChanged', [{ companyId, employeeIds, from: dates.reduce(earlierOf) }]);
}
