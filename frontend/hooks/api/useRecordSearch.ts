import type { CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import type { Sort } from '@prumo/core/contracts/paging';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounced } from '../useDebounced';
import { useApiList } from './useApi';

const PAGE_SIZE = 40;

export type SortKeyOf<E extends Endpoint> =
  NonNullable<CallInput<E>['query']> extends { sort?: infer Key } ? Key & string : never;

/** The state behind a `RecordList`. `filters` are the list's own query fields. */
export function useRecordSearch<E extends Endpoint>(
  endpoint: E,
  filters: Partial<CallInput<E>['query']> = {},
  options: { refetchInterval?: number } = {},
) {
  const [search, setSearch] = useState('');
  const [active, setActive] = useState(true);
  const [sort, setSort] = useState<Sort<SortKeyOf<E>>>();
  const order = sort && { sort: sort.key, descending: sort.descending };
  const query = { ...filters, ...order, search: useDebounced(search), active, limit: PAGE_SIZE };
  const list = useApiList(endpoint, { query } as CallInput<E>, { ...options, keepPrevious: true });
  const narrowed = query.search !== '' || !active;
  return { list, search, setSearch, active, setActive, sort, setSort, narrowed };
}

export interface RecordSearch<Item, Key extends string> extends Omit<
  ReturnType<typeof useRecordSearch<Endpoint>>,
  'list' | 'sort' | 'setSort'
> {
  list: UseInfiniteQueryResult<Item[]>;
  /** Undefined until a column is chosen. */
  sort: Sort<Key> | undefined;
  setSort: (sort: Sort<Key>) => void;
}
