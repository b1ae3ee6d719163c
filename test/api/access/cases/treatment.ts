import { createHash, randomUUID } from 'node:crypto';
import { theirLeaders } from '../callers';

const NO_MARKS = createHash('md5').update('[]').digest('hex');

const check = ({ self }) => ({
  id: randomUUID(),
  reasonCode: 'other',
  text: 'Looked at it twice.',
  days: [{ employeeId: self.id, date: '2027-01-10', version: NO_MARKS, fix: { kind: 'check' } }],
});

const ofTheTeam = {
  allowed: theirLeaders,
  input: ({ company }) => ({
    query: { teamId: company.team.id, from: '2027-03-01', to: '2027-03-31' },
  }),
};

export default {
  'GET /treatment/days': ofTheTeam,
  'GET /treatment/days/count': ofTheTeam,
  'POST /treatment/steps': { allowed: theirLeaders, input: (scene) => ({ body: check(scene) }) },
  'POST /treatment/steps/:id/undo': {
    allowed: ['admin'],
    // Only whoever took a step undoes it.
    notByKey: true,
    async input(scene) {
      const step = check(scene);
      await scene.company.admin.post('/treatment/steps', step);
      return { params: step };
    },
  },
};
