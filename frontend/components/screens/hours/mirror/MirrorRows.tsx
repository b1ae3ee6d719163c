import type { Mirror } from '@prumo/core/contracts/hours/mirror';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dayTexts } from '../../../../locales/hours/days';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { Text } from '../../../common/Text';
import { DayRow, LEAST_DAY_HEIGHT } from '../../../hours/DayRow';
import { BannerFigure, HoursBanner } from '../../../hours/HoursBanner';
import { Stack } from '../../../layouts/Stack';
import { ScreenfulFirst } from '../../../lists/ScreenfulFirst';
import { recordedDays, type MonthProps } from './MonthParts';

export function MonthBanner({ mirror, inOneLine }: { mirror: Mirror; inOneLine?: boolean }) {
  const { employee, from, to, totals } = mirror;
  const t = useTexts(mirrorTexts);
  const nameOf = useTexts(dayTexts);
  const format = useFormat();
  return (
    <HoursBanner
      inOneLine={inOneLine}
      title={employee.name}
      subtitle={t('period', { from: format.date(from), to: format.date(to) })}
      balanceLabel={t('monthBalance')}
      balanceMin={totals.balanceMin}
    >
      {(['worked', 'expected', 'overtime', 'deficit'] as const).map((figure) => (
        <BannerFigure
          key={figure}
          label={nameOf(figure)}
          value={formatDuration(totals[`${figure}Min`])}
        />
      ))}
    </HoursBanner>
  );
}

export function MirrorRows({
  mirror,
  onOpenDay,
}: Pick<MonthProps, 'mirror'> & Partial<MonthProps>) {
  const t = useTexts(dayTexts);
  return (
    <Stack gap={8}>
      <ScreenfulFirst rowHeight={LEAST_DAY_HEIGHT}>
        {recordedDays(mirror).map((day) => (
          <DayRow
            key={day.date}
            day={day}
            isToday={day.date === mirror.today}
            onPress={onOpenDay && (() => onOpenDay(day.date))}
          >
            {day.workedMin > 0 && (
              <Text variant="bodySmall" tone="neutral">
                {[
                  `${t('worked')}\u00a0${formatDuration(day.workedMin)}`,
                  `${t('expected')}\u00a0${formatDuration(day.expectedMin)}`,
                  day.nightMin > 0 && `${t('night')}\u00a0${formatDuration(day.nightMin)}`,
                  day.bankMin !== 0 && `${t('bank')}\u00a0${formatBalance(day.bankMin)}`,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            )}
          </DayRow>
        ))}
      </ScreenfulFirst>
    </Stack>
  );
}
