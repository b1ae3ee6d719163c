import { getAudit } from '@prumo/core/contracts/inspection/compliance';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useQuery } from '@tanstack/react-query';
import { call } from '../../services/api/client';
import { useProgressId } from './useProgress';

/** It reads the whole ledger, so it runs when the screen opens and then only when asked. */
export function useAudit() {
  const progress = useProgressId();
  const query = useQuery({
    queryKey: [getAudit.path],
    queryFn: ({ signal }) =>
      call(
        getAudit,
        { query: { progressId: progress.renew() } },
        { signal, timeout: 30 * MINUTE_MS },
      ),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  return { query, progressId: progress.id };
}
