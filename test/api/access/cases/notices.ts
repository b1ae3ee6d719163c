import { anyPerson } from '../callers';

export default {
  'GET /me/notices': { allowed: anyPerson },
  'GET /me/notices/count': { allowed: anyPerson },
  'POST /me/notices/read': { allowed: anyPerson, input: () => ({ body: {} }) },
};
