import { reportQuery } from '@prumo/core/contracts/reports/reports';
import { addMonths } from '@prumo/core/time/calendar';
import { useMember } from '../useMember';
import { useParams } from '../useScreens';

/** The month and team in the screen's address. */
export function useMonthAndTeam(usual: 'current' | 'previous') {
  const { month, teamId } = useParams<'Payroll'>();
  const usualMonth = addMonths(useMember().currentMonth, usual === 'current' ? 0 : -1);
  return {
    month: reportQuery.shape.month.catch(usualMonth).parse(month),
    teamId: reportQuery.shape.teamId.catch(undefined).parse(teamId),
  };
}
