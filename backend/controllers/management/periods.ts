import type { Route } from '../../http/route';

export const periodRoutes: Route[] = [];
