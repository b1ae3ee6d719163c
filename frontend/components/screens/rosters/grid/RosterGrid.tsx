import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { RosterGroup, RosterPerson } from '@prumo/core/contracts/rosters/rosters';
import { weekOf } from '@prumo/core/rules/rosters/weeks';
import { addDays, calendarMonth, datesIn, rangeText } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { GUTTER } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { rosterTexts } from '../../../../locales/rosters/roster';
import { IconButton } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { usePageStyle } from '../../../layouts/Page';
import { Row, Stack } from '../../../layouts/Stack';
import { Legend } from './Legend';
import { DatesLine, HeadcountLine, PersonLine, type LineProps } from './Lines';

interface Week {
  monday: LocalDate;
  onChange: (monday: LocalDate) => void;
}

function WeekPicker({ monday, onChange, month }: Week & { month: DateRange }) {
  const t = useTexts(rosterTexts);
  const sunday = addDays(monday, 6);
  return (
    <Row gap={0} justify="center">
      <IconButton
        repeats
        icon={chevronLeft}
        label={t('previousWeek')}
        disabled={monday <= month.from}
        onPress={() => onChange(addDays(monday, -7))}
      />
      <Text aria-live="polite" variant="titleSmall" center style={{ minWidth: 150 }}>
        {rangeText({ from: monday, to: sunday }, useFormat().dayAndMonth)}
      </Text>
      <IconButton
        repeats
        icon={chevronRight}
        label={t('nextWeek')}
        disabled={sunday >= month.to}
        onPress={() => onChange(addDays(monday, 7))}
      />
    </Row>
  );
}

type Props = Omit<LineProps, 'dates'> & {
  header: ReactElement;
  footer: ReactElement;
  /** Without one, the whole month is shown. */
  week?: Week;
};

type Item = { key: string; group?: RosterGroup; person?: RosterPerson };

export function RosterGrid({ header, footer, week, ...props }: Props) {
  const { groups, people, month } = props.roster;
  const backgroundColor = useAppTheme().colors.background;
  const monday = week?.monday;
  const dates = useMemo(
    () => (monday ? weekOf(monday) : datesIn(calendarMonth(month))),
    [monday, month],
  );
  const line = { ...props, dates, onPaint: useLatestCallback(props.onPaint) };
  const items = groups.flatMap((group): Item[] => [
    { key: `group ${group.positionId}`, group },
    ...people
      .filter(({ groupId }) => groupId === group.positionId)
      .map((person) => ({ key: person.employeeId, person })),
  ]);

  function renderItem({ item: { group, person } }: { item: Item }) {
    if (person) return <PersonLine person={person} dates={dates} onPaint={line.onPaint} />;
    if (group) return <HeadcountLine {...line} group={group} />;
    return (
      <View style={{ backgroundColor, marginHorizontal: -GUTTER, paddingHorizontal: GUTTER }}>
        {week && <WeekPicker {...week} month={calendarMonth(month)} />}
        <DatesLine {...line} />
      </View>
    );
  }

  return (
    <FlatList
      data={[{ key: 'dates' }, ...items]}
      renderItem={renderItem}
      stickyHeaderIndices={[1]}
      // On Android, clipping and a sticky row together crash the list.
      removeClippedSubviews={false}
      initialNumToRender={14}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={usePageStyle('full')}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Stack style={{ paddingTop: GUTTER }}>
          {footer}
          <Legend />
        </Stack>
      }
    />
  );
}
