import { everyone } from '../callers';

export default {
  'GET /health': { allowed: everyone },
  'GET /server': { allowed: everyone },
};
