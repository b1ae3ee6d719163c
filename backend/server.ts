import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { Refusal, withProblems } from '@prumo/core/contracts/refusal';
import { RULES_VERSION, RULES_VERSION_HEADER } from '@prumo/core/contracts/server/rules-version';
import Fastify, { LogController, type FastifyPluginAsync } from 'fastify';
import type { ZodType } from 'zod';
import type { BackOffice } from './back-office/back-office';
import { isLongWork, routes } from './controllers/index';
import { addApiReference } from './http/api-reference';
import { answerError } from './http/errors';
import { uploadLimits } from './http/uploads';
import { compiled, jsonOf } from './http/json';
import { createLogger } from './http/logging';
import { mountRoute } from './http/mount-route';
import { isPreview } from './http/previews';
import type { Route } from './http/route';
import { securityHeadersOf } from './http/security-headers';
import { closeDatabases, openContext, type Adapters } from './services/context';
import type { Settings } from './settings';

/** Long enough for a 10 MB upload on a weak mobile signal. */
const REQUEST_TIMEOUT_MS = 300_000;

function onItsThread(route: Route, backOffice: BackOffice): Route {
  const takenOver = backOffice.takeOver(route);
  if (isLongWork(route)) return takenOver;
  if (!route.endpoint.previewable) return route;
  return { ...route, handle: (call) => (isPreview(call) ? takenOver : route).handle(call) };
}

/** The HTTP server, not yet listening. The database must already be migrated. */
export async function createServer(
  settings: Settings,
  adapters: Adapters,
  webApp?: FastifyPluginAsync,
  backOffice?: BackOffice,
) {
  const app = Fastify({
    loggerInstance: createLogger(settings),
    // Their URLs carry signatures and searches. The proxy can count them.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  });
  const context = openContext(settings, adapters, app.log);
  app.addHook('onClose', () => closeDatabases(context));

  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = compiled(schema).safeParse(input, withProblems);
    return error ? { error } : { value: data };
  });
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (answer) =>
        jsonOf(schema, answer),
  );
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));
  app.decorateRequest('caller');
  const headers = { ...(await securityHeadersOf(settings)), [RULES_VERSION_HEADER]: RULES_VERSION };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });

  await addApiReference(app);
  await app.register(async (api) => {
    await api.register(cookie);
    await api.register(multipart, { limits: uploadLimits });
    for (const route of routes) {
      mountRoute(api, context, backOffice ? onItsThread(route, backOffice) : route);
    }
  });
  if (webApp) await app.register(webApp);

  return { app, context };
}
