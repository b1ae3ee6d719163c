import * as field from '@prumo/core/contracts/fields';
import { getMirror } from '@prumo/core/contracts/hours/mirror';
import type { LocalDate, Month } from '@prumo/core/time/units';
import { useApiQuery } from '../api/useApi';
import { useMember } from '../useMember';
import { useParams, useScreens } from '../useScreens';

/** One person's mirror for the month in the screen's address. */
export function useMirror(employeeId: string) {
  const screens = useScreens();
  const { currentMonth } = useMember();
  const month = field.month.catch(currentMonth).parse(useParams<'Mirror'>().month);
  return {
    month,
    query: useApiQuery(getMirror, { params: { id: employeeId }, query: { month } }),
    setMonth: (chosen: Month) => screens.setParams({ month: chosen }),
    openDay: (date: LocalDate) => screens.navigate('Day', { employeeId, date }),
  };
}
