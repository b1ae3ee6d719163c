import type { Route } from '../../http/route';

export const changeLogRoutes: Route[] = [];
