import { admins, anyAdmin } from '../callers';

export default {
  'POST /employees/:id/transfer': {
    allowed: admins,
    notByKey: true,
    refusedWith: 'transfer_same_company',
    input: ({ company, self }) => ({
      params: self,
      body: { companyId: company.id, teamId: company.team.id, date: '2027-04-05' },
    }),
  },
  'POST /employees/:id/transfer/cancel': {
    allowed: admins,
    refusedWith: 'not_transferred',
    input: ({ self }) => ({ params: self }),
  },
  'GET /branches/:id/choices': {
    allowed: admins,
    notByKey: true,
    input: ({ company }) => ({ params: company }),
  },
  'GET /branches/closings': { allowed: anyAdmin, input: () => ({ query: { month: '2027-03' } }) },
};
