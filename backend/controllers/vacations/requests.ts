import {
  askForVacation,
  listVacationQueue,
  reviewVacation,
  withdrawVacationRequest,
} from '@prumo/core/contracts/vacations/requests';
import { route } from '../../http/route';
import { findVacationQueue } from '../../services/vacations/queue';
import {
  decideVacation,
  requestVacation,
  withdrawVacation,
} from '../../services/vacations/requests';

export const vacationRequestRoutes = [
  route(askForVacation, ({ context, actor, body }) => requestVacation(context, actor, body)),
  route(listVacationQueue, ({ context, actor, query }) => findVacationQueue(context, actor, query)),
  route(reviewVacation, ({ context, actor, params, body }) =>
    decideVacation(context, actor, params.id, body),
  ),
  route(withdrawVacationRequest, ({ context, actor, params }) =>
    withdrawVacation(context, actor, params.id),
  ),
];
