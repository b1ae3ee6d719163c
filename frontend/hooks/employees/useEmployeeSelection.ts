import type { CallInput } from '@prumo/core/contracts/endpoint';
import { listEmployeeIds } from '@prumo/core/contracts/employees/batches';
import { useState } from 'react';
import { call } from '../../services/api/client';
import { useAction } from '../useAction';

type Filter = CallInput<typeof listEmployeeIds>['query'];

/** Who is ticked on the list. Ticks outlast a change of filter, so people can be picked search by search. */
export function useEmployeeSelection(filter: Filter) {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const [wholeFilter, setWholeFilter] = useState<string>();
  const filterKey = JSON.stringify(filter);

  const choose = (chosen: Iterable<string>, coveredFilter?: string) => {
    setIds(new Set(chosen));
    setWholeFilter(coveredFilter);
  };
  const selectAll = useAction(async () =>
    choose((await call(listEmployeeIds, { query: filter })).employeeIds, filterKey),
  );
  return {
    ids,
    /** Everyone who matches, also those on pages that were not loaded. */
    hasAll: wholeFilter === filterKey,
    selectAll: selectAll.run,
    clear: () => choose([]),
    toggle: (id: string) =>
      choose(ids.has(id) ? [...ids].filter((other) => other !== id) : [...ids, id]),
  };
}
