import { getAccessPolicy, updateAccessPolicy } from '@prumo/core/contracts/company/access-policy';
import * as admins from '@prumo/core/contracts/company/admins';
import { route } from '../../http/route';
import { changeAccessPolicy, readAccessPolicy } from '../../services/company/access-policy';
import {
  findAdmins,
  inviteOutsideAdmin,
  removeOutsideAdmin,
  withdrawInvite,
} from '../../services/company/admins';

export const adminRoutes = [
  route(admins.listAdmins, ({ context, actor }) => findAdmins(context, actor)),
  route(admins.inviteAdmin, ({ context, actor, body }) => inviteOutsideAdmin(context, actor, body)),
  route(admins.withdrawAdminInvite, ({ context, actor, params }) =>
    withdrawInvite(context, actor, params.id),
  ),
  route(admins.removeAdmin, ({ context, actor, params }) =>
    removeOutsideAdmin(context, actor, params.id),
  ),
  route(getAccessPolicy, ({ context, actor }) => readAccessPolicy(context.db, actor)),
  route(updateAccessPolicy, ({ context, actor, body }) => changeAccessPolicy(context, actor, body)),
];
