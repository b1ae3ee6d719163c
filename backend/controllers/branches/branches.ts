import * as branches from '@prumo/core/contracts/branches/branches';
import { route } from '../../http/route';
import { findBranchChoices } from '../../services/branches/choices';
import { findBranchClosings } from '../../services/branches/closings';
import { transfer, undoTransfer } from '../../services/branches/transfer';

export const branchRoutes = [
  route(branches.transferEmployee, ({ context, actor, params, body }) =>
    transfer(context, actor, params.id, body),
  ),
  route(branches.cancelTransfer, ({ context, actor, params }) =>
    undoTransfer(context, actor, params.id),
  ),
  route(branches.getBranchChoices, ({ context, actor, params }) =>
    findBranchChoices(context, actor, params.id),
  ),
  route(branches.listBranchClosings, ({ context, actor, query }) =>
    findBranchClosings(context, actor, query.month),
  ),
];
