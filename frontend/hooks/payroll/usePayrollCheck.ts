import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { getPayrollCheck } from '@prumo/core/contracts/payroll/check';
import { useApiQuery } from '../api/useApi';

/** The totals stay while another layout or pay date is checked, but never for another month or team. */
export function usePayrollCheck(query: QueryOf<typeof getPayrollCheck>) {
  const { data, error, refetch, isPlaceholderData } = useApiQuery(
    getPayrollCheck,
    { query },
    { keepPrevious: true },
  );
  const isAsked = data?.month === query.month && data.teamId === query.teamId;
  return {
    data: isAsked || !isPlaceholderData ? data : undefined,
    error,
    refetch,
    rechecking: isPlaceholderData,
  };
}
