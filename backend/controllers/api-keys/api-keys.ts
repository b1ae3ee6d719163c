import { createApiKey, listApiKeys, revokeApiKey } from '@prumo/core/contracts/api-keys/api-keys';
import { route } from '../../http/route';
import { findKeys, issueKey, revokeKey } from '../../services/api-keys/api-keys';

export const apiKeyRoutes = [
  route(listApiKeys, ({ context, actor, query }) => findKeys(context, actor, query)),
  route(createApiKey, ({ context, actor, body }) => issueKey(context, actor, body)),
  route(revokeApiKey, ({ context, actor, params }) => revokeKey(context, actor, params.id)),
];
