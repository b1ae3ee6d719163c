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
import { screenIcons } from '../../../../constants/screen-icons';
import { useRecordSearch } from '../../../../hooks/api/useRecordSearch';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { teamAndPositionTexts } from '../../../../locales/company/teams-and-positions';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { Avatar } from '../../../common/Avatar';
import { Fact } from '../../../common/Fact';
import { Tag } from '../../../common/Tag';
import { Row } from '../../../layouts/Stack';
import { RecordCard } from '../../../lists/RecordCard';
import { RecordList } from '../../../lists/RecordList';
import { MONDAY_FIRST } from './shift-form';

/** `12x36`, `4x2`, `Mon to Fri` or `Mon, Wed, Fri`. */
function useWorkDaysText(shift: Shift): string {
  const t = useTexts(shiftTexts);
  const { shortWeekday } = useFormat();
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

function ShiftCard({ shift }: { shift: Shift }) {
  const t = useTexts(shiftTexts);
  const tTeams = useTexts(teamAndPositionTexts);
  const screens = useScreens();
  const format = useFormat();
  const usual = timesOf(shift);
  const load = weekLoadOf(shift, useCurrentDate());
  return (
    <RecordCard
      title={shift.name}
      leading={<Avatar icon={usual && usual.end <= usual.start ? moon : sun} />}
      onPress={() => screens.navigate('ShiftEditor', { id: shift.id })}
    >
      <Fact
        icon={clock}
        text={
          usual
            ? formatDayTimes(usual)
            : t('hoursOnlyDay', { time: formatDuration(shift.expectedMin) })
        }
      />
      {shift.weekdayTimes.map((times) => (
        <Fact
          key={times.weekday}
          icon={clock}
          text={`${format.shortWeekday(times.weekday)} ${formatDayTimes(times)}`}
        />
      ))}
      <Fact icon={screenIcons.Employees} text={tTeams('people', { count: shift.headcount })} />
      <Row wrap gap={6} style={{ width: '100%', paddingTop: 2 }}>
        <Tag tone="primary" label={useWorkDaysText(shift)} />
        <Tag tone="primary" label={t('perWeek', { time: formatDuration(load.plannedMin) })} />
        {shift.siteLat !== null && (
          <Tag icon={mapMarker} label={t('radius', { metres: format.number(shift.radiusM) })} />
        )}
        {shift.nextChangeOn !== null && (
          <Tag icon={update} label={t('changesOn', { date: format.date(shift.nextChangeOn) })} />
        )}
        {(load.overLimit || load.tooFewRestDays) && (
          <Tag tone="warning" icon={alert} label={t('beyondLimits')} />
        )}
      </Row>
    </RecordCard>
  );
}

export function ShiftList() {
  const t = useTexts(shiftTexts);
  const screens = useScreens();
  return (
    <RecordList
      records={useRecordSearch(shiftEndpoints.list)}
      icon={screenIcons.Shifts}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      onAdd={() => screens.navigate('ShiftEditor')}
      renderItem={(shift) => <ShiftCard shift={shift} />}
    />
  );
}
