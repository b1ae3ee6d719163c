import { getBank } from '@prumo/core/contracts/hours/bank';
import { useApiQuery } from '../api/useApi';

/** A bank's balance and expiries, with only its latest entry. */
export const useBankSummary = (employeeId: string) =>
  useApiQuery(getBank, { params: { id: employeeId }, query: { limit: 1 } });
