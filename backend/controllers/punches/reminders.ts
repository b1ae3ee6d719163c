import { getReminders } from '@prumo/core/contracts/punches/reminders';
import { route } from '../../http/route';
import { readReminders } from '../../services/punches/reminders';

export const reminderRoutes = [
  route(getReminders, ({ context, actor, params }) => readReminders(context, actor, params.id)),
];
