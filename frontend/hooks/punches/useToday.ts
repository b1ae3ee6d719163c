import { getToday } from '@prumo/core/contracts/hours/today';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import type { Instant, LocalDate } from '@prumo/core/time/units';
import { useKeptQuery } from '../sync/useKeptQuery';
import { useFormat } from '../useFormat';
import { useMember } from '../useMember';

/** For screens that only a member who is an employee reaches. */
export function useOwnEmployeeId(): string {
  const { employeeId } = useMember();
  if (!employeeId) throw new Error('This screen needs an employee');
  return employeeId;
}

/** The person's plan, rules and recent punches, kept on the device for when there is no network. */
export const useToday = () => useKeptQuery(getToday, { params: { id: useOwnEmployeeId() } });

/** On a night shift, the small hours belong to the date before. */
export function useWorkdayAt(at: Instant): LocalDate {
  const { dateOf } = useFormat();
  const today = useToday().data;
  return today ? workdayAt(today.timesheet, at) : dateOf(at);
}
