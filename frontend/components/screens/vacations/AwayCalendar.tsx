import * as field from '@prumo/core/contracts/fields';
import {
  awayKinds,
  listPeopleAway,
  type PersonAway,
} from '@prumo/core/contracts/vacations/calendar';
import { calendarMonth, monthOf, rangeText } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { screenIcons } from '../../../constants/screen-icons';
import { useApiList } from '../../../hooks/api/useApi';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { vacationTexts } from '../../../locales/vacations/vacations';
import { TeamFilter } from '../../choices/TeamFilter';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { MonthPicker } from '../../inputs/MonthPicker';
import { Row, Stack } from '../../layouts/Stack';
import { PageMessage } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { MonthStrip, useSpellStyles, DayRuler } from './MonthStrip';

const CARD_PADDING = 12;

/** The names stand beside the month where there is room, and over it on a phone. */
function Lane({ label, children }: { label?: ReactNode; children: ReactNode }) {
  const { wide } = useLayout();
  return (
    <View style={wide ? { flexDirection: 'row', alignItems: 'center', gap: 12 } : { gap: 6 }}>
      <Stack gap={0} style={wide && { width: '28%' }}>
        {label}
      </Stack>
      <View style={wide && { flex: 1 }}>{children}</View>
    </View>
  );
}

function PersonLane({
  person: { id, name, spells },
  month,
}: {
  person: PersonAway;
  month: DateRange;
}) {
  const t = useTexts(vacationTexts);
  const format = useFormat();
  const screens = useScreens();
  const lines = spells.map(
    (spell) => `${t(`away.${spell.kind}`)}: ${rangeText(spell, format.dayAndMonth)}`,
  );
  const label = (
    <>
      <Text variant="titleSmall">{name}</Text>
      <Text variant="bodySmall" tone="neutral">
        {lines.join('\n')}
      </Text>
    </>
  );
  return (
    <Card
      style={{ padding: CARD_PADDING }}
      onPress={() => screens.navigate('PersonVacations', { employeeId: id })}
    >
      <Lane label={label}>
        <MonthStrip month={month} spells={spells} />
      </Lane>
    </Card>
  );
}

function Legend() {
  const t = useTexts(vacationTexts);
  const styles = useSpellStyles();
  return (
    <Row wrap style={{ flexShrink: 1, columnGap: 12, rowGap: 4 }}>
      {awayKinds.map((kind) => (
        <Row key={kind} gap={4}>
          <View style={[styles[kind], { width: 18, height: 12 }]} />
          <Text variant="bodySmall" tone="neutral">
            {t(`away.${kind}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function AwayCalendar() {
  const t = useTexts(vacationTexts);
  const screens = useScreens();
  const { colors } = useAppTheme();
  const { wide } = useLayout();
  const { teamId, ...params } = useParams<'Vacations'>();
  const month = field.month.catch(monthOf(useCurrentDate())).parse(params.month);
  const dates = calendarMonth(month);
  return (
    <PagedList
      width="full"
      gap={4}
      list={useApiList(listPeopleAway, { query: { month, teamId } })}
      renderItem={(person) => <PersonLane person={person} month={dates} />}
      header={
        <Row wrap>
          <View style={{ flexGrow: wide ? 0 : 1 }}>
            <MonthPicker
              value={month}
              onChange={(chosen) => screens.setParams({ month: chosen })}
            />
          </View>
          <View style={{ marginRight: 'auto', flexShrink: 1 }}>
            <TeamFilter />
          </View>
          <Legend />
        </Row>
      }
      itemsHead={
        <View
          style={{
            paddingHorizontal: CARD_PADDING + 1,
            paddingBottom: 4,
            backgroundColor: colors.background,
          }}
        >
          <Lane>
            <DayRuler month={dates} />
          </Lane>
        </View>
      }
      empty={
        <PageMessage
          icon={screenIcons.Vacations}
          title={t('nobodyAway')}
          text={t('nobodyAwayHint')}
        />
      }
    />
  );
}
