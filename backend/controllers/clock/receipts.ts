import type { Route } from '../../http/route';

export const receiptRoutes: Route[] = [];
