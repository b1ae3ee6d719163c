import check from '@iconify-icons/mdi/check';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import type { PayrollCheck } from '@prumo/core/contracts/payroll/check';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { CheckList } from './CheckList';

export function IncompleteDays({ totals }: { totals: PayrollCheck }) {
  const t = useTexts(payrollTexts);
  const format = useFormat();
  const screens = useScreens();
  const count = totals.counts.incompleteDays;
  return (
    <CheckList
      title={t('incomplete', { count })}
      hint={t('incompleteHint')}
      totals={totals}
      itemsOf={({ incompleteDays }) => incompleteDays}
      count={count}
      keyOf={({ employeeId, date }) => employeeId + date}
      onOpen={({ employeeId, date }) => screens.navigate('Day', { employeeId, date })}
    >
      {({ date, acceptedBy }) => (
        <>
          <Text tone="neutral">{format.shortDate(date)}</Text>
          {acceptedBy ? (
            <Tag icon={check} label={t('acceptedBy', { name: acceptedBy })} />
          ) : (
            <Tag tone="warning" icon={clockAlert} label={t('uncorrected')} />
          )}
        </>
      )}
    </CheckList>
  );
}
