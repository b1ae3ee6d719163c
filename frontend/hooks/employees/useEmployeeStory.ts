import { listRequests } from '@prumo/core/contracts/requests/requests';
import { getEmployeeTimeline } from '@prumo/core/contracts/timelines/timelines';
import { vacationEndpoints } from '@prumo/core/contracts/vacations/vacations';
import { useApiQuery } from '../api/useApi';

/** All that a person's timeline shows, as one query. */
export function useEmployeeStory(employeeId: string) {
  const ofPerson = { employeeId, limit: 500 };
  const timeline = useApiQuery(getEmployeeTimeline, { params: { id: employeeId } });
  const vacations = useApiQuery(vacationEndpoints.list, { query: { ...ofPerson, active: true } });
  const leaves = useApiQuery(listRequests, {
    query: { ...ofPerson, type: 'absence', status: 'approved' },
  });
  const parts = [timeline, vacations, leaves];
  return {
    data: timeline.data &&
      vacations.data &&
      leaves.data && {
        ...timeline.data,
        vacations: vacations.data.items,
        leaves: leaves.data.items,
      },
    error: parts.find(({ error }) => error)?.error,
    refetch: () => Promise.all(parts.map(({ refetch }) => refetch())),
  };
}

export type EmployeeStory = NonNullable<ReturnType<typeof useEmployeeStory>['data']>;
