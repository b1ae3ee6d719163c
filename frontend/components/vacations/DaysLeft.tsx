import { getVacationBalance } from '@prumo/core/contracts/vacations/balances';
import { screenIcons } from '../../constants/screen-icons';
import { useApiQuery } from '../../hooks/api/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { vacationBalanceTexts } from '../../locales/vacations/balances';
import { Fact } from '../common/Fact';

/** A person's days to book and their deadline, in one line. */
export function DaysLeft({ employeeId: id }: { employeeId: string }) {
  const t = useTexts(vacationBalanceTexts);
  const format = useFormat();
  const balance = useApiQuery(getVacationBalance, { params: { id } }).data;
  if (!balance) return null;
  const { alert, daysLeft: count, deadline } = balance;
  const left = alert === 'no_opening' ? t('alert.no_opening') : t('daysLeftOf', { count });
  const by = deadline ? ` · ${t('deadlineOn', { date: format.date(deadline) })}` : '';
  return <Fact icon={screenIcons.Bank} text={left + by} />;
}
