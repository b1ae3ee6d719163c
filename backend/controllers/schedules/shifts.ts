import type { Route } from '../../http/route';

export const shiftRoutes: Route[] = [];
