import { siteEndpoints } from '@prumo/core/contracts/sites/sites';
import { route } from '../../http/route';
import { findSites, readSite } from '../../services/sites/read';
import { addSite, changeSite } from '../../services/sites/write';

const { list, get, create, update } = siteEndpoints;

export const siteRoutes = [
  route(list, ({ context, actor, query }) => findSites(context, actor, query)),
  route(get, ({ context, actor, params }) => readSite(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addSite(context, actor, body)),
  route(update, ({ context, actor, params, body }) => changeSite(context, actor, params.id, body)),
];
