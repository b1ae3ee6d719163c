import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { formWith } from '@prumo/dev/server/api-client';
import { freshEmail, PASSWORD } from '../../../support/company';
import { csvOf, staffRows } from '../../../support/staff-sheets';
import { admins, anyAdmin, anyPerson, everyone, selfAndLeaders } from '../callers';

const outsider = () => ({ name: 'Otávio Contador', email: freshEmail(), cpf: generateCpf() });

const aboutSelf = ({ self }) => ({ params: self });

const batchOfSelf = ({ self }) => ({ body: { employeeIds: [self.id], teamId: self.teamId } });

const ofALeaver = { allowed: selfAndLeaders, refusedWith: 'not_a_leaver', input: aboutSelf };

export default {
  'POST /employees/import': {
    allowed: anyAdmin,
    input: () => ({ query: { dryRun: true }, body: formWith(csvOf(staffRows(1))) }),
  },
  'GET /employees/import/template': { allowed: anyAdmin },
  'GET /employees/export': { allowed: anyAdmin },
  'GET /employees/ids': { allowed: anyAdmin },
  'POST /employees/move': { allowed: admins, input: batchOfSelf },
  'POST /employees/invite': { allowed: admins, input: batchOfSelf },
  'POST /employees/activation-codes': {
    allowed: admins,
    refusedWith: 'nobody_to_activate',
    input: batchOfSelf,
  },
  'POST /employees/:id/activation-code': {
    allowed: admins,
    refusedWith: 'nobody_to_activate',
    input: aboutSelf,
  },
  'POST /auth/activate': {
    allowed: everyone,
    refusedWith: 'invalid_activation',
    input: ({ company, self }) => ({
      body: { companyCode: company.code, cpf: self.cpf, code: 'AAAA-AAAA', password: PASSWORD },
    }),
  },
  'GET /employees/:id/final-statement': ofALeaver,
  'GET /employees/:id/final-statement/pdf': ofALeaver,
  'GET /employees/:id/data': { allowed: admins, input: aboutSelf },
  'GET /me/data': { allowed: anyPerson },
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
