import type { DayOutcome, HoursEffect } from '@prumo/core/contracts/previews/effect';
import { rangeText } from '@prumo/core/time/calendar';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { dayTexts } from '../../locales/hours/days';
import { effectTexts } from '../../locales/previews/effect';
import { LabelledValue } from '../common/Fact';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { toneOfBalance } from '../hours/Balance';
import { directionAt, PunchChip } from '../hours/PunchChip';
import { Row, Stack } from '../layouts/Stack';

interface SideProps {
  title: string;
  days: DayOutcome[];
  /** Any other time is one that the change adds. */
  knownTimes: string[];
}

function Side({ title, days, knownTimes }: SideProps) {
  const t = useTexts(effectTexts);
  const day = useTexts(dayTexts);
  const total = (figure: Exclude<keyof DayOutcome, 'times'>) =>
    sumBy(days, (outcome) => Number(outcome[figure]));
  const times = days.length === 1 ? days.flatMap((outcome) => outcome.times) : [];
  const [incomplete, absent, balanceMin] = [
    total('incomplete'),
    total('absent'),
    total('balanceMin'),
  ];
  return (
    <Stack fill gap={8} style={{ padding: 10 }}>
      <Text variant="labelLarge">{title}</Text>
      <Row wrap gap={4} align="flex-start" style={{ flexGrow: 1, alignContent: 'flex-start' }}>
        {times.map((time, index) => (
          <PunchChip
            key={index}
            time={time}
            direction={directionAt(index)}
            note={knownTimes.includes(time) ? undefined : 'manual'}
          />
        ))}
        {incomplete > 0 && <Tag tone="warning" label={t('incomplete', { count: incomplete })} />}
        {absent > 0 && <Tag tone="danger" label={t('absent', { count: absent })} />}
      </Row>
      <Stack gap={0}>
        <LabelledValue label={day('worked')} value={formatDuration(total('workedMin'))} />
        <LabelledValue label={day('expected')} value={formatDuration(total('expectedMin'))} />
        <LabelledValue
          label={day('balance')}
          value={formatBalance(balanceMin)}
          tone={toneOfBalance(balanceMin)}
        />
      </Stack>
    </Stack>
  );
}

/** One person's changed days, added up: as they are, beside what they would become. */
export function ChangedDays({
  days,
  afterTitle,
}: {
  days: HoursEffect['days'];
  afterTitle?: string;
}) {
  const t = useTexts(effectTexts);
  const format = useFormat();
  const backgroundColor = useAppTheme().colors.outlineVariant;
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;
  const dates = rangeText({ from: first.date, to: last.date }, format.date);
  const knownTimes = first.before.times;
  return (
    <>
      {days.length > 1 && (
        <Text tone="neutral" style={{ paddingHorizontal: 10, paddingTop: 10 }}>
          {t('daysChange', { count: days.length, dates })}
        </Text>
      )}
      <Row gap={0} align="stretch">
        <Side title={t('before')} days={days.map(({ before }) => before)} knownTimes={knownTimes} />
        <Stack style={{ width: 1, marginVertical: 10, backgroundColor }} />
        <Side
          title={afterTitle ?? t('after')}
          days={days.map(({ after }) => after)}
          knownTimes={knownTimes}
        />
      </Row>
    </>
  );
}
