import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import type { PayrollCheck } from '@prumo/core/contracts/payroll/check';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { CheckList } from './CheckList';

export function LatePunches({ totals }: { totals: PayrollCheck }) {
  const t = useTexts(payrollTexts);
  const format = useFormat();
  const screens = useScreens();
  const count = totals.counts.latePunches;
  return (
    <CheckList
      title={t('late', { count })}
      hint={t('lateHint')}
      totals={totals}
      itemsOf={({ latePunches }) => latePunches}
      count={count}
      keyOf={({ id }) => id}
      onOpen={({ employeeId }) => screens.navigate('Mirror', { employeeId, month: totals.month })}
    >
      {({ at, awaitsAcceptance }) => (
        <>
          <Text tone="neutral">{format.dateTime(at)}</Text>
          <Tag
            tone="warning"
            icon={clockAlert}
            label={t(awaitsAcceptance ? 'needsAccepting' : 'needsReopening')}
          />
        </>
      )}
    </CheckList>
  );
}
