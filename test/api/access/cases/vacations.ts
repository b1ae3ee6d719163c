import { addDays } from '@prumo/core/time/calendar';
import { admins, anyPerson, selfAndLeaders, theirLeaders } from '../callers';
import { recordCases } from '../record-cases';

let daysTaken = 0;

function freeDay() {
  const start = addDays('2034-01-01', daysTaken++);
  return { start, end: start };
}

const onPending =
  (body?) =>
  async ({ self }) => ({
    params: await self.client.post('/vacations/requests', freeDay()),
    body,
  });

const ofTeam =
  (query = {}) =>
  ({ company }) => ({ query: { teamId: company.team.id, ...query } });

export default {
  ...recordCases(
    '/vacations',
    ({ self }) => ({ employeeId: self.id, ...freeDay(), status: 'planned' }),
    { listers: anyPerson, readers: selfAndLeaders, creators: admins },
  ),
  'POST /vacations/requests': {
    allowed: anyPerson,
    refusedWith: 'vacation_needs_employee',
    input: () => ({ body: freeDay() }),
  },
  'GET /vacations/queue': { allowed: theirLeaders, input: ofTeam() },
  'POST /vacations/:id/review': {
    allowed: theirLeaders,
    input: onPending({ decision: 'approved' }),
  },
  'POST /vacations/:id/cancel': { allowed: ['self'], input: onPending() },
  'GET /vacations/balances': { allowed: theirLeaders, input: ofTeam() },
  'GET /vacations/calendar': { allowed: theirLeaders, input: ofTeam({ month: '2034-01' }) },
  'GET /employees/:id/vacation-balance': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ params: self }),
  },
  'GET /employees/:id/vacation-check': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ params: self, query: freeDay() }),
  },
  'PUT /employees/:id/vacation-opening': {
    allowed: admins,
    input: ({ self }) => ({ params: self, body: { date: '2027-04-01', days: 30 } }),
  },
};
