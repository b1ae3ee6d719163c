import type { Route } from '../../http/route';

export const reportRoutes: Route[] = [];
