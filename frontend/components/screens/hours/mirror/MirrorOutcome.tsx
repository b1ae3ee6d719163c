import type { Mirror } from '@prumo/core/contracts/hours/mirror';
import { balanceLinesOf } from '@prumo/core/rules/hours/balance-lines';
import { payrollLinesOf } from '@prumo/core/rules/hours/payroll-lines';
import { setAsideIn } from '@prumo/core/rules/hours/totals';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { TOUCH_TARGET } from '../../../../constants/theme';
import { useWarningText } from '../../../../hooks/hours/useWarningText';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { dayTexts } from '../../../../locales/hours/days';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { useLanguage } from '../../../../stores/preferences';
import { Button } from '../../../common/Button';
import { Card } from '../../../common/Card';
import { LabelledValue } from '../../../common/Fact';
import { Heading, Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { toneOfBalance } from '../../../hours/Balance';
import { Grid } from '../../../layouts/Grid';
import type { MonthProps } from './MonthParts';
import { PlanRewrites } from './PlanRewrites';

function BalanceCard({ mirror: { days, totals } }: { mirror: Mirror }) {
  const t = useTexts(mirrorTexts);
  const nameOf = useTexts(dayTexts);
  const lines = balanceLinesOf(totals, setAsideIn(days), useLanguage());
  return (
    <Card style={{ flexGrow: 1 }}>
      <Heading>{t('monthBalance')}</Heading>
      {lines.map(([label, value]) => (
        <LabelledValue key={label} label={label} value={value} />
      ))}
      <LabelledValue
        label={nameOf('balance')}
        value={formatBalance(totals.balanceMin)}
        tone={toneOfBalance(totals.balanceMin)}
      />
    </Card>
  );
}

interface FiguresProps {
  mirror: Mirror;
  onOpenBank?: () => void;
}

function BankCard({ mirror, onOpenBank }: FiguresProps) {
  const t = useTexts(mirrorTexts);
  const { totals, bankOpeningMin, bankRevisedMin, bankClosingMin } = mirror;
  const postedMin = bankClosingMin - bankOpeningMin - bankRevisedMin - totals.bankMin;
  return (
    <Card style={{ flexGrow: 1 }}>
      <Heading>{useTexts(dayTexts)('bankMin')}</Heading>
      <LabelledValue label={t('bankOpening')} value={formatBalance(bankOpeningMin)} />
      {bankRevisedMin !== 0 && (
        <LabelledValue label={t('bankRevised')} value={formatBalance(bankRevisedMin)} />
      )}
      <LabelledValue label={t('bankDays')} value={formatBalance(totals.bankMin)} />
      {postedMin !== 0 && (
        <LabelledValue label={t('bankPosted')} value={formatBalance(postedMin)} />
      )}
      <LabelledValue
        label={t('bankClosing')}
        value={formatBalance(bankClosingMin)}
        tone={toneOfBalance(bankClosingMin)}
      />
      {mirror.bankRevisedSinceMin !== 0 && (
        <Text variant="bodySmall" tone="neutral">
          {t('bankRevisedSince', { change: formatBalance(mirror.bankRevisedSinceMin) })}
        </Text>
      )}
      {onOpenBank && <Button mode="tonal" label={t('openBank')} onPress={onOpenBank} />}
    </Card>
  );
}

function PayrollCard({ totals }: Pick<Mirror, 'totals'>) {
  const t = useTexts(mirrorTexts);
  const items = payrollLinesOf(totals, useLanguage());
  return (
    <Card style={{ flexGrow: 1 }}>
      <Heading>{t('payroll')}</Heading>
      {items.length === 0 && <Text tone="neutral">{t('nothingForPayroll')}</Text>}
      {items.map(({ label, minutes }) => (
        <LabelledValue key={label} label={label} value={formatDuration(minutes)} />
      ))}
    </Card>
  );
}

function WarningsCard({ mirror, onOpenDay }: MonthProps) {
  const t = useTexts(mirrorTexts);
  const format = useFormat();
  const describe = useWarningText();
  const days = mirror.days.filter(({ warnings }) => warnings.length > 0);
  if (days.length === 0) return null;
  return (
    <Card stripe="warning" style={{ gap: 4 }}>
      <Heading>{t('warnings')}</Heading>
      {days.map(({ date, warnings }) => (
        <Touchable
          key={date}
          onPress={() => onOpenDay(date)}
          style={{ flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET }}
        >
          <Text bold style={{ minWidth: 56 }}>
            {format.dayAndMonth(date)}
          </Text>
          <Text fill>{warnings.map(describe).join(' ')}</Text>
        </Touchable>
      ))}
    </Card>
  );
}

export const MonthFigures = ({ mirror, onOpenBank }: FiguresProps) => (
  <>
    <Grid minColumnWidth={250} gap={16}>
      <BalanceCard mirror={mirror} />
      <BankCard mirror={mirror} onOpenBank={onOpenBank} />
      <PayrollCard totals={mirror.totals} />
    </Grid>
    <PlanRewrites mirror={mirror} />
  </>
);

/** What the month's days led to: in the bank, in payroll, and against the legal limits. */
export function MirrorOutcome({ mirror, onOpenDay }: MonthProps) {
  const screens = useScreens();
  const openBank = () => screens.navigate('Bank', { employeeId: mirror.employee.id });
  return (
    <>
      <MonthFigures mirror={mirror} onOpenBank={openBank} />
      <WarningsCard mirror={mirror} onOpenDay={onOpenDay} />
    </>
  );
}
