import { countReviewQueue } from '@prumo/core/contracts/requests/requests';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useApiQuery } from '../api/useApi';
import { useMember } from '../useMember';

export function usePendingReviews(): number {
  const enabled = useMember().can(countReviewQueue.access);
  const options = { enabled, staleTime: MINUTE_MS / 2, refetchInterval: MINUTE_MS };
  return useApiQuery(countReviewQueue, { query: {} }, options).data?.count ?? 0;
}
