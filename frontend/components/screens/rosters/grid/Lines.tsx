import type { Roster, RosterGroup, RosterPerson } from '@prumo/core/contracts/rosters/rosters';
import { monthOf, weekdayOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../../../constants/theme';
import { useWarningText } from '../../../../hooks/hours/useWarningText';
import { useDayText, useGroupTitle } from '../../../../hooks/rosters/useDayText';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useTexts } from '../../../../hooks/useTexts';
import { rosterTexts } from '../../../../locales/rosters/roster';
import { Text } from '../../../common/Text';
import { Cell } from './Cell';
import { GridText } from './GridText';
import { MonthStrip, WeekStrip, type StripProps } from './Strip';

export interface LineProps {
  roster: Roster;
  /** A month's, or a week's. */
  dates: LocalDate[];
  onPaint: (person: RosterPerson, dates: LocalDate[]) => void;
  onOpenDay: (date: LocalDate | undefined) => void;
}

const NAME_WIDTH = 168;

/** Taken from the page's gutter, so that seven thumb-sized days fit a phone 360 wide. */
const BLEED = 8;

const dayNumbers = (days: { date: LocalDate }[]) =>
  days.map(({ date }) => Number(date.slice(8))).join(', ');

function Line({ heading, ...strip }: StripProps & { heading?: ReactNode }) {
  const { roomy } = useLayout();
  const Strip = strip.slots.length > 7 ? MonthStrip : WeekStrip;
  return (
    <View
      style={roomy ? { flexDirection: 'row', alignItems: 'center' } : { marginHorizontal: -BLEED }}
    >
      <View
        style={
          roomy
            ? { width: NAME_WIDTH, paddingRight: 8 }
            : { paddingHorizontal: BLEED, paddingTop: 6 }
        }
      >
        {heading}
      </View>
      <Strip {...strip} />
    </View>
  );
}

function Pair({
  lines,
  tone,
  framed,
}: {
  lines: [ReactNode, ReactNode];
  tone?: Tone;
  framed?: boolean;
}) {
  const { tones, colors } = useAppTheme();
  return (
    <View
      style={{
        flex: 1,
        margin: 1,
        // As wide as a cell's border, so that the columns line up.
        paddingHorizontal: 1,
        justifyContent: 'center',
        borderRadius: 6,
        backgroundColor: tone && tones[tone].container,
        boxShadow: framed ? `0 0 0 2px ${colors.primary} inset` : undefined,
      }}
    >
      <GridText bold tone={tone}>
        {lines[0]}
      </GridText>
      <GridText tone={tone ?? 'neutral'} style={{ fontSize: 10 }}>
        {lines[1]}
      </GridText>
    </View>
  );
}

export const DatesLine = memo(function DatesLine({ roster, dates, onOpenDay }: LineProps) {
  const format = useFormat();
  const today = useCurrentDate();
  const slots = dates.map((date) => {
    const holiday = roster.holidays[date];
    const tone = holiday ? 'warning' : weekdayOf(date) === 0 ? 'primary' : undefined;
    const weekday = format.shortWeekday(weekdayOf(date)).slice(0, dates.length > 7 ? 1 : 3);
    return {
      date,
      label: () => [format.longDate(date), holiday].filter(Boolean).join(', '),
      content: monthOf(date) === roster.month && (
        <Pair lines={[dayNumbers([{ date }]), weekday]} tone={tone} framed={date === today} />
      ),
    };
  });
  return (
    <Line slots={slots} summary={format.month(roster.month)} onPick={([date]) => onOpenDay(date)} />
  );
});

export const HeadcountLine = memo(function HeadcountLine({
  roster,
  dates,
  group,
  onOpenDay,
}: LineProps & { group: RosterGroup }) {
  const t = useTexts(rosterTexts);
  const format = useFormat();
  const title = useGroupTitle(roster)(group);
  const hasNeed = group.days.some(({ needed }) => needed > 0);
  const slots = dates.map((date) => {
    const day = group.days.find((each) => each.date === date);
    const { planned = 0, needed = 0, shortage } = day ?? {};
    return {
      date,
      label: () => `${title}, ${format.shortDate(date)}: ${t('headcount', { planned, needed })}`,
      content: day && (
        <Pair lines={[planned, hasNeed && `/${needed}`]} tone={shortage ? 'danger' : 'neutral'} />
      ),
    };
  });
  const heading = (
    <>
      <Text bold tone="primary">
        {title}
      </Text>
      {hasNeed && (
        <Text variant="bodySmall" tone="neutral">
          {t('headcountHint')}
        </Text>
      )}
    </>
  );
  return (
    <View style={{ paddingTop: 12, paddingBottom: 4 }}>
      <Line heading={heading} slots={slots} summary={title} onPick={([date]) => onOpenDay(date)} />
    </View>
  );
});

type PersonProps = Pick<LineProps, 'dates' | 'onPaint'> & { person: RosterPerson };

/** It is not given the roster, so that a stroke draws only its own line again. */
export const PersonLine = memo(function PersonLine({ person, dates, onPaint }: PersonProps) {
  const t = useTexts(rosterTexts);
  const [format, dayText, warningText] = [useFormat(), useDayText(), useWarningText()];
  const { name, days } = person;
  const slots = dates.map((date) => {
    const day = days.find((each) => each.date === date);
    const warnings = person.warnings.filter((warning) => warning.date === date);
    const facts = () => [
      day && dayText(day),
      day?.pinned && t('pinned'),
      day?.askedOff && t('askedOff'),
      ...warnings.map(warningText),
    ];
    return {
      date,
      label: () => `${name}, ${format.shortDate(date)}: ${facts().filter(Boolean).join('; ')}`,
      content: day && <Cell day={day} warned={warnings.length > 0} roomy={dates.length === 7} />,
    };
  });
  return (
    <Line
      heading={<Text>{name}</Text>}
      slots={slots}
      summary={t('rowSummary', {
        name,
        days: dayNumbers(days.filter(({ kind }) => kind !== 'work')),
      })}
      onPick={(picked) => onPaint(person, picked)}
    />
  );
});
