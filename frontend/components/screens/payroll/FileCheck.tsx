import type { PayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import { describePayrollProblem, type PayrollProblem } from '@prumo/core/rules/payroll/problems';
import { writePayroll } from '@prumo/core/rules/payroll/write-payroll';
import type { LocalDate } from '@prumo/core/time/units';
import { useMemo } from 'react';
import type { PayrollSetup } from '../../../hooks/payroll/usePayrollSetup';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { useLanguage } from '../../../stores/preferences';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { UnsettledBanks } from '../../hours/UnsettledBanks';
import { FileLines } from './FileLines';
import { IncompleteDays } from './IncompleteDays';

const PROBLEMS_SHOWN = 5;

function Problems({ problems }: { problems: PayrollProblem[] }) {
  const t = useTexts(payrollTexts);
  const language = useLanguage();
  const screens = useScreens();
  const canMend = useMember().can('setup:write');
  const unshown = problems.length - PROBLEMS_SHOWN;
  const sentences = [
    ...problems.slice(0, PROBLEMS_SHOWN).map((each) => describePayrollProblem(each, language)),
    ...(unshown > 0 ? [t('more', { count: unshown })] : []),
    ...(canMend ? [] : [t('askAdmin')]),
  ];
  return (
    <Callout tone="danger" title={t('cannotWrite')} text={sentences.join('\n')}>
      {canMend && (
        <Button
          mode="outlined"
          tone="danger"
          label={t('editCodes')}
          onPress={() => screens.navigate('PayrollCodes')}
        />
      )}
    </Callout>
  );
}

type Props = Pick<PayrollSetup, 'layout' | 'settings'> & {
  totals: PayrollTotals;
  teamId: string | undefined;
  payDate: LocalDate;
};

/** Runs the server's own writer on the totals, so it shows exactly what would be downloaded. */
export function FileCheck({ layout, settings, totals, teamId, payDate }: Props) {
  const t = useTexts(payrollTexts);
  const screens = useScreens();
  const { lines, problems } = useMemo(
    () => writePayroll({ layout, settings, run: { ...totals, payDate } }),
    [layout, settings, totals, payDate],
  );
  return (
    <>
      {problems.length > 0 && <Problems problems={problems} />}
      {totals.provisional && (
        <Callout tone="warning" text={t('provisional')}>
          <Button
            mode="outlined"
            tone="warning"
            label={t('goToClosing')}
            onPress={() => screens.navigate('Closing', { month: totals.month, teamId })}
          />
        </Callout>
      )}
      <UnsettledBanks month={totals.month} teamId={teamId} />
      {totals.incompleteDays.length > 0 && <IncompleteDays days={totals.incompleteDays} />}
      <FileLines lines={lines} separator={layout.separator} />
    </>
  );
}
