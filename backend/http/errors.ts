import { invalidInputBody, Refusal } from '@prumo/core/contracts/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { databaseErrorOf } from '../data/errors';
import { preferredLanguage } from './language';

type FailedRequest = Pick<FastifyRequest, 'query' | 'log'> & { routeOptions: { url?: string } };

export function refusalFor(error: Partial<FastifyError>, request: FailedRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('request_too_large');
  if (error.statusCode && error.statusCode < 500) return new Refusal('malformed_request');
  // A cursor is opaque to its schema, so PostgreSQL is the first to find a mangled one (class 22).
  const hasCursor = (request.query as { cursor?: string } | undefined)?.cursor !== undefined;
  if (hasCursor && databaseErrorOf(error)?.code?.startsWith('22')) {
    return new Refusal('malformed_request', { field: 'cursor' });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return new Refusal('server_error');
}

/** Wrong secrets, denied access and limits reached. A token that has expired is routine. */
const isWorthLogging = ({ status, code }: Refusal) =>
  [401, 403, 429].includes(status) && code !== 'not_signed_in';

/** The one place where a failure becomes an HTTP answer. */
export function answerError(
  error: Partial<FastifyError>,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const language = preferredLanguage(request);
  // A download that failed before its first byte has already set these.
  reply.type('application/json').removeHeader('content-disposition');
  if (error instanceof ZodError && 'validationContext' in error) {
    reply.code(400).send(invalidInputBody(error, language));
    return;
  }
  const refusal = refusalFor(error, request);
  if (isWorthLogging(refusal)) {
    const { ip: address, routeOptions } = request;
    request.log.info({ code: refusal.code, route: routeOptions.url, address }, 'Request refused');
  }
  if (refusal.status === 429) reply.header('retry-after', Number(refusal.values.minutes) * 60);
  reply.code(refusal.status).send(refusal.bodyIn(language));
}
