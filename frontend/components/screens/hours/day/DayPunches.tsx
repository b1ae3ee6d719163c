import imageSearch from '@iconify-icons/mdi/image-search-outline';
import receiptText from '@iconify-icons/mdi/receipt-text-outline';
import type { Punch } from '@prumo/core/contracts/punches/punches';
import type { Instant } from '@prumo/core/time/units';
import { useState } from 'react';
import { useFormat } from '../../../../hooks/useFormat';
import { useMember } from '../../../../hooks/useMember';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { dayTexts } from '../../../../locales/hours/days';
import { Avatar } from '../../../common/Avatar';
import { IconButton } from '../../../common/Button';
import { Card } from '../../../common/Card';
import { Heading, Text } from '../../../common/Text';
import { EventTags } from '../../../hours/EventTags';
import { directionAt, directionLooks, noteIcons, type Direction } from '../../../hours/PunchChip';
import { Row, Stack } from '../../../layouts/Stack';
import { PunchDialog } from '../../oversight/events/PunchDialog';
import { DayMap } from './DayMap';
import { MovePunch } from './MovePunch';
import type { DayProps } from './Step';

function PunchLinks({ punch: { id, at, nsr } }: { punch: Punch }) {
  const t = useTexts(dayDetailTexts);
  const screens = useScreens();
  const time = useFormat().time(at);
  const { can } = useMember();
  const [reviewing, setReviewing] = useState(false);
  return (
    <Row gap={0}>
      {can('hours:change') && (
        <IconButton
          icon={imageSearch}
          label={t('review', { time })}
          onPress={() => setReviewing(true)}
        />
      )}
      {reviewing && <PunchDialog punchId={id} onClose={() => setReviewing(false)} />}
      {nsr !== null && can('records:read') && (
        <IconButton
          icon={receiptText}
          tone="primary"
          label={t('receipt', { time })}
          onPress={() => screens.navigate('Receipt', { id })}
        />
      )}
    </Row>
  );
}

interface LineProps extends DayProps {
  at: Instant | string;
  /** A disregarded punch has none. */
  direction?: Direction;
  /** An end of a pre-assigned break has none. */
  punch?: Punch;
}

function useRemark({ punch, direction }: LineProps): string | null {
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  if (!punch) return nameOf('note.preassigned');
  if (punch.annulmentReason !== null) return t('annulled', { reason: punch.annulmentReason });
  if (punch.status === 'annulled') return t('annulledPlain');
  if (!direction) return t(punch.counted ? 'afterClosing' : 'unaccepted');
  if (punch.clockSerial)
    return t('fromClock', { serial: punch.clockSerial, nsr: String(punch.clockNsr) });
  const origin = punch.nsr === null ? nameOf('note.manual') : t('nsr', { nsr: punch.nsr });
  return [origin, punch.reason, !punch.offSite && punch.site?.name, punch.address]
    .filter(Boolean)
    .join(' · ');
}

function PunchLine(props: LineProps) {
  const { day, at, direction, punch } = props;
  const t = useTexts(dayTexts);
  const format = useFormat();
  const date = format.dateOf(at);
  const look = direction
    ? directionLooks[direction]
    : ({ icon: noteIcons.disregarded, tone: 'neutral' } as const);
  return (
    <Row gap={12}>
      <Avatar {...look} size={40} />
      <Stack fill gap={2}>
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="titleMedium" style={!direction && { textDecorationLine: 'line-through' }}>
            {format.time(at)}
          </Text>
          <Text>{t(direction ? `mark.${direction}` : 'note.disregarded')}</Text>
          {date !== day.date && <Text tone="neutral">{format.dayAndMonth(date)}</Text>}
        </Row>
        <Text variant="bodySmall" tone="neutral">
          {useRemark(props)}
        </Text>
        {punch && direction && punch.source !== 'manual' && (
          <Row wrap gap={4}>
            <EventTags punch={punch} />
          </Row>
        )}
      </Stack>
      {punch && <PunchLinks punch={punch} />}
    </Row>
  );
}

export function DayPunches({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const { marks, punches, disregarded } = day;
  // One list, so that a punch keeps its open dialog when annulling moves it to the end.
  const lines = [
    ...marks.map(({ at, punchId }, index) => ({
      at,
      direction: directionAt(index),
      punch: punches.find(({ id }) => id === punchId),
    })),
    ...disregarded.map((punch) => ({ at: punch.at, punch })),
  ];
  return (
    <Card style={{ gap: 12 }}>
      <MovePunch day={day} heading={<Heading>{t('punches')}</Heading>} />
      {lines.length === 0 && <Text tone="neutral">{t('noPunches')}</Text>}
      {lines.map((line) => (
        <PunchLine key={line.punch?.id ?? line.at} day={day} {...line} />
      ))}
      <DayMap punches={punches} />
    </Card>
  );
}
