import type { Tokens } from '@prumo/core/contracts/auth/auth';
import type { BodyOf, Endpoint } from '@prumo/core/contracts/endpoint';
import type { ZodType } from 'zod';
import { route } from '../../http/route';
import type { ClientInfo } from '../../services/actor';
import { verifyAccessToken } from '../../services/auth/access-tokens';
import type { Context } from '../../services/context';

type SignInEndpoint = Endpoint & { access: 'public'; body: ZodType; response: ZodType<Tokens> };

/** A route that exchanges secrets for tokens. It logs who got in, once that is committed. */
export const signInRoute = <E extends SignInEndpoint>(
  endpoint: E,
  signIn: (context: Context, client: ClientInfo, body: BodyOf<E>) => Promise<Tokens>,
) =>
  route<SignInEndpoint>(endpoint, async ({ context, client, body }) => {
    const tokens = await signIn(context, client, body as BodyOf<E>);
    const { sub, role } = verifyAccessToken(context, tokens.accessToken);
    const holder = role === 'terminal' ? { terminalId: sub } : { accountId: sub };
    const { address } = client;
    context.log.info({ ...holder, route: `/api${endpoint.path}`, address }, 'Signed in');
    return tokens;
  });
