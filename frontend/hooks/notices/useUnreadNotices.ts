import { countUnreadNotices } from '@prumo/core/contracts/notices/notices';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useApiQuery } from '../api/useApi';

const options = { staleTime: MINUTE_MS / 2, refetchInterval: 2 * MINUTE_MS };

export const useUnreadNotices = (): number =>
  useApiQuery(countUnreadNotices, {}, options).data?.count ?? 0;
