import type { Route } from '../../http/route';

export const employeeBatchRoutes: Route[] = [];
