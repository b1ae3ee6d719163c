import { monthOf } from '@prumo/core/time/calendar';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../../../data/errors';
import { memberships } from '../../../models/auth';
import { planRequests } from '../../../models/rosters';
import { listener } from '../../events';
import type { NewNotice } from '../kinds/index';
import { postNotices, withdrawNotices } from '../post';

/** Each party hears of the steps that others took. Their own step only clears what they had. */
export const tellOfPlanRequest = listener(
  'tell-of-plan-request',
  async (context, { requestId }) => {
    const isAuthor = and(
      eq(memberships.accountId, planRequests.authorId),
      eq(memberships.companyId, planRequests.companyId),
    );
    const { request, authorId } = onlyRow(
      await context.db
        .select({ request: planRequests, authorId: memberships.employeeId })
        .from(planRequests)
        .leftJoin(memberships, isAuthor)
        .where(eq(planRequests.id, requestId)),
    );
    const { id, kind, status, date, teamId, askerName, colleagueId, comment } = request;
    const facts = { id, kind, status, date, askerName, comment: null };
    const rosterPath =
      kind === 'cover' ? `/roster?teamId=${teamId}&month=${monthOf(date)}` : undefined;
    const to = (employeeId: string | null, more = {}): NewNotice[] =>
      employeeId ? [{ employeeId, kind: 'plan_request_moved', facts: { ...facts, ...more } }] : [];

    const [toAuthor, toColleague] = [to(authorId, { comment, rosterPath }), to(colleagueId)];
    const byColleague = colleagueId !== null && ['pending', 'declined'].includes(status);
    const byAuthor = !byColleague && ['offered', 'pending', 'cancelled'].includes(status);
    await withdrawNotices(context, byAuthor ? toAuthor : byColleague ? toColleague : []);
    await postNotices(context, [
      ...(byAuthor ? [] : toAuthor),
      ...(byColleague ? [] : toColleague),
    ]);
  },
);
