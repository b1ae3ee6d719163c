import { hash } from 'node:crypto';
import { logout, refresh } from '@prumo/core/contracts/auth/auth';
import { onlyReads, type Endpoint } from '@prumo/core/contracts/endpoint';
import * as field from '@prumo/core/contracts/fields';
import { Refusal } from '@prumo/core/contracts/refusal';
import { IDEMPOTENCY_HEADER, withdrawCall } from '@prumo/core/contracts/repeats/repeats';
import { MINUTE_MS } from '@prumo/core/time/units';
import type { FastifyRequest } from 'fastify';
import { callerIdOf, type Caller, type SignedIn } from '../services/actor';
import { refreshSession } from '../services/auth/sessions';
import type { Context } from '../services/context';
import { runOnce } from '../services/repeats/run-once';
import { jsonOf } from './json';
import type { Route, StreamedUpload, Upload } from './route';

type Call = Record<string, unknown> & {
  context: Context;
  actor?: Caller;
  person?: SignedIn;
  upload?: Upload;
  streamed?: StreamedUpload;
};

/** Anyone can call these, and they are safe to repeat as they are. */
const keyless: Endpoint[] = [refresh, logout, withdrawCall];

const takesKey = (endpoint: Endpoint) =>
  !onlyReads(endpoint) && !endpoint.download && !keyless.includes(endpoint);

function contentOf(
  { method, url, body }: FastifyRequest,
  { actor, person, upload, streamed }: Call,
) {
  const caller = actor ? [callerIdOf(actor), actor.companyId] : person?.accountId;
  const file = upload ? hash('sha256', upload.content) : streamed?.sha256;
  return JSON.stringify([caller, method, url, body, file]);
}

/** The first answer's tokens may have expired since, or have been revoked. */
const withLiveTokens = async (context: Context, answer: unknown) =>
  answer instanceof Object && 'refreshToken' in answer
    ? { ...answer, ...(await refreshSession(context, String(answer.refreshToken))) }
    : answer;

async function handleKeyed(route: Route, request: FastifyRequest, call: Call) {
  const { response, slow } = route.endpoint;
  const key = field.id.safeParse(request.headers[IDEMPOTENCY_HEADER]).data;
  if (!key) throw new Refusal('malformed_request', { field: IDEMPOTENCY_HEADER });
  const { answer, isRepeat } = await runOnce(
    call.context,
    { key, content: contentOf(request, call), longestMs: (slow ? 10 : 1) * MINUTE_MS },
    async () => {
      const result = await route.handle(call);
      return response ? jsonOf(response, result) : '';
    },
  );
  const parsed: unknown = response && JSON.parse(answer);
  return isRepeat ? withLiveTokens(call.context, parsed) : parsed;
}

/** Runs a route's handler, unless the call repeats one that has succeeded: that gets the first answer. */
export const handleOnce = (route: Route, request: FastifyRequest, call: Call): unknown =>
  IDEMPOTENCY_HEADER in request.headers && takesKey(route.endpoint)
    ? handleKeyed(route, request, call)
    : route.handle(call);
