import type { Route } from '../../http/route';

export const activationRoutes: Route[] = [];
