import type { CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounced } from '../useDebounced';
import { useApiList } from './useApi';

const PAGE_SIZE = 40;

/** The state behind a `RecordList`. `filters` are the list's own query fields. */
export function useRecordSearch<E extends Endpoint>(
  endpoint: E,
  filters: Partial<CallInput<E>['query']> = {},
  options: { refetchInterval?: number } = {},
) {
  const [search, setSearch] = useState('');
  const [active, setActive] = useState(true);
  const query = { ...filters, search: useDebounced(search), active, limit: PAGE_SIZE };
  const list = useApiList(endpoint, { query } as CallInput<E>, { ...options, keepPrevious: true });
  return { list, search, setSearch, active, setActive, narrowed: query.search !== '' || !active };
}

export type RecordSearch<Item> = Omit<ReturnType<typeof useRecordSearch<Endpoint>>, 'list'> & {
  list: UseInfiniteQueryResult<Item[]>;
};
