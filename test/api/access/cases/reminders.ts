import { selfAndLeaders } from '../callers';

export default {
  'GET /employees/:id/reminders': {
    allowed: selfAndLeaders,
    input: ({ self }) => ({ params: self }),
  },
};
