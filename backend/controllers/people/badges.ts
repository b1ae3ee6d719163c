import type { Route } from '../../http/route';

export const badgeRoutes: Route[] = [];
