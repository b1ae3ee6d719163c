import type { Route } from '../../http/route';

export const holidayRoutes: Route[] = [];
