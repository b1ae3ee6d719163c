import type { Answer, CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import type { Page } from '@prumo/core/contracts/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { call } from '../../services/api/client';
import { LostReply } from '../../services/api/errors';
import { useOneAtATime } from '../useOneAtATime';
import { useRepeatable } from './useRepeatable';

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  gcTime?: number;
  /** Shows the last answer while a changed filter loads. */
  keepPrevious?: boolean;
}

const queryOptionsOf = (
  endpoint: Endpoint,
  input: unknown,
  { keepPrevious, ...options }: QueryOptions,
) => ({
  ...options,
  queryKey: [endpoint.path, input],
  placeholderData: keepPrevious ? keepPreviousData : undefined,
});

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  options: QueryOptions = {},
) {
  return useQuery<unknown, Error, Answer<E>>({
    ...queryOptionsOf(endpoint, input, options),
    queryFn: ({ signal }) => call(endpoint, input, { signal }),
  });
}

export type ItemOf<E extends Endpoint> = Answer<E> extends Page<infer Item> ? Item : never;

const allItems = <Item>({ pages }: { pages: Page<Item>[] }) => pages.flatMap((page) => page.items);

/** A paged list, whose `data` is every item loaded so far. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  options: QueryOptions = {},
) {
  return useInfiniteQuery({
    ...queryOptionsOf(endpoint, ['pages', input], options),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      call(
        endpoint,
        { ...input, query: { ...(input.query as object), cursor } },
        { signal },
      ) as Promise<Page<ItemOf<E>>>,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<E>>,
  });
}

/** One change can move figures on any screen, so all that is shown is fetched again. */
export function useRefreshAll() {
  const queries = useQueryClient();
  return () => void queries.invalidateQueries();
}

/** Sent again after a lost reply, the same input gets the first answer. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { timeout }: { timeout?: number } = {},
) {
  const refreshAll = useRefreshAll();
  const start = useOneAtATime();
  const mutation = useMutation({
    mutationFn: useRepeatable((input: CallInput<E>, config) =>
      call(endpoint, input, { ...config, ...(timeout && { timeout }) }),
    ),
    onSuccess: refreshAll,
    // The change may have been made, and the person may leave without trying again.
    onError: (error) => error instanceof LostReply && refreshAll(),
  });
  const mutate: typeof mutation.mutate = (...args) =>
    start(() => mutation.mutateAsync(...args), args[0]);
  return { ...mutation, mutate };
}
