import { randomUUID } from 'node:crypto';
import { anyAdmin, anyLeader, selfAndLeaders, theirLeaders } from '../callers';

const range = { from: '2027-04-01', to: '2027-04-05' };

const companyWide = { allowed: anyAdmin, input: () => ({ query: range }) };

const ofTeam = {
  allowed: theirLeaders,
  input: ({ company }) => ({ query: { ...range, teamId: company.team.id } }),
};

export default {
  'GET /exports/afd': companyWide,
  'GET /exports/afd/zip': companyWide,
  'GET /exports/aej': companyWide,
  'GET /exports/aej/zip': companyWide,
  'GET /exports/afd1510': companyWide,
  'GET /exports/afd1510/zip': companyWide,
  'GET /exports/inspection-pack': companyWide,
  'GET /exports/afd-extract': ofTeam,
  'GET /inspection-warnings': ofTeam,
  'GET /exports/mirrors': ofTeam,
  'GET /employees/:id/mirror/pdf': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ params: self, query: { month: '2027-04' } }),
  },
  'GET /employees/:id/dossier': {
    allowed: theirLeaders,
    input: ({ self }) => ({ params: self, query: range }),
  },
  'GET /export-progress/:id': {
    allowed: anyLeader,
    input: () => ({ params: { id: randomUUID() } }),
  },
  'GET /reports/audit': { allowed: anyAdmin },
  'GET /compliance': { allowed: anyLeader },
};
