import { COOKIE_SESSION_HEADER, logout } from '@prumo/core/contracts/auth/auth';
import type { Endpoint } from '@prumo/core/contracts/endpoint';
import { DAY_MS, SECOND_MS } from '@prumo/core/time/units';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

const NAME = 'prumo_session';

/** The most that browsers keep. The server ends idle sessions itself. */
const MAX_AGE_SECONDS = (400 * DAY_MS) / SECOND_MS;

/** Another site cannot send the header, so asking for it also stops forged calls. */
const usesCookie = (request: FastifyRequest) => COOKIE_SESSION_HEADER in request.headers;

export const cookieTokenOf = (request: FastifyRequest) =>
  usesCookie(request) ? request.cookies[NAME] : undefined;

/** For a browser, moves any refresh token out of the answer and into the cookie. */
export function withSessionCookie(
  reply: FastifyReply,
  settings: Settings,
  endpoint: Endpoint,
  answer: unknown,
): unknown {
  if (!usesCookie(reply.request)) return answer;
  const options = {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  } as const;
  if (endpoint === logout) reply.clearCookie(NAME, options);
  if (!(answer instanceof Object && 'refreshToken' in answer)) return answer;
  const { refreshToken, ...rest } = answer;
  reply.setCookie(NAME, String(refreshToken), { ...options, maxAge: MAX_AGE_SECONDS });
  return rest;
}
