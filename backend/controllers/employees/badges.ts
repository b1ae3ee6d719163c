import { printBadges, reissueQrToken } from '@prumo/core/contracts/employees/badges';
import { route } from '../../http/route';
import { badgeSheet, replaceQrToken } from '../../services/employees/badges/badges';

export const badgeRoutes = [
  route(reissueQrToken, ({ context, actor, params }) => replaceQrToken(context, actor, params.id)),
  route(printBadges, ({ context, actor, body }) => badgeSheet(context, actor, body)),
];
