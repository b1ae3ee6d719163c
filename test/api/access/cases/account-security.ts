import { ApiClient } from '@prumo/dev/server/api-client';
import { PASSWORD } from '../../../support/company';
import { anyPerson } from '../callers';

const ownAccount = (body, refusedWith) => ({
  allowed: anyPerson,
  refusedWith,
  input: () => ({ body }),
});

export default {
  'GET /me/second-factor': ownAccount(),
  'POST /me/second-factor': ownAccount({ password: PASSWORD }),
  'POST /me/second-factor/confirm': ownAccount({ code: '0' }, 'wrong_second_factor'),
  'POST /me/second-factor/turn-off': ownAccount({ password: PASSWORD, code: '0' }),
  'POST /me/email-proof': ownAccount(),
  'POST /me/email-proof/confirm': ownAccount({ token: 'unknown' }, 'invalid_code'),
  'GET /me/sessions': ownAccount(),
  'POST /me/sessions/end-others': ownAccount(),
  'DELETE /me/sessions/:id': {
    allowed: ['self'],
    async input({ server, self: { email } }) {
      const tokens = await server.anonymous.post('/auth/login', { email, password: PASSWORD });
      const { items } = await new ApiClient(server.origin, tokens).get('/me/sessions');
      return { params: { id: items[0].id } };
    },
  },
};
