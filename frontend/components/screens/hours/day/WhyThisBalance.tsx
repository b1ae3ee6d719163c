import { reasonNameOf } from '@prumo/core/rules/requests/reason-names';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { dayTexts } from '../../../../locales/hours/days';
import { useLanguage } from '../../../../stores/preferences';
import { Callout } from '../../../common/Callout';
import { Card } from '../../../common/Card';
import { LabelledValue } from '../../../common/Fact';
import { Heading, Text } from '../../../common/Text';
import { toneOfBalance } from '../../../hours/Balance';
import { isQuiet, showsBalance } from '../../../hours/DayRow';
import { DestinationStep } from './DestinationStep';
import { Step, StepTotal, type DayProps } from './Step';
import { ExpectedStep, WorkedStep } from './TimeSteps';
import { ToleranceStep } from './ToleranceStep';

function BalanceStep({ day: { workedMin, expectedMin, balanceMin, explanation } }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  const language = useLanguage();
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
      {explanation.leaves.map(({ reasonCode, reasonName, effect, minutes }, index) =>
        effect === 'excuse' ? null : (
          <Text key={index}>
            {t(`leave.${effect}`, {
              reason: reasonNameOf(reasonCode, reasonName, language),
              time: formatDuration(minutes),
            })}
          </Text>
        ),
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
      {day.agreementName !== null && (
        <Text tone="neutral">{t('underAgreement', { name: day.agreementName })}</Text>
      )}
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
