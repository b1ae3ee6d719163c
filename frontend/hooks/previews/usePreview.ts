import type { CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import { previewOf, type Preview } from '@prumo/core/contracts/previews/effect';
import { skipToken, useQuery } from '@tanstack/react-query';
import { call } from '../../services/api/client';

/** A change to a whole company's rules settles everyone's days. */
export const PREVIEW_TIMEOUT_MS = 180_000;

export const fetchPreview = <E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  signal?: AbortSignal,
) =>
  call(
    previewOf(endpoint),
    { ...input, query: { ...(input.query as object), dryRun: true } },
    { signal, timeout: PREVIEW_TIMEOUT_MS },
  ) as Promise<Preview<E>>;

/** What a call would answer and do to people's hours. Nothing is saved, and nothing is asked without `input`. */
export function usePreview<E extends Endpoint & { previewable: unknown }>(
  endpoint: E,
  input: CallInput<E> | undefined,
) {
  return useQuery({
    queryKey: [endpoint.path, 'preview', endpoint.method, input],
    gcTime: 0,
    queryFn: input ? ({ signal }) => fetchPreview(endpoint, input, signal) : skipToken,
  });
}
