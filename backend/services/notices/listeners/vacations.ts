import { eq } from 'drizzle-orm';
import { onlyRow } from '../../../data/errors';
import { vacations } from '../../../models/vacations';
import { listener } from '../../events';
import { postNotices } from '../post';
import { findAudience } from './audience';

function outcomeOf({ active, status, requestStatus }: typeof vacations.$inferSelect) {
  if (active && status === 'approved') return 'approved';
  return requestStatus === 'rejected' ? 'rejected' : 'cancelled';
}

export const tellOfVacation = listener('tell-of-vacation', async (context, { vacationId }) => {
  const vacation = onlyRow(
    await context.db.select().from(vacations).where(eq(vacations.id, vacationId)),
  );
  const { companyId, employeeId, start: from, end: to, comment } = vacation;
  const { employeeIds } = await findAudience(context, companyId, [employeeId]);
  if (employeeIds.length === 0) return;
  const facts = { vacationId, from, to, comment, outcome: outcomeOf(vacation) } as const;
  await postNotices(context, [{ employeeId, kind: 'vacation_decided', facts }]);
});
