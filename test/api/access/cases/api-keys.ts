import { unique } from '../../../support/company';
import { admins, anyAdmin } from '../callers';

export default {
  'GET /api-keys': { allowed: anyAdmin },
  'POST /api-keys': {
    allowed: anyAdmin,
    input: () => ({ body: { name: unique('Key '), role: 'accountant' } }),
  },
  'DELETE /api-keys/:id': {
    allowed: admins,
    input: async ({ company }) => ({ params: await company.addKey('admin') }),
  },
};
