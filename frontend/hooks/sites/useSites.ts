import { siteEndpoints } from '@prumo/core/contracts/sites/sites';
import { useApiQuery } from '../api/useApi';

/** The active sites, as many as a map can use. A company that has none is never asked to choose one. */
export const useSites = () =>
  useApiQuery(siteEndpoints.list, { query: { active: true, limit: 500 } }).data?.items ?? [];
