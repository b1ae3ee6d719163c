import { agreementEndpoints } from '@prumo/core/contracts/agreements/agreements';
import { useApiQuery } from '../api/useApi';

/** A company that has none is never asked to choose one. */
export function useHasAgreements() {
  const first = useApiQuery(agreementEndpoints.list, { query: { active: true, limit: 1 } });
  return Boolean(first.data?.items.length);
}
