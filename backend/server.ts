import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { Refusal, withProblems } from '@prumo/core/contracts/refusal';
import Fastify, { type FastifyPluginAsync } from 'fastify';
import type { ZodType } from 'zod';
import { routes } from './controllers/index';
import { openDatabase } from './data/database';
import { addApiReference } from './http/api-reference';
import { answerError } from './http/errors';
import { uploadLimits } from './http/files';
import { loggingOptions } from './http/logging';
import { mountRoute } from './http/mount-route';
import { addSecurityHeaders } from './http/security-headers';
import type { Adapters, Context } from './services/context';
import type { Settings } from './settings';

/** Long enough for a 10 MB upload on a weak mobile signal. */
const REQUEST_TIMEOUT_MS = 300_000;

/** The HTTP server, not yet listening. The database must already be migrated. */
export async function createServer(
  settings: Settings,
  adapters: Adapters,
  webApp?: FastifyPluginAsync,
) {
  const app = Fastify({
    ...loggingOptions(settings),
    trustProxy: settings.TRUST_PROXY ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  });
  const connect = (connections: number) =>
    openDatabase({
      url: settings.DATABASE_URL,
      connections,
      onError: (err) => app.log.warn({ err }, 'Lost a database connection'),
    });
  const context: Context = {
    ...adapters,
    settings,
    log: app.log,
    db: connect(12),
    punchDb: connect(4),
  };
  app.addHook('onClose', () =>
    Promise.all([context.db.$client.end(), context.punchDb.$client.end()]),
  );

  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input, withProblems);
    return error ? { error } : { value: data };
  });
  // Parsing drops every field that the contract does not name.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));
  app.decorateRequest('caller');

  await addSecurityHeaders(app, settings);
  await addApiReference(app);
  await app.register(async (api) => {
    await api.register(cookie);
    await api.register(multipart, { limits: uploadLimits });
    for (const route of routes) mountRoute(api, context, route);
  });
  if (webApp) await app.register(webApp);

  return { app, context };
}
