import * as field from '@prumo/core/contracts/fields';
import { getMirror } from '@prumo/core/contracts/hours/mirror';
import { getNeighbours } from '@prumo/core/contracts/oversight/oversight';
import type { LocalDate, Month } from '@prumo/core/time/units';
import { useApiQuery } from '../api/useApi';
import { useMember } from '../useMember';
import { useParams, useScreens } from '../useScreens';

const useMonth = () =>
  field.month.catch(useMember().currentMonth).parse(useParams<'Mirror'>().month);

/** Whose mirrors come before and after this person's, in the team and month of the address. */
export function useNeighbours(employeeId?: string) {
  const { teamId } = useParams<'TeamMirrors'>();
  return useApiQuery(getNeighbours, { query: { employeeId, teamId, month: useMonth() } });
}

/** One person's mirror for the month in the screen's address. */
export function useMirror(employeeId: string) {
  const screens = useScreens();
  const month = useMonth();
  return {
    month,
    query: useApiQuery(getMirror, { params: { id: employeeId }, query: { month } }),
    setMonth: (chosen: Month) => screens.setParams({ month: chosen }),
    openDay: (date: LocalDate) => screens.navigate('Day', { employeeId, date }),
  };
}
