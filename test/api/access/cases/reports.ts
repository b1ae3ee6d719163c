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
};
