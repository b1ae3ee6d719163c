import { recordOf } from '@prumo/core/record-of';
import { payItemsAt } from '@prumo/core/rules/payroll/pay-items';
import { presets } from '@prumo/core/rules/payroll/presets';
import { unique } from '../../../support/company';
import { admins, anyAdmin, anyLeader, theirLeaders } from '../callers';
import { recordCases } from '../record-cases';

const month = '2027-04';

export default {
  'GET /payroll/totals': { allowed: anyLeader, input: () => ({ query: { month } }) },
  'GET /payroll/totals/file': {
    allowed: anyLeader,
    input: () => ({ query: { month, format: 'csv' } }),
  },
  'GET /payroll/check': {
    allowed: theirLeaders,
    input: ({ company }) => ({ query: { month, teamId: company.team.id } }),
  },
  'GET /payroll/leaves': {
    allowed: theirLeaders,
    input: ({ company }) => ({ query: { month, teamId: company.team.id } }),
  },
  'GET /exports/:layout': {
    allowed: theirLeaders,
    async input({ company }) {
      const items = recordOf(payItemsAt([50, 100]), () => ({ code: null, sent: false }));
      await company.admin.patch('/payroll/settings', { items });
      return {
        params: { layout: 'totvs-rm' },
        query: { from: '2027-04-01', to: '2027-04-30', teamId: company.team.id },
      };
    },
  },
  'GET /payroll/settings': { allowed: anyLeader },
  'PATCH /payroll/settings': { allowed: anyAdmin, input: () => ({ body: { companyCode: '3' } }) },
  'GET /payroll/employee-codes': { allowed: anyAdmin },
  'PUT /payroll/employee-codes/:id': {
    allowed: admins,
    input: ({ self }) => ({ params: self, body: { code: '7' } }),
  },
  ...recordCases('/payroll/layouts', () => ({ name: unique('Layout '), definition: presets.sage })),
};
