import { ApiClient } from '@prumo/dev/server/api-client';
import { freshEmail, PASSWORD } from '../../../support/company';
import { anyPerson, everyone } from '../callers';

const ownAccount = (body, refusedWith) => ({
  allowed: anyPerson,
  refusedWith,
  input: () => ({ body }),
});

const open = (body, refusedWith) => ({
  allowed: everyone,
  refusedWith,
  input: (scene) => ({ body: body(scene) }),
});

const unknownToken = open(() => ({ token: 'unknown', password: PASSWORD }), 'invalid_code');

export default {
  'GET /me/second-factor': ownAccount(),
  'POST /me/second-factor': ownAccount({ password: PASSWORD }, 'email_unproven'),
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
  'POST /auth/register': open(() => ({ name: 'Rui', email: freshEmail(), password: PASSWORD })),
  'POST /auth/login': open(({ self }) => ({ email: self.email, password: PASSWORD })),
  'POST /auth/refresh': open(() => ({ refreshToken: 'unknown' }), 'not_signed_in'),
  'POST /auth/logout': open(() => ({})),
  'POST /auth/forgot-password': open(() => ({ email: freshEmail() })),
  'POST /auth/inspect-invite': unknownToken,
  'POST /auth/accept-invite': unknownToken,
  'POST /auth/reset-password': unknownToken,
  'POST /auth/switch-company': {
    allowed: anyPerson.filter((caller) => caller !== 'otherCompany'),
    input: ({ company }) => ({ body: { companyId: company.id } }),
  },
  'GET /me': { allowed: anyPerson },
  'GET /me/companies': { allowed: anyPerson },
  'PATCH /me': { allowed: anyPerson, input: () => ({ body: { language: 'en' } }) },
  'POST /me/password': {
    allowed: anyPerson,
    input: () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  },
};
