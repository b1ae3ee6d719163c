import fastifyStatic from '@fastify/static';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { FastifyPluginAsync } from 'fastify';

const CONTENT_HASHED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app from a directory. */
export const exportedWebApp =
  (root: string): FastifyPluginAsync =>
  async (app) => {
    await app.register(fastifyStatic, {
      root,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          CONTENT_HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    // A link to any screen loads the app, which then reads the address.
    app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
      if (/^api(\/|$)|\.\w{2,5}$/.test(request.params['*'])) throw new Refusal('not_found');
      return reply.sendFile('index.html');
    });
  };
