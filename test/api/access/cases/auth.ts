import { randomUUID } from 'node:crypto';
import { companyDetails, freshEmail, PASSWORD } from '../../../support/company';
import { anyAdmin, anyPerson, everyone } from '../callers';

const open = (body, refusedWith) => ({
  allowed: everyone,
  refusedWith,
  input: (scene) => ({ body: body(scene) }),
});
const unknownToken = open(() => ({ token: 'unknown', password: PASSWORD }), 'invalid_code');

export default {
  'GET /health': { allowed: everyone },
  'GET /server': { allowed: everyone },
  'POST /calls/withdraw': open(() => ({ key: randomUUID() })),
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
  'PATCH /me': { allowed: anyPerson, input: () => ({ body: { language: 'en' } }) },
  'POST /me/password': {
    allowed: anyPerson,
    input: () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  },
  'POST /companies': {
    allowed: anyPerson,
    refusedWith: 'cnpj_taken',
    input: ({ company }) => ({ body: companyDetails({ cnpj: company.cnpj }) }),
  },
  'GET /company': { allowed: anyPerson },
  'GET /company/counts': { allowed: anyAdmin },
  'PATCH /company': { allowed: anyAdmin, input: () => ({ body: { address: 'Rua Nova, 1' } }) },
};
