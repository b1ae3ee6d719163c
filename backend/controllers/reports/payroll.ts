import type { Route } from '../../http/route';

export const payrollRoutes: Route[] = [];
