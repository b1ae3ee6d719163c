import { randomUUID } from 'node:crypto';
import { everyone } from '../callers';

const open = (body, refusedWith) => ({
  allowed: everyone,
  refusedWith,
  input: (scene) => ({ body: body(scene) }),
});

export default {
  'POST /calls/withdraw': open(() => ({ key: randomUUID() })),
};
