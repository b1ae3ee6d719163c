import * as field from '@prumo/core/contracts/fields';
import { listRequests, LONGEST_ABSENCE_DAYS } from '@prumo/core/contracts/requests/requests';
import { leaveWarningsOf } from '@prumo/core/rules/requests/leave-warnings';
import type { Reason } from '@prumo/core/rules/requests/reason-settings';
import { daysBetween } from '@prumo/core/time/calendar';
import { useApiQuery } from '../../../hooks/api/useApi';
import type { RequestForm } from '../../../hooks/requests/useRequestForm';
import { LeaveWarnings } from '../../requests/LeaveWarnings';

/** What the reviewer will be told. Offline, only the days of this request are counted. */
export function DraftWarnings({ form, reason }: { form: RequestForm; reason: Reason }) {
  const { id, type, employeeId, date, endDate, times } = form.watch();
  const { data } = useApiQuery(
    listRequests,
    { query: { employeeId, reasonCode: reason.id, limit: 100 } },
    { enabled: Boolean(employeeId) },
  );
  const from = field.date.safeParse(date).data;
  const to = field.date.safeParse((type === 'absence' && endDate) || date).data;
  if (!from || !to || to < from || daysBetween(from, to) >= LONGEST_ABSENCE_DAYS) return null;

  const others = (data?.items ?? [])
    .filter((other) => other.id !== id && other.type !== 'correction')
    .filter(({ status }) => status === 'approved' || status === 'pending')
    .map((other) => ({ from: other.date, to: other.endDate, times: other.times }));
  const typed = times.filter((time, index) => index === 0 || field.time.safeParse(time).success);
  return <LeaveWarnings warnings={leaveWarningsOf(reason, { from, to, times: typed }, others)} />;
}
