import { acceptPunch, annulPunch, movePunch } from '@prumo/core/contracts/requests/punch-reviews';
import { route } from '../../http/route';
import { moveToWorkday } from '../../services/requests/move-punch';
import { acceptDrift, annul } from '../../services/requests/punch-reviews';

export const punchReviewRoutes = [
  route(annulPunch, ({ context, actor, params, body }) =>
    annul(context, actor, params.id, body.reason),
  ),
  route(acceptPunch, ({ context, actor, params }) => acceptDrift(context, actor, params.id)),
  route(movePunch, ({ context, actor, params, body }) =>
    moveToWorkday(context, actor, params.id, body),
  ),
];
