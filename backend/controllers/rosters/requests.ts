import { listCovers, offerCover } from '@prumo/core/contracts/rosters/covers';
import { getOwnSchedule, listSwapPartners } from '@prumo/core/contracts/rosters/own-schedule';
import * as api from '@prumo/core/contracts/rosters/requests';
import { route } from '../../http/route';
import { askToCover, findCovers } from '../../services/rosters/covers';
import { findSwapPartners, readOwnSchedule } from '../../services/rosters/own-schedule';
import { askForChange } from '../../services/rosters/requests/ask';
import { answerOffer, reviewChange, withdrawRequest } from '../../services/rosters/requests/decide';
import { findPlanRequestQueue } from '../../services/rosters/requests/queue';

export const planRequestRoutes = [
  route(getOwnSchedule, ({ context, actor }) => readOwnSchedule(context, actor)),
  route(listSwapPartners, ({ context, actor, query }) =>
    findSwapPartners(context, actor, query.date),
  ),
  route(api.askForPlan, ({ context, actor, body }) => askForChange(context, actor, body)),
  route(api.answerPlanRequest, ({ context, actor, params, body }) =>
    answerOffer(context, actor, params.id, body.accepted),
  ),
  route(api.cancelPlanRequest, ({ context, actor, params }) =>
    withdrawRequest(context, actor, params.id),
  ),
  route(api.listPlanRequestQueue, ({ context, actor, query }) =>
    findPlanRequestQueue(context, actor, query),
  ),
  route(api.reviewPlanRequest, ({ context, actor, params, body }) =>
    reviewChange(context, actor, params.id, body),
  ),
  route(listCovers, ({ context, actor, query }) => findCovers(context, actor, query)),
  route(offerCover, ({ context, actor, body }) => askToCover(context, actor, body)),
];
