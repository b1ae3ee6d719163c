import type { Route } from '../../http/route';

export const terminalRoutes: Route[] = [];
