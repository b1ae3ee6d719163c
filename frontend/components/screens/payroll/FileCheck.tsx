import type { PayrollCheck } from '@prumo/core/contracts/payroll/check';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { UnsettledBanks } from '../../hours/UnsettledBanks';
import { Loading } from '../../layouts/States';
import { LeftOut } from '../../reports/LeftOut';
import { FileLines } from './FileLines';
import { IncompleteDays } from './IncompleteDays';
import { LatePunches } from './LatePunches';
import { Problems } from './Problems';

function OpenMonth({ month, totals }: { month: string; totals: PayrollCheck }) {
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
          onPress={() => screens.navigate('Closing', { month, teamId: totals.teamId })}
        />
      )}
    </Callout>
  );
}

interface Props {
  totals: PayrollCheck;
  layoutId: string;
  /** The problems and lines at hand are those of another layout or pay date. */
  rechecking: boolean;
}

/** What the server found when it wrote the file, so it shows exactly what would be downloaded. */
export function FileCheck({ layoutId, totals, rechecking }: Props) {
  const { problems, firstLines, lineCount, separator } = totals;
  return (
    <>
      {problems.length > 0 && !rechecking && (
        <Problems problems={problems} people={totals.people} layoutId={layoutId} />
      )}
      <UnsettledBanks month={totals.month} teamId={totals.teamId} />
      <LeftOut names={totals.leftOut} />
      {totals.openMonths.map((month) => (
        <OpenMonth key={month} month={month} totals={totals} />
      ))}
      {totals.latePunches.length > 0 && <LatePunches totals={totals} />}
      {totals.incompleteDays.length > 0 && <IncompleteDays totals={totals} />}
      {rechecking ? (
        <Loading />
      ) : (
        <FileLines lines={firstLines} lineCount={lineCount} separator={separator} />
      )}
    </>
  );
}
