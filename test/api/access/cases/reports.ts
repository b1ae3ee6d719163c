import { anyLeader } from '../callers';

const month = '2027-04';

export default {
  'GET /reports/:kind': {
    allowed: anyLeader,
    input: () => ({ params: { kind: 'bank' }, query: { month } }),
  },
  'GET /reports/:kind/file': {
    allowed: anyLeader,
    input: () => ({ params: { kind: 'attendance' }, query: { month, format: 'csv' } }),
  },
  'GET /reports/breaches': { allowed: anyLeader, input: () => ({ query: { month } }) },
  'GET /reports/breaches/cases': {
    allowed: anyLeader,
    input: () => ({ query: { month, kind: 'short_break' } }),
  },
  'GET /reports/breaches/file': {
    allowed: anyLeader,
    input: () => ({ query: { month, format: 'csv' } }),
  },
};
