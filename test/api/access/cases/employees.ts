import { formWith } from '@prumo/dev/server/api-client';
import { employeeDetails } from '../../../support/company';
import { csvOf, staffRows } from '../../../support/staff-sheets';
import { admins, anyAdmin, selfAndLeaders } from '../callers';
import { recordCases } from '../record-cases';

const aboutSelf = ({ self }) => ({ params: self });

const batchOfSelf = ({ self }) => ({ body: { employeeIds: [self.id], teamId: self.teamId } });

const ofALeaver = { allowed: selfAndLeaders, refusedWith: 'not_a_leaver', input: aboutSelf };

export default {
  ...recordCases('/employees', ({ company }) => employeeDetails({ teamId: company.team.id }), {
    creators: admins,
  }),
  'GET /employees/:id': { allowed: selfAndLeaders, input: ({ self }) => ({ params: self }) },
  'POST /employees/:id/invite': {
    allowed: admins,
    refusedWith: 'cannot_invite',
    input: ({ self }) => ({ params: self }),
  },
  'DELETE /employees/:id/login': {
    allowed: admins,
    refusedWith: 'no_login',
    input: async ({ company }) => ({ params: await company.addEmployee() }),
  },
  'POST /employees/import': {
    allowed: anyAdmin,
    input: () => ({ query: { dryRun: true }, body: formWith(csvOf(staffRows(1))) }),
  },
  'GET /employees/import/template': { allowed: anyAdmin },
  'GET /employees/export': { allowed: anyAdmin },
  'GET /employees/ids': { allowed: anyAdmin },
  'POST /employees/move': { allowed: admins, input: batchOfSelf },
  'POST /employees/invite': { allowed: admins, input: batchOfSelf },
  'GET /employees/:id/final-statement': ofALeaver,
  'GET /employees/:id/final-statement/pdf': ofALeaver,
};
