import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import type { Punch } from '@prumo/core/contracts/punches/punches';
import type { Mark } from '@prumo/core/rules/hours/settled-day';
import type { Outlook } from '@prumo/core/rules/hours/today/outlook';
import { useWindowDimensions, View } from 'react-native';
import { radii } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { homeTexts } from '../../../../locales/punches/home';
import { dayTexts } from '../../../../locales/hours/days';
import { Card } from '../../../common/Card';
import { Fact } from '../../../common/Fact';
import { Icon } from '../../../common/Icon';
import { Tag } from '../../../common/Tag';
import { Heading, Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { directionAt, directionLooks, noteIcons, type Direction } from '../../../hours/PunchChip';
import { Row } from '../../../layouts/Stack';

type Note = keyof typeof noteIcons;

/** Opens the punch's receipt. A correction and a pre-assigned mark have none. */
function MarkTile({ mark, direction, note }: { mark: Mark; direction: Direction; note?: Note }) {
  const days = useTexts(dayTexts);
  const screens = useScreens();
  const time = useFormat().time(mark.at);
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  const { fontScale } = useWindowDimensions();
  const { icon, tone } = directionLooks[direction];
  const id = note === 'manual' ? null : mark.punchId;
  const tile = {
    'aria-label': [days(`mark.${direction}`), time, note && days(`note.${note}`)].join(' ').trim(),
    style: {
      flexGrow: 1,
      flexBasis: 66 * fontScale,
      maxWidth: 120 * fontScale,
      paddingVertical: 8,
      alignItems: 'center',
      borderRadius: radii.field,
      backgroundColor,
    },
    children: (
      <>
        <Text variant="titleMedium">{time}</Text>
        <Row gap={3}>
          <Icon icon={note ? noteIcons[note] : icon} size={14} tone={note ? 'neutral' : tone} />
          <Text variant="bodySmall" tone="neutral">
            {days(`mark.${direction}`)}
          </Text>
        </Row>
      </>
    ),
  } as const;
  return id ? (
    <Touchable {...tile} onPress={() => screens.navigate('Receipt', { id })} />
  ) : (
    <View {...tile} accessible role="img" />
  );
}

interface Props {
  outlook: Outlook;
  /** A night shift's workday may have begun yesterday. */
  isToday: boolean;
  /** The recent punches that the server has told of. */
  known: Punch[];
  unsentIds: string[];
}

export function TodaysPunches({ outlook: { day, state }, isToday, known, unsentIds }: Props) {
  const t = useTexts(homeTexts);
  const days = useTexts(dayTexts);
  const format = useFormat();
  const notes = day.marks.map(({ punchId }): Note | undefined => {
    if (punchId === null) return 'preassigned';
    if (unsentIds.includes(punchId)) return 'unsent';
    return known.find(({ id }) => id === punchId)?.source === 'manual' ? 'manual' : undefined;
  });
  const unaccepted = known.filter(({ status, counted }) => status === 'valid' && !counted);

  return (
    <Card>
      <Row wrap justify="space-between">
        <Heading>
          {isToday ? t('todaysPunches') : t('punchesOf', { date: format.dayAndMonth(day.date) })}
        </Heading>
        <Tag
          tone={state === 'working' ? 'success' : 'neutral'}
          label={
            state === 'off' && day.kind !== 'work' ? days(`kind.${day.kind}`) : t(`state.${state}`)
          }
        />
      </Row>
      <Row wrap gap={6}>
        {day.marks.length === 0 && <Text tone="neutral">{t('noPunches')}</Text>}
        {day.marks.map((mark, index) => (
          <MarkTile
            key={mark.punchId ?? mark.at}
            mark={mark}
            direction={directionAt(index)}
            note={notes[index]}
          />
        ))}
      </Row>
      {[...new Set(notes)].map(
        (note) => note && <Fact key={note} icon={noteIcons[note]} text={days(`note.${note}`)} />,
      )}
      {unaccepted.map(({ id, at }) => (
        <Fact
          key={id}
          icon={clockAlert}
          tone="warning"
          text={t('awaitsAcceptance', { when: format.dateTime(at) })}
        />
      ))}
    </Card>
  );
}
