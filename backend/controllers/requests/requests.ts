import {
  cancelRequest,
  countReviewQueue,
  createRequest,
  endLeave,
  getRequest,
  getRequestDocument,
  listRequests,
  listReviewQueue,
  reviewRequest,
  reviewRequests,
  revokeRequest,
} from '@prumo/core/contracts/requests/requests';
import { route } from '../../http/route';
import { endLeaveEarly } from '../../services/requests/end-early';
import { fileRequest } from '../../services/requests/file';
import {
  countPendingRequests,
  findRequests,
  findReviewQueue,
  linkToDocument,
  readRequest,
} from '../../services/requests/read';
import {
  decideRequest,
  decideRequests,
  revokeApproval,
  withdrawRequest,
} from '../../services/requests/review';

export const requestRoutes = [
  route(createRequest, ({ context, actor, body }) => fileRequest(context, actor, body)),
  route(listRequests, ({ context, actor, query }) => findRequests(context, actor, query)),
  route(listReviewQueue, ({ context, actor, query }) => findReviewQueue(context, actor, query)),
  route(countReviewQueue, async ({ context, actor, query }) => ({
    count: await countPendingRequests(context.db, actor, query.teamId),
  })),
  route(getRequest, ({ context, actor, params }) => readRequest(context.db, actor, params.id)),
  route(getRequestDocument, ({ context, actor, params }) =>
    linkToDocument(context, actor, params.id),
  ),
  route(reviewRequest, ({ context, actor, params, body }) =>
    decideRequest(context, actor, params.id, body),
  ),
  route(reviewRequests, ({ context, actor, body }) =>
    decideRequests(context, actor, body.ids, body),
  ),
  route(cancelRequest, ({ context, actor, params }) => withdrawRequest(context, actor, params.id)),
  route(endLeave, ({ context, actor, params, body }) =>
    endLeaveEarly(context, actor, params.id, body),
  ),
  route(revokeRequest, ({ context, actor, params, body }) =>
    revokeApproval(context, actor, params.id, body.comment),
  ),
];
