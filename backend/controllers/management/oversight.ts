import type { Route } from '../../http/route';

export const oversightRoutes: Route[] = [];
