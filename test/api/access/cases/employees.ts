import { employeeDetails, unique } from '../../../support/company';
import { admins, selfAndLeaders, theirLeaders } from '../callers';
import { recordCases } from '../record-cases';

export default {
  ...recordCases('/positions', () => ({ title: unique('Position ') })),
  ...recordCases(
    '/teams',
    ({ ownManager }) => ({ name: unique('Team '), managerIds: [ownManager.id] }),
    { readers: theirLeaders, creators: admins },
  ),
  ...recordCases('/employees', ({ company }) => employeeDetails({ teamId: company.team.id }), {
    creators: admins,
  }),
  'GET /employees/:id': { allowed: selfAndLeaders, input: ({ self }) => ({ params: self }) },
  'POST /employees/:id/invite': {
    allowed: admins,
    refusedWith: 'cannot_invite',
    input: ({ self }) => ({ params: self }),
  },
};
