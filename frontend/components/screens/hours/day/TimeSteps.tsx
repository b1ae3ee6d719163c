import { workedSpansOf } from '@prumo/core/rules/hours/day/marks';
import { hasBalance } from '@prumo/core/rules/hours/plan/day-plan';
import { spansOf } from '@prumo/core/rules/hours/plan/shift-times';
import { lengthOf, type Span } from '@prumo/core/rules/hours/spans';
import { reasonNameOf } from '@prumo/core/rules/requests/reason-names';
import { formatDuty } from '@prumo/core/rules/schedules/shift-text';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import type { Minutes } from '@prumo/core/time/units';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { dayTexts } from '../../../../locales/hours/days';
import { useLanguage } from '../../../../stores/preferences';
import { LabelledValue } from '../../../common/Fact';
import { Text } from '../../../common/Text';
import { Step, StepTotal, type DayProps } from './Step';

interface SpanProps {
  spans: Span[];
  paidPauses?: Span[];
  countedMin: Minutes;
}

/** Each span by the clock, then whatever night hours add to reach the counted time. */
function SpanLines({ spans, paidPauses = [], countedMin }: SpanProps) {
  const t = useTexts(dayDetailTexts);
  const { time } = useFormat();
  const counted = [...spans, ...paidPauses].sort((a, b) => a.start - b.start);
  const bonusMin = countedMin - lengthOf(counted);
  return (
    <>
      {counted.map((span) => {
        const times = `${time(span.start)}–${time(span.end)}`;
        const label = paidPauses.includes(span) ? t('paidPause', { times }) : times;
        return (
          <LabelledValue key={span.start} label={label} value={formatDuration(lengthOf([span]))} />
        );
      })}
      {bonusMin > 0 && <LabelledValue label={t('nightBonus')} value={formatBalance(bonusMin)} />}
    </>
  );
}

function planOf({ kind, plannedMin, planChanged }: DayProps['day']) {
  if (plannedMin === 0) return kind;
  if (kind === 'holiday') return 'holidayWork';
  return planChanged ? 'changed' : kind;
}

export function ExpectedStep({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  const language = useLanguage();
  const { zone } = useFormat();
  const { times, kind, plannedMin, explanation } = day;
  return (
    <Step title={t('stepExpected')}>
      <Text>{t(`plan.${planOf(day)}`, { shift: day.shiftName ?? '' })}</Text>
      {explanation.extraWork && (
        <Text>{t('extraAgreed', { duty: formatDuty(explanation.extraWork) ?? '' })}</Text>
      )}
      {times && <SpanLines spans={spansOf(times, day.date, zone)} countedMin={plannedMin} />}
      {!times && plannedMin > 0 && (
        <LabelledValue label={t('hoursOnly')} value={formatDuration(plannedMin)} />
      )}
      {explanation.holidayMin !== undefined && (
        <LabelledValue label={t('onHoliday')} value={formatBalance(-explanation.holidayMin)} />
      )}
      {explanation.leaves.map(({ reasonCode, reasonName, effect, minutes }, index) =>
        effect === 'excuse' ? (
          <LabelledValue
            key={index}
            label={t('leave.excuse', { reason: reasonNameOf(reasonCode, reasonName, language) })}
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

function NightRule({ day: { nightMin, explanation } }: DayProps) {
  const t = useTexts(dayDetailTexts);
  if (!explanation.night) return null;
  const { ranOn, nightReduced, ...hours } = explanation.night;
  const sentences = [
    t('nightRule', { night: formatDuration(nightMin), ...hours }),
    ranOn && t('nightRanOn'),
    nightReduced && t('nightReduced'),
  ];
  return <Text>{sentences.filter(Boolean).join(' ')}</Text>;
}

export function WorkedStep({ day }: DayProps) {
  const { marks, workedMin, explanation } = day;
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  const { time } = useFormat();
  const unpaired = marks.length % 2 === 1 ? marks.at(-1) : undefined;
  return (
    <Step title={t('stepWorked')}>
      <NightRule day={day} />
      <SpanLines
        spans={workedSpansOf(marks)}
        paidPauses={explanation.paidPauses}
        countedMin={workedMin}
      />
      {unpaired && <Text tone="neutral">{t('openPair', { time: time(unpaired.at) })}</Text>}
      <StepTotal label={nameOf('worked')} value={formatDuration(workedMin)} />
    </Step>
  );
}
