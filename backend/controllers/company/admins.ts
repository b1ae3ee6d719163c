import type { Route } from '../../http/route';

export const adminRoutes: Route[] = [];
