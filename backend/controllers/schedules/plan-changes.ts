import type { Route } from '../../http/route';

export const planChangeRoutes: Route[] = [];
