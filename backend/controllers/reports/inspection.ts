import type { Route } from '../../http/route';

export const inspectionRoutes: Route[] = [];
