import { addDays, addMonths } from '@prumo/core/time/calendar';
import { anyPerson, theirLeaders } from '../callers';

let monthsTaken = 0;
let weeksTaken = 0;

const ofMonth =
  (body?) =>
  ({ company }) => ({
    params: { teamId: company.team.id, month: addMonths('2040-01', monthsTaken++ % 600) },
    body,
  });

const freeMonday = () => addDays('2028-01-03', 7 * weeksTaken++);

const onPending =
  (body?) =>
  async ({ self }) => ({
    params: await self.client.post('/plan-requests', { kind: 'day_off', date: freeMonday() }),
    body,
  });

const coverBy = ({ company, self }) => ({
  teamId: company.team.id,
  date: addDays(freeMonday(), 5),
  employeeId: self.id,
});

const ROSTER = '/rosters/:teamId/:month';

export default {
  [`GET ${ROSTER}`]: { allowed: theirLeaders, input: ofMonth() },
  [`GET ${ROSTER}/progress`]: { allowed: theirLeaders, input: ofMonth() },
  [`GET ${ROSTER}/pdf`]: { allowed: theirLeaders, input: ofMonth() },
  [`PUT ${ROSTER}`]: {
    allowed: theirLeaders,
    input: ofMonth({ needs: [{ byWeekday: [0, 1, 1, 1, 1, 1, 0] }], sundayOffEveryWeeks: 3 }),
  },
  [`PATCH ${ROSTER}/cells`]: {
    allowed: theirLeaders,
    input: ({ company, self }) => ({
      params: { teamId: company.team.id, month: '2027-08' },
      body: {
        cells: [{ employeeId: self.id, date: '2027-08-01', from: { times: null }, to: 'usual' }],
      },
    }),
  },
  [`POST ${ROSTER}/solve`]: { allowed: theirLeaders, input: ofMonth({}) },
  [`POST ${ROSTER}/publish`]: { allowed: theirLeaders, input: ofMonth({}) },
  'GET /me/schedule': { allowed: anyPerson },
  'GET /me/schedule/colleagues': {
    allowed: anyPerson,
    input: () => ({ query: { date: '2027-08-02' } }),
  },
  'POST /plan-requests': {
    allowed: anyPerson,
    refusedWith: 'plan_request_needs_shift',
    input: () => ({ body: { kind: 'day_off', date: freeMonday() } }),
  },
  'GET /plan-requests/queue': {
    allowed: theirLeaders,
    input: ({ company }) => ({ query: { teamId: company.team.id } }),
  },
  'POST /plan-requests/:id/review': {
    allowed: theirLeaders,
    input: onPending({ decision: 'approved' }),
  },
  'POST /plan-requests/:id/cancel': { allowed: ['self'], input: onPending() },
  'POST /plan-requests/:id/answer': {
    allowed: ['self'],
    input: async (scene) => ({
      params: await scene.company.admin.post('/covers', coverBy(scene)),
      body: { accepted: true },
    }),
  },
  'GET /covers': {
    allowed: theirLeaders,
    input: ({ self }) => ({ query: { absentId: self.id, date: '2027-08-02' } }),
  },
  'POST /covers': { allowed: theirLeaders, input: (scene) => ({ body: coverBy(scene) }) },
};
