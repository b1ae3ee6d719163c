import { workedSpansOf } from '@prumo/core/rules/hours/day/marks';
import { hasBalance } from '@prumo/core/rules/hours/plan/day-plan';
import { spansOf } from '@prumo/core/rules/hours/plan/shift-times';
import { lengthOf, type Span } from '@prumo/core/rules/hours/spans';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import type { Minutes } from '@prumo/core/time/units';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { dayTexts } from '../../../../locales/hours/days';
import { reasonTexts } from '../../../../locales/requests/reasons';
import { LabelledValue } from '../../../common/Fact';
import { Text } from '../../../common/Text';
import { Step, StepTotal, type DayProps } from './Step';

/** Each span by the clock, then whatever night hours add to reach the counted time. */
function SpanLines({ spans, countedMin }: { spans: Span[]; countedMin: Minutes }) {
  const t = useTexts(dayDetailTexts);
  const { time } = useFormat();
  const bonusMin = countedMin - lengthOf(spans);
  return (
    <>
      {spans.map((span) => (
        <LabelledValue
          key={span.start}
          label={`${time(span.start)}–${time(span.end)}`}
          value={formatDuration(lengthOf([span]))}
        />
      ))}
      {bonusMin > 0 && <LabelledValue label={t('nightBonus')} value={formatBalance(bonusMin)} />}
    </>
  );
}

export function ExpectedStep({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  const reasonOf = useTexts(reasonTexts);
  const { zone } = useFormat();
  const { times, kind, planChanged, explanation } = day;
  return (
    <Step title={t('stepExpected')}>
      <Text>
        {t(planChanged && times ? 'plan.changed' : `plan.${kind}`, { shift: day.shiftName ?? '' })}
      </Text>
      {times && <SpanLines spans={spansOf(times, day.date, zone)} countedMin={day.plannedMin} />}
      {explanation.leaves.map(({ reasonCode, effect, minutes }, index) =>
        effect === 'excuse' ? (
          <LabelledValue
            key={index}
            label={t('leave.excuse', { reason: reasonOf(reasonCode) })}
            value={formatBalance(-minutes)}
          />
        ) : null,
      )}
      {hasBalance(kind) && (
        <StepTotal label={nameOf('expected')} value={formatDuration(day.expectedMin)} />
      )}
    </Step>
  );
}

export function WorkedStep({ day: { marks, workedMin, nightMin } }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  const { time } = useFormat();
  const unpaired = marks.length % 2 === 1 ? marks.at(-1) : undefined;
  return (
    <Step title={t('stepWorked')}>
      {nightMin > 0 && <Text>{t('nightRule', { night: formatDuration(nightMin) })}</Text>}
      <SpanLines spans={workedSpansOf(marks)} countedMin={workedMin} />
      {unpaired && <Text tone="neutral">{t('openPair', { time: time(unpaired.at) })}</Text>}
      <StepTotal label={nameOf('worked')} value={formatDuration(workedMin)} />
    </Step>
  );
}
