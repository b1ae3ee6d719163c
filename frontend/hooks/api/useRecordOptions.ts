import { agreementEndpoints } from '@prumo/core/contracts/agreements/agreements';
import { getDeputyCandidate, listDeputyCandidates } from '@prumo/core/contracts/company/deputies';
import { positionEndpoints } from '@prumo/core/contracts/company/positions';
import { teamEndpoints } from '@prumo/core/contracts/company/teams';
import { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { shiftEndpoints } from '@prumo/core/contracts/schedules/shifts';
import { siteEndpoints } from '@prumo/core/contracts/sites/sites';
import { useQueries } from '@tanstack/react-query';
import { call } from '../../services/api/client';
import { useApiList } from './useApi';

const endpointsOf = {
  agreement: agreementEndpoints,
  deputyCandidate: { list: listDeputyCandidates, get: getDeputyCandidate },
  employee: employeeEndpoints,
  position: positionEndpoints,
  shift: shiftEndpoints,
  site: siteEndpoints,
  team: teamEndpoints,
};

export type RecordKind = keyof typeof endpointsOf;

export interface RecordFilter {
  /** Offers deactivated records too, as a filter over the past must. */
  withInactive?: boolean;
  /** Of employees, only managers and admins. */
  leaders?: boolean;
}

const nameOf = (record: { name: string } | { title: string }) =>
  'name' in record ? record.name : record.title;

const captionOf = ({
  registration,
  teamName,
}: {
  id: string;
  registration?: string;
  teamName?: string;
}) => registration && `${registration} · ${teamName}`;

export function useRecordOptions(
  kind: RecordKind,
  search: string,
  { withInactive, leaders }: RecordFilter,
) {
  const query = { search, leaders, active: withInactive ? undefined : true, limit: 50 };
  const list = useApiList(endpointsOf[kind].list, { query }, { keepPrevious: true });
  const options = (list.data ?? []).map((record) => ({
    value: record.id,
    label: nameOf(record),
    description: captionOf(record),
  }));
  return { list, options };
}

/** The chosen records may be on a page of the list that was never loaded. */
export function useRecordNames(kind: RecordKind, ids: readonly string[]): string[] {
  return useQueries({
    queries: ids.map((id) => ({
      queryKey: ['name', kind, id],
      queryFn: async () => nameOf(await call(endpointsOf[kind].get, { params: { id } })),
    })),
  }).map(({ data }) => data ?? '…');
}
