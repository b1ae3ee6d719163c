import cancel from '@iconify-icons/mdi/cancel';
import check from '@iconify-icons/mdi/check';
import closeCircle from '@iconify-icons/mdi/close-circle';
import pencil from '@iconify-icons/mdi/pencil-outline';
import timerSand from '@iconify-icons/mdi/timer-sand';
import { vacationDays, type Vacation } from '@prumo/core/contracts/vacations/vacations';
import { isWithin } from '@prumo/core/time/calendar';
import { screenIcons } from '../../constants/screen-icons';
import { useCurrentDate } from '../time/useCurrentDate';
import { useFormat } from '../useFormat';
import { useTexts } from '../useTexts';
import { vacationTexts } from '../../locales/vacations/vacations';

const looks = {
  planned: { icon: pencil, tone: 'neutral' },
  requested: { icon: timerSand, tone: 'warning' },
  approved: { icon: check, tone: 'success' },
  underWay: { icon: screenIcons.Vacations, tone: 'primary' },
  rejected: { icon: closeCircle, tone: 'danger' },
  cancelled: { icon: cancel, tone: 'neutral' },
} as const;

function stateOf({ start, end, status, active, requestStatus }: Vacation, today: string) {
  if (!active) return requestStatus === 'rejected' ? 'rejected' : 'cancelled';
  if (status === 'planned') return requestStatus === 'pending' ? 'requested' : 'planned';
  return isWithin(today, { from: start, to: end }) ? 'underWay' : 'approved';
}

/** A vacation's dates, its length and its status `Tag`, as every card words them. */
export function useVacationFacts(vacation: Vacation) {
  const t = useTexts(vacationTexts);
  const format = useFormat();
  const state = stateOf(vacation, useCurrentDate());
  const sold = vacation.soldDays > 0 ? ` · ${t('sold', { count: vacation.soldDays })}` : '';
  return {
    dates: t('range', { start: format.date(vacation.start), end: format.date(vacation.end) }),
    length: t('days', { count: vacationDays(vacation) }) + sold,
    tag: { ...looks[state], label: t(state) },
  };
}
