import { withdrawCall } from '@prumo/core/contracts/repeats/repeats';
import { route } from '../../http/route';
import { withdrawKey } from '../../services/repeats/run-once';

export const repeatRoutes = [
  route(withdrawCall, ({ context, client, body }) => withdrawKey(context, client, body.key)),
];
