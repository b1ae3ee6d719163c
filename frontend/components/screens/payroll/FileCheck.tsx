import type { PayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import { writePayroll } from '@prumo/core/rules/payroll/write-payroll';
import type { LocalDate } from '@prumo/core/time/units';
import { useMemo } from 'react';
import type { PayrollSetup } from '../../../hooks/payroll/usePayrollSetup';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { UnsettledBanks } from '../../hours/UnsettledBanks';
import { LeftOut } from '../../reports/LeftOut';
import { FileLines } from './FileLines';
import { IncompleteDays } from './IncompleteDays';
import { LatePunches } from './LatePunches';
import { Problems } from './Problems';

function OpenMonth({
  month,
  totals,
  teamId,
}: Pick<Props, 'totals' | 'teamId'> & { month: string }) {
  const t = useTexts(payrollTexts);
  const screens = useScreens();
  const named = { month: useFormat().month(month) };
  return (
    <Callout
      tone="warning"
      title={t('monthOpen', named)}
      text={t(month === totals.month ? 'provisional' : 'earlierOpen')}
    >
      {useMember().can('periods:close') && (
        <Button
          mode="outlined"
          tone="warning"
          label={t('goToClosing')}
          accessibilityLabel={`${t('goToClosing')}: ${named.month}`}
          onPress={() => screens.navigate('Closing', { month, teamId })}
        />
      )}
    </Callout>
  );
}

type Props = Pick<PayrollSetup, 'layout' | 'layoutId' | 'settings'> & {
  totals: PayrollTotals;
  teamId: string | undefined;
  payDate: LocalDate;
};

/** Runs the server's own writer on the totals, so it shows exactly what would be downloaded. */
export function FileCheck({ layout, layoutId, settings, totals, teamId, payDate }: Props) {
  const { lines, problems } = useMemo(
    () => writePayroll({ layout, settings, run: { ...totals, payDate } }),
    [layout, settings, totals, payDate],
  );
  return (
    <>
      {problems.length > 0 && (
        <Problems problems={problems} people={totals.people} layoutId={layoutId} />
      )}
      <UnsettledBanks month={totals.month} teamId={teamId} />
      <LeftOut names={totals.leftOut} />
      {totals.openMonths.map((month) => (
        <OpenMonth key={month} month={month} totals={totals} teamId={teamId} />
      ))}
      {totals.latePunches.length > 0 && <LatePunches {...totals} />}
      {totals.incompleteDays.length > 0 && <IncompleteDays days={totals.incompleteDays} />}
      <FileLines lines={lines} separator={layout.separator} />
    </>
  );
}
