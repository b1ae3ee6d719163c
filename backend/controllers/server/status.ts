import { getHealth, getServerInfo } from '@prumo/core/contracts/server/status';
import { route } from '../../http/route';
import { checkHealth } from '../../services/server/health';
import { describeServer } from '../../services/server/status';

export const serverRoutes = [
  route(getHealth, ({ context }) => checkHealth(context)),
  route(getServerInfo, ({ context }) => describeServer(context)),
];
