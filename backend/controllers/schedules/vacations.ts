import type { Route } from '../../http/route';

export const vacationRoutes: Route[] = [];
