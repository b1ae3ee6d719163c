import type { CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import { useState } from 'react';
import { useApiList } from '../api/useApi';
import { useDebounced } from '../useDebounced';
import { useParams } from '../useScreens';
import { useLive } from './useLive';

/** A live, searchable list of the team that the screen's address names. */
export function useTeamList<E extends Endpoint>(
  endpoint: E,
  filters: Partial<CallInput<E>['query']> = {},
) {
  const { teamId } = useParams<'Dashboard'>();
  const [search, setSearch] = useState('');
  const query = { ...filters, teamId, search: useDebounced(search) };
  return { list: useApiList(endpoint, { query } as CallInput<E>, useLive()), search, setSearch };
}
