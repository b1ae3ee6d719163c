import { addDays } from '@prumo/core/time/calendar';
import { formWith } from '@prumo/dev/server/api-client';
import { absence, SMALL_PDF } from '../../../support/requests';
import { unique } from '../../../support/company';
import { anyPerson, selfAndLeaders, theirLeaders } from '../callers';
import { recordCases } from '../record-cases';

let filed = 0;

const freeDate = () => addDays('2028-01-01', filed++);

const pending = ({ self }, details = {}) =>
  self.client.post('/requests', absence(freeDate(), '', details));

const onPending = (body?) => async (scene) => ({ params: await pending(scene), body });

const aboutSelf = ({ self }) => ({ query: { employeeId: self.id } });

const rejection = { decision: 'rejected', comment: 'Not this time.' };

export default {
  'POST /requests': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ body: absence(freeDate(), '', { employeeId: self.id }) }),
  },
  'GET /requests': { allowed: selfAndLeaders, input: aboutSelf },
  'GET /requests/queue': { allowed: theirLeaders, input: aboutSelf },
  'GET /requests/queue/count': {
    allowed: theirLeaders,
    input: ({ company }) => ({ query: { teamId: company.team.id } }),
  },
  'GET /requests/:id': { allowed: selfAndLeaders, input: onPending() },
  'GET /requests/:id/document': {
    allowed: selfAndLeaders,
    async input(scene) {
      const { id } = await scene.self.client.post('/files?purpose=document', formWith(SMALL_PDF));
      return { params: await pending(scene, { docFileId: id }) };
    },
  },
  'POST /requests/:id/review': { allowed: theirLeaders, input: onPending(rejection) },
  'POST /requests/review': {
    allowed: theirLeaders,
    input: async (scene) => ({ body: { ...rejection, ids: [(await pending(scene)).id] } }),
  },
  'POST /requests/:id/cancel': { allowed: ['self'], input: onPending() },
  'POST /requests/:id/revoke': {
    allowed: theirLeaders,
    refusedWith: 'request_not_revocable',
    input: onPending(rejection),
  },
  'POST /requests/:id/end': {
    allowed: theirLeaders,
    refusedWith: 'request_not_endable',
    input: onPending({ endDate: '2028-01-01' }),
  },
  ...recordCases('/reasons', () => ({ name: unique('Reason '), effect: 'excuse', limitDays: 2 }), {
    listers: anyPerson,
  }),
  'POST /punches/:id/annul': {
    allowed: theirLeaders,
    async input({ company, self }, caller) {
      const [punch] = await company.punch(self, '2027-04-04', `10:${10 + (filed++ % 50)}`);
      return { params: punch, body: { reason: `Tried by ${caller}.` } };
    },
  },
  'POST /punches/:id/workday': {
    allowed: theirLeaders,
    async input({ company, self }, caller) {
      const [punch] = await company.punch(self, '2027-04-02', `10:${10 + (filed++ % 50)}`);
      return { params: punch, body: { date: '2027-04-01', reason: `Tried by ${caller}.` } };
    },
  },
  'POST /punches/:id/accept': {
    allowed: theirLeaders,
    refusedWith: 'punch_already_counts',
    input: ({ punch }) => ({ params: punch }),
  },
};
