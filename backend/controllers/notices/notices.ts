import {
  countUnreadNotices,
  listNotices,
  markNoticesRead,
} from '@prumo/core/contracts/notices/notices';
import { route } from '../../http/route';
import { countUnread, findNotices, markRead } from '../../services/notices/inbox';

export const noticeRoutes = [
  route(listNotices, ({ context, actor, query }) => findNotices(context, actor, query)),
  route(countUnreadNotices, ({ context, actor }) => countUnread(context, actor)),
  route(markNoticesRead, ({ context, actor, body }) => markRead(context, actor, body)),
];
