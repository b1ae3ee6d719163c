import type { Route } from '../../http/route';

export const punchReviewRoutes: Route[] = [];
