import alert from '@iconify-icons/mdi/alert-outline';
import clock from '@iconify-icons/mdi/clock-outline';
import mapMarker from '@iconify-icons/mdi/map-marker-radius-outline';
import update from '@iconify-icons/mdi/update';
import moon from '@iconify-icons/mdi/weather-night';
import sun from '@iconify-icons/mdi/white-balance-sunny';
import { shiftEndpoints, type Shift } from '@prumo/core/contracts/schedules/shifts';
import { weekLoadOf } from '@prumo/core/rules/hours/plan/shift-load';
import { isTwelveByThirtySix, timesOf } from '@prumo/core/rules/hours/plan/shift-times';
import { formatDayTimes } from '@prumo/core/rules/schedules/shift-text';
import { formatDuration, minuteOfDay } from '@prumo/core/time/minutes';
import { DAY_MIN } from '@prumo/core/time/units';
import { MONDAY_FIRST } from '@prumo/core/rules/schedules/shift-shape';
import { screenIcons } from '../../../../constants/screen-icons';
import { useRecordSearch } from '../../../../hooks/api/useRecordSearch';
import { useSites } from '../../../../hooks/sites/useSites';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { teamAndPositionTexts } from '../../../../locales/company/teams-and-positions';
import { rotationTexts } from '../../../../locales/schedules/rotation';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { tableTexts } from '../../../../locales/tables';
import { Avatar } from '../../../common/Avatar';
import { Fact } from '../../../common/Fact';
import { Tag } from '../../../common/Tag';
import { Row } from '../../../layouts/Stack';
import { RecordCard } from '../../../lists/RecordCard';
import { RecordList } from '../../../lists/RecordList';
import { PageLink } from '../../../navigation/PageLink';
import { RosterLink } from '../../../rosters/RosterLink';
import type { Column } from '../../../lists/table';

/** `12x36`, `4x2`, `Mon to Fri` or `Mon, Wed, Fri`. */
function useWorkDaysText(shift: Shift): string {
  const t = useTexts(shiftTexts);
  const { shortWeekday } = useFormat();
  const tRotation = useTexts(rotationTexts);
  if (shift.rotation) return tRotation('weeks', { count: shift.rotation.daysOff.length });
  if (shift.cycle) {
    const times = timesOf(shift);
    const lastsTwelveHours =
      times && Math.abs(minuteOfDay(times.end) - minuteOfDay(times.start)) === DAY_MIN / 2;
    return isTwelveByThirtySix(shift) && lastsTwelveHours
      ? '12x36'
      : `${shift.cycle.workDays}x${shift.cycle.restDays}`;
  }
  const days = MONDAY_FIRST.filter((weekday) => shift.weekDays.includes(weekday));
  const [first = '', ...others] = days.map(shortWeekday);
  const inARow = days.length > 2 && MONDAY_FIRST.join('').includes(days.join(''));
  return inARow
    ? t('dayRange', { first, last: others.at(-1) ?? '' })
    : [first, ...others].join(', ');
}

/** The usual day, then each weekday that differs. */
function ShiftTimes({ shift }: { shift: Shift }) {
  const t = useTexts(shiftTexts);
  const { shortWeekday } = useFormat();
  const usual = timesOf(shift);
  return [
    usual ? formatDayTimes(usual) : t('hoursOnlyDay', { time: formatDuration(shift.expectedMin) }),
    ...shift.weekdayTimes.map((times) => `${shortWeekday(times.weekday)} ${formatDayTimes(times)}`),
  ].map((text) => <Fact key={text} icon={clock} text={text} />);
}

function ShiftTags({ shift }: { shift: Shift }) {
  const t = useTexts(shiftTexts);
  const format = useFormat();
  const load = weekLoadOf(shift, useCurrentDate());
  return (
    <>
      <Tag tone="primary" label={useWorkDaysText(shift)} />
      <Tag tone="primary" label={t('perWeek', { time: formatDuration(load.plannedMin) })} />
      {shift.siteLat !== null && (
        <Tag
          icon={mapMarker}
          label={
            shift.siteIds.length > 1
              ? t('sites', { sites: shift.siteIds.length })
              : t('radius', { metres: format.number(shift.radiusM) })
          }
        />
      )}
      {shift.nextChangeOn !== null && (
        <Tag icon={update} label={t('changesOn', { date: format.date(shift.nextChangeOn) })} />
      )}
      {(load.overLimit || load.tooFewRestDays) && (
        <Tag tone="warning" icon={alert} label={t('beyondLimits')} />
      )}
    </>
  );
}

function ShiftCard({ shift, onPress }: { shift: Shift; onPress: () => void }) {
  const tTeams = useTexts(teamAndPositionTexts);
  const usual = timesOf(shift);
  return (
    <RecordCard
      title={shift.name}
      leading={<Avatar icon={usual && usual.end <= usual.start ? moon : sun} />}
      onPress={onPress}
    >
      <ShiftTimes shift={shift} />
      <Fact icon={screenIcons.Employees} text={tTeams('people', { count: shift.headcount })} />
      <Row wrap gap={6} style={{ width: '100%', paddingTop: 2 }}>
        <ShiftTags shift={shift} />
      </Row>
    </RecordCard>
  );
}

function useColumns(): Column<Shift, 'name' | 'start' | 'headcount'>[] {
  const t = useTexts(shiftTexts);
  const tTable = useTexts(tableTexts);
  const format = useFormat();
  return [
    { title: tTable('name'), width: 160, sortKey: 'name', cell: ({ name }) => name },
    {
      title: t('column.times'),
      width: 210,
      sortKey: 'start',
      cell: (shift) => <ShiftTimes shift={shift} />,
    },
    { title: t('column.week'), width: 260, cell: (shift) => <ShiftTags shift={shift} /> },
    {
      title: tTable('people'),
      width: 80,
      numeric: true,
      sortKey: 'headcount',
      cell: ({ headcount }) => format.number(headcount),
    },
  ];
}

export function ShiftList() {
  const hasSites = useSites().length > 0;
  const t = useTexts(shiftTexts);
  const screens = useScreens();
  const onOpen = ({ id }: Shift) => screens.navigate('ShiftEditor', { id });
  return (
    <RecordList
      records={useRecordSearch(shiftEndpoints.list)}
      icon={screenIcons.Shifts}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      actions={
        <>
          {hasSites && <PageLink to="Sites" icon={mapMarker} />}
          <RosterLink />
        </>
      }
      onAdd={() => screens.navigate('ShiftEditor')}
      table={{ columns: useColumns(), onOpen }}
      renderItem={(shift) => <ShiftCard shift={shift} onPress={() => onOpen(shift)} />}
    />
  );
}
