import { admins, anyAdmin, selfAndLeaders, theirLeaders } from '../callers';

const ownRecord = { allowed: selfAndLeaders, input: ({ self }) => ({ params: self }) };

const settlementOf = ({ id }) => ({
  month: '2027-04',
  pay: 'all',
  debts: 'forgive',
  reason: 'Acerto do mês',
  employeeIds: [id],
});

export default {
  'GET /employees/:id/mirror': ownRecord,
  'GET /employees/:id/today': ownRecord,
  'GET /employees/:id/bank': ownRecord,
  'GET /employees/:id/days/:date': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ params: { id: self.id, date: '2027-04-01' } }),
  },
  'POST /employees/:id/bank': {
    allowed: admins,
    input: ({ self }) => ({
      params: self,
      body: { origin: 'adjustment', minutes: 30, reason: 'Treinamento fora do horário' },
    }),
  },
  'GET /bank/standings': {
    allowed: theirLeaders,
    input: ({ self }) => ({ query: { month: '2027-04', employeeId: self.id } }),
  },
  'GET /bank/settlements': { allowed: anyAdmin, input: () => ({ query: { month: '2027-04' } }) },
  'POST /bank/settlements': {
    allowed: admins,
    input: ({ self }) => ({ body: settlementOf(self) }),
  },
  'POST /bank/settlements/:id/undo': {
    allowed: admins,
    async input({ company: { admin }, self }) {
      await admin.post(`/employees/${self.id}/bank`, {
        origin: 'adjustment',
        minutes: 7,
        reason: 'Plantão',
      });
      return {
        params: await admin.post('/bank/settlements', settlementOf(self)),
        body: { reason: 'Engano' },
      };
    },
  },
};
