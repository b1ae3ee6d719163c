import { eq } from 'drizzle-orm';
import { requests } from '../../../models/requests';
import { listener } from '../../events';
import { postNotices } from '../post';

export const tellOfDecision = listener('mail-request-result', async (context, decided) => {
  const { requestId, decision } = decided;
  const [request] = await context.db.select().from(requests).where(eq(requests.id, requestId));
  // An approval that was taken back meanwhile has a notice of its own.
  if (request?.status !== decision) return;
  const { employeeId, type, date: from, endDate: to, times, comment } = request;
  const reviewerName = request.reviewerName ?? '';
  const filedForThem = request.filedByName !== null;
  const facts = { requestId, decision, type, from, to, times, reviewerName, comment, filedForThem };
  await postNotices(context, [{ employeeId, kind: 'request_decided', facts }]);
});

export const tellOfShortenedLeave = listener(
  'tell-of-shortened-leave',
  async (context, { requestId }) => {
    const [request] = await context.db.select().from(requests).where(eq(requests.id, requestId));
    if (request?.status !== 'approved') return;
    const { employeeId, date: from, endDate: to } = request;
    await postNotices(context, [
      { employeeId, kind: 'leave_shortened', facts: { requestId, from, to } },
    ]);
  },
);
