import { admins, selfAndLeaders } from '../callers';

const ownRecord = { allowed: selfAndLeaders, input: ({ self }) => ({ params: self }) };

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
};
