import { anyLeader, theirLeaders } from '../callers';

const ofTheTeam = (query = {}) => ({
  allowed: theirLeaders,
  input: ({ company }) => ({ query: { teamId: company.team.id, ...query } }),
});

export default {
  'GET /dashboard': ofTheTeam(),
  'GET /dashboard/presence': { allowed: anyLeader },
  'GET /dashboard/days': ofTheTeam({ flag: 'incomplete' }),
  'GET /dashboard/banks': { allowed: anyLeader, input: () => ({ query: { group: 'debt' } }) },
  'GET /dashboard/refused-punches': { allowed: anyLeader },
  'GET /dashboard/terminals': { allowed: anyLeader },
  'GET /mirrors/neighbours': ofTheTeam(),
  'GET /monitor': ofTheTeam(),
  'GET /events': {
    allowed: theirLeaders,
    input: ({ self }) => ({ query: { employeeId: self.id } }),
  },
  'GET /events/:id': { allowed: theirLeaders, input: ({ punch }) => ({ params: punch }) },
};
