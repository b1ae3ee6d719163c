import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { companyDetails, freshEmail, unique } from '../../../support/company';
import { admins, anyAdmin, anyPerson, theirLeaders } from '../callers';
import { recordCases } from '../record-cases';

const outsider = () => ({ name: 'Otávio Contador', email: freshEmail(), cpf: generateCpf() });

export default {
  'POST /companies': {
    allowed: anyPerson,
    refusedWith: 'cnpj_taken',
    input: ({ company }) => ({ body: companyDetails({ cnpj: company.cnpj }) }),
  },
  'GET /company': { allowed: anyPerson },
  'GET /company/counts': { allowed: anyAdmin },
  'PATCH /company': { allowed: anyAdmin, input: () => ({ body: { address: 'Rua Nova, 1' } }) },
  ...recordCases('/positions', () => ({ title: unique('Position ') })),
  ...recordCases(
    '/teams',
    ({ ownManager }) => ({ name: unique('Team '), managerIds: [ownManager.id] }),
    { readers: theirLeaders, creators: admins },
  ),
  'GET /company/access-policy': { allowed: anyAdmin },
  'PATCH /company/access-policy': { allowed: anyAdmin, input: () => ({ body: {} }) },
  'GET /admins': { allowed: anyAdmin },
  'POST /admin-invites': { allowed: anyAdmin, input: () => ({ body: outsider() }) },
  'DELETE /admin-invites/:id': {
    allowed: admins,
    input: async ({ company }) => ({
      params: await company.admin.post('/admin-invites', outsider()),
    }),
  },
  'DELETE /admins/:id': {
    allowed: admins,
    refusedWith: 'last_admin',
    input: async ({ company }) => ({ params: (await company.admin.get('/admins')).items[0] }),
  },
};
