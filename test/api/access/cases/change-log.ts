import { admins, selfAndLeaders } from '../callers';

const aboutSelf = ({ self }) => ({ query: { employeeId: self.id } });

export default {
  'GET /change-log': { allowed: admins, input: aboutSelf },
  'GET /employees/:id/history': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ params: self, query: { date: '2027-04-01' } }),
  },
};
