import { payrollFigures } from '@prumo/core/rules/hours/totals';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { dayTexts } from '../../../../locales/hours/days';
import { reasonTexts } from '../../../../locales/requests/reasons';
import { Callout } from '../../../common/Callout';
import { Card } from '../../../common/Card';
import { LabelledValue } from '../../../common/Fact';
import { Heading, Text } from '../../../common/Text';
import { toneOfBalance } from '../../../hours/Balance';
import { isQuiet, showsBalance } from '../../../hours/DayRow';
import { Step, StepTotal, type DayProps } from './Step';
import { ExpectedStep, WorkedStep } from './TimeSteps';
import { ToleranceStep } from './ToleranceStep';

function BalanceStep({ day: { workedMin, expectedMin, balanceMin, explanation } }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  const reasonOf = useTexts(reasonTexts);
  const forgivenMin = balanceMin - (workedMin - expectedMin);
  return (
    <Step title={t('stepBalance')}>
      <LabelledValue label={nameOf('worked')} value={formatDuration(workedMin)} />
      <LabelledValue label={nameOf('expected')} value={formatBalance(-expectedMin)} />
      {forgivenMin !== 0 && (
        <LabelledValue label={t('forgiven')} value={formatBalance(forgivenMin)} />
      )}
      <StepTotal
        label={nameOf('balance')}
        value={formatBalance(balanceMin)}
        tone={toneOfBalance(balanceMin)}
      />
      {explanation.leaves.map(({ reasonCode, effect, minutes }, index) =>
        effect === 'excuse' ? null : (
          <Text key={index}>
            {t(`leave.${effect}`, { reason: reasonOf(reasonCode), time: formatDuration(minutes) })}
          </Text>
        ),
      )}
    </Step>
  );
}

function DestinationStep({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  const format = useFormat();
  const { bankMin, bankExpiresOn, explanation } = day;
  const limitMin = explanation.bankLimitMin;
  const inPayroll = payrollFigures.filter((figure) => day[figure] > 0);
  const paid = day.payrollOvertime50Min + day.payrollOvertime100Min > 0;
  if (bankMin === 0 && inPayroll.length === 0) return null;
  return (
    <Step title={t('stepDestination')}>
      {bankMin !== 0 && <LabelledValue label={nameOf('bankMin')} value={formatBalance(bankMin)} />}
      {inPayroll.map((figure) => (
        <LabelledValue
          key={figure}
          label={t('toPayroll', { item: nameOf(figure) })}
          value={formatDuration(day[figure])}
        />
      ))}
      {limitMin === null && <Text>{t('bankOff')}</Text>}
      {limitMin !== null && paid && (
        <Text>{t('pastBankLimit', { limit: formatDuration(limitMin) })}</Text>
      )}
      {bankExpiresOn !== null && (
        <Text>
          {t('creditExpires', { date: format.date(bankExpiresOn), premium: day.overtimeClass })}
        </Text>
      )}
    </Step>
  );
}

/** Puts the day's own explanation into words. It works no figure out again. */
export function WhyThisBalance({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const punched = day.marks.length > 0;
  return (
    <Card role="region" aria-label={t('why')} style={{ gap: 12 }}>
      <Heading>{t('why')}</Heading>
      <ExpectedStep day={day} />
      {punched && <WorkedStep day={day} />}
      {punched && showsBalance(day) && <ToleranceStep day={day} />}
      {showsBalance(day) && <BalanceStep day={day} />}
      <DestinationStep day={day} />
      {day.incomplete && <Callout tone="warning" text={t('incomplete')} />}
      {day.provisional && !isQuiet(day) && <Callout text={t('notOver')} />}
    </Card>
  );
}
