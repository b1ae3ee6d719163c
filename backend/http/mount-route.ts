import { finished } from 'node:stream';
import { paramNamesOf, type Endpoint } from '@prumo/core/contracts/endpoint';
import * as field from '@prumo/core/contracts/fields';
import { refusalBody } from '@prumo/core/contracts/refusal';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { callerIdOf, type Caller } from '../services/actor';
import { authorizeKey, KEY_PREFIX } from '../services/api-keys/authorize';
import { asPerson, authorize, identify } from '../services/auth/identity';
import type { Context } from '../services/context';
import type { Download } from '../plumbing/download';
import { limitPerKey } from '../plumbing/limit-per-key';
import { sendDownload } from './files';
import { preferredLanguage } from './language';
import { handleOnce } from './repeats';
import { assertCanPreview, isPreview } from './previews';
import type { Route } from './route';
import { cookieTokenOf, withSessionCookie } from './session-cookie';
import { withUpload } from './uploads';

const statusOf = ({ status, response, download }: Endpoint) =>
  status ?? (response || download ? 200 : 204);

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { summary, path, access, query, body, response, upload } = endpoint;
  const ids = paramNamesOf(endpoint).map((name) => [name, field.id] as const);
  const params = endpoint.params ?? (ids.length > 0 && z.object(Object.fromEntries(ids)));
  return {
    summary,
    tags: path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { description: 'Takes `multipart/form-data` with one part named `file`.' }),
    response: { ...(response && { [statusOf(endpoint)]: response }), '4xx': refusalBody },
  };
}

async function callerOf(context: Context, endpoint: Endpoint, request: FastifyRequest) {
  const { access } = endpoint;
  const language = preferredLanguage(request);
  const client = { language, address: request.ip, userAgent: request.headers['user-agent'] };
  if (access === 'public') return { client };
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  if (token.startsWith(KEY_PREFIX))
    return { client, actor: await authorizeKey(context, token, access, language) };
  const identity = await identify(context, token);
  return access === 'signed-in'
    ? { client, person: asPerson(identity, endpoint) }
    : { client, actor: authorize(context, identity, access, language) };
}

const isCostly = ({ upload, download, slow }: Endpoint) => upload ?? download ?? slow;

/** So that one caller cannot take all the database connections, threads or memory. */
const turns = { downloads: limitPerKey(2), otherCalls: limitPerKey(2) };

export function mountRoute(app: FastifyInstance, context: Context, route: Route): void {
  const { endpoint } = route;

  /** Settles only when the answer has been sent to its end, or the caller has left. */
  async function respond(request: FastifyRequest, reply: FastifyReply) {
    const answer = await withUpload(endpoint, request, (received) =>
      handleOnce(route, request, {
        context,
        ...request.getDecorator<object>('caller'),
        params: request.params,
        query: request.query,
        body: request.body,
        cookieToken: cookieTokenOf(request),
        ...received,
        onClose: (listener: () => void) => finished(reply.raw, listener),
      }),
    );
    if (endpoint.download) return sendDownload(reply, answer as Download);
    return reply
      .code(statusOf(endpoint))
      .send(withSessionCookie(reply, context.settings, endpoint, answer));
  }

  app.route({
    method: endpoint.method,
    url: `/api${endpoint.path}`,
    schema: schemaOf(endpoint),
    // A HEAD would do all the work of an export, with no reader to pace or stop it.
    exposeHeadRoute: endpoint.access === 'public',
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      request.setDecorator('caller', await callerOf(context, endpoint, request));
    },
    preValidation(request, _reply, done) {
      assertCanPreview(endpoint, request);
      request.body ??= {};
      done();
    },
    handler(request, reply) {
      const { actor } = request.getDecorator<{ actor?: Caller }>('caller');
      if (!actor || !(isCostly(endpoint) || isPreview(request))) return respond(request, reply);
      const inTurn = endpoint.download ? turns.downloads : turns.otherCalls;
      return inTurn(callerIdOf(actor), async () =>
        request.socket.destroyed ? undefined : respond(request, reply),
      );
    },
  });
}
