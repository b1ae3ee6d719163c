import { getBank } from '@prumo/core/contracts/bank';
import { useApiQuery } from '../useApi';

/** A bank's balance and expiries, with only its latest entry. */
export const useBankSummary = (employeeId: string) =>
  useApiQuery(getBank, { params: { id: employeeId }, query: { limit: 1 } });
