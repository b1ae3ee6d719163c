import type { Route } from '../../http/route';

export const parameterRoutes: Route[] = [];
