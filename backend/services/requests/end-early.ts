import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { endLeave } from '@prumo/core/contracts/requests/requests';
import { addDays } from '@prumo/core/time/calendar';
import { eq } from 'drizzle-orm';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { publish } from '../events';
import { changeHours, hoursTransaction } from '../hours/change-hours';
import { daysOf } from './checks';
import { requestEntry } from './log-entries';
import { lockRequest, readRequest } from './read';

/** Only the days given back must be open, so a leave that began in a closed month can still end. */
export const endLeaveEarly = (
  context: Context,
  actor: Actor,
  id: string,
  { endDate }: BodyOf<typeof endLeave>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const before = await lockRequest(tx, actor, id);
    if (before.status !== 'approved' || before.date === before.endDate)
      throw new Refusal('request_not_endable');
    const field = 'endDate';
    if (endDate < before.date || endDate >= before.endDate) {
      const to = addDays(before.endDate, -1);
      throw new Refusal('end_outside_leave', { field, from: before.date, to });
    }
    await tx.update(requests).set({ endDate }).where(eq(requests.id, id));
    const request = await readRequest(tx, actor, id);
    await changeHours(tx, actor, {
      days: [{ ...daysOf(before), from: addDays(endDate, 1), field }],
      log: [
        {
          ...requestEntry(request),
          action: 'changed',
          from: endDate,
          to: before.endDate,
          changes: { endDate: { from: before.endDate, to: endDate } },
        },
      ],
    });
    await publish(tx, 'leaveShortened', [{ requestId: id }]);
    return request;
  });
