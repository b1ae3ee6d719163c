import { isRestDayWork } from '@prumo/core/rules/agreements/overtime-bands';
import { payrollFigureNames } from '@prumo/core/rules/hours/payroll-lines';
import { percentText } from '@prumo/core/rules/hours/rates';
import type { OvertimePart, PayrollCause, SettledDay } from '@prumo/core/rules/hours/settled-day';
import { payrollFigures } from '@prumo/core/rules/hours/totals';
import { payItemName } from '@prumo/core/rules/payroll/pay-items';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { useLanguage } from '../../../../stores/preferences';
import { LabelledValue } from '../../../common/Fact';
import { Text } from '../../../common/Text';
import { describeBand } from '../../../hours/describe-band';
import { Stack } from '../../../layouts/Stack';
import { Step } from './Step';

interface DayProps {
  day: SettledDay & { agreementName: string | null };
}

function useCauseText({ explanation }: DayProps['day']) {
  const t = useTexts(dayDetailTexts);
  const limit = formatDuration(explanation.bankLimitMin ?? 0);
  const cap = formatDuration(explanation.bankCapMin ?? 0);
  return (cause?: PayrollCause | null) => (cause ? t(`because.${cause}`, { limit, cap }) : '');
}

/** Figures, over the rules that decided them. */
function Reasoned({ reasons, children }: { reasons: (string | false)[]; children: ReactNode }) {
  const text = reasons.filter(Boolean).join(' ');
  return (
    <Stack gap={0}>
      {children}
      {text ? <Text variant="bodySmall">{text}</Text> : null}
    </Stack>
  );
}

function PayrollLine({ item, minutes }: { item: string; minutes: number }) {
  const t = useTexts(dayDetailTexts);
  if (minutes === 0) return null;
  return <LabelledValue label={t('toPayroll', { item })} value={formatDuration(minutes)} />;
}

function OvertimeLines({ day, part }: DayProps & { part: OvertimePart }) {
  const t = useTexts(dayDetailTexts);
  const format = useFormat();
  const language = useLanguage();
  const { minutes, nightMin, percent, factor, band } = part;
  const rule = describeBand({ ...band, percent }, language);
  const isReserved = part.to === 'bank' && isRestDayWork(part.day) && !day.offsetsRestCredit;
  const reasons = [
    t(band.inherited ? 'byParameters' : 'byAgreement', { name: day.agreementName ?? '', rule }),
    useCauseText(day)(part.paidBecause),
    factor !== 1 &&
      t('factor', { time: formatDuration(minutes), factor: format.number(factor, 2) }),
    isReserved && t('restDayCredit'),
  ];
  return (
    <Reasoned reasons={reasons}>
      {part.to === 'bank' ? (
        <LabelledValue
          label={t('toBank', { rate: percentText(percent, language) })}
          value={formatBalance(part.bankMin)}
        />
      ) : (
        <>
          <PayrollLine
            item={payItemName(`overtime${percent}`, language)}
            minutes={minutes - nightMin}
          />
          <PayrollLine item={payItemName(`nightOvertime${percent}`, language)} minutes={nightMin} />
        </>
      )}
    </Reasoned>
  );
}

export function DestinationStep({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const format = useFormat();
  const names = payrollFigureNames(useLanguage());
  const causeText = useCauseText(day);
  const debitMin = sumBy(day.overtime, ({ bankMin }) => bankMin) - day.bankMin;
  const inPayroll = payrollFigures.filter((figure) => day[figure] > 0);
  if (debitMin + day.overtime.length + inPayroll.length === 0) return null;

  const reasonsFor = (figure: (typeof payrollFigures)[number]) =>
    figure === 'payrollDeficitMin' || figure === 'payrollAbsenceMin'
      ? [causeText(day.explanation.deductedBecause), day.losesRest && t('losesRest')]
      : [t(`owed.${figure}`)];
  return (
    <Step title={t('stepDestination')}>
      {day.overtime.map((part, index) => (
        <OvertimeLines key={index} day={day} part={part} />
      ))}
      {debitMin > 0 && <LabelledValue label={t('fromBank')} value={formatBalance(-debitMin)} />}
      {inPayroll.map((figure) => (
        <Reasoned key={figure} reasons={reasonsFor(figure)}>
          <PayrollLine item={names[figure]} minutes={day[figure]} />
        </Reasoned>
      ))}
      {day.bankExpiresOn !== null && (
        <Text>{t('creditExpires', { date: format.date(day.bankExpiresOn) })}</Text>
      )}
    </Step>
  );
}
