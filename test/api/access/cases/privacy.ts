import { admins, anyPerson } from '../callers';

const aboutSelf = ({ self }) => ({ params: self });

export default {
  'GET /employees/:id/data': { allowed: admins, input: aboutSelf },
  'GET /me/data': { allowed: anyPerson },
};
