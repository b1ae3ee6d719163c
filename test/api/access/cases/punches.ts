import { randomUUID } from 'node:crypto';
import { formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { phonePunch } from '../../../support/company';
import { anyPerson, everyone, selfAndLeaders } from '../callers';

const photo = await drawPortrait(1);

export default {
  'POST /punches': {
    allowed: ['self', 'terminal'],
    refusedWith: 'punch_already_recorded',
    input: ({ server, self, punch }, caller) => ({
      body: phonePunch(server, {
        at: punch.at,
        employeeId: self.id,
        method: caller === 'terminal' ? 'qr' : 'gps',
      }),
    }),
  },
  'POST /punches/missing': {
    allowed: [...anyPerson, 'terminal'],
    input: ({ punch }) => ({ body: { ids: [punch.id] } }),
  },
  'GET /punches': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ query: { month: '2027-04', employeeId: self.id } }),
  },
  'GET /punches/:id': { allowed: selfAndLeaders, input: ({ punch }) => ({ params: punch }) },
  'POST /files': { allowed: [...anyPerson, 'terminal'], input: () => ({ body: formWith(photo) }) },
  // The signature decides, not the caller: a made-up one opens nothing for anybody.
  'GET /files/:id/content': {
    allowed: everyone,
    refusedWith: 'access_denied',
    input: () => ({
      params: { id: randomUUID() },
      query: { size: 'full', expires: 9e9, signature: 'x' },
    }),
  },
};
