import accountOff from '@iconify-icons/mdi/account-off-outline';
import alert from '@iconify-icons/mdi/alert-outline';
import beach from '@iconify-icons/mdi/beach';
import calendarStar from '@iconify-icons/mdi/calendar-star';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { formatDuration } from '@prumo/core/time/minutes';
import { useTexts } from '../../hooks/useTexts';
import { dayTexts } from '../../locales/hours/days';
import { Tag } from '../common/Tag';

/** Whatever sets a day apart from an ordinary one. Put it in a wrapping `Row`. */
export function DayTags({ day }: { day: SettledDay }) {
  const t = useTexts(dayTexts);
  const { holidayName, excusedMin, lateMin } = day;
  return (
    <>
      {day.absent && <Tag tone="danger" icon={accountOff} label={t('absent')} />}
      {day.incomplete && <Tag tone="warning" icon={clockAlert} label={t('incomplete')} />}
      {day.inverted && <Tag tone="warning" icon={clockAlert} label={t('inverted')} />}
      {day.provisional && day.marks.length > 0 && <Tag tone="primary" label={t('provisional')} />}
      {day.kind === 'vacation' && <Tag tone="primary" icon={beach} label={t('kind.vacation')} />}
      {holidayName !== null && <Tag tone="primary" icon={calendarStar} label={holidayName} />}
      {(day.kind === 'rest' || day.kind === 'free') && day.marks.length > 0 && (
        <Tag label={t(`kind.${day.kind}`)} />
      )}
      {day.planChanged && <Tag label={t('planChanged')} />}
      {day.explanation.extraWork && <Tag tone="primary" label={t('extraWork')} />}
      {excusedMin > 0 && (
        <Tag tone="success" label={t('excused', { time: formatDuration(excusedMin) })} />
      )}
      {day.bankLeaveMin > 0 && <Tag label={t('bankLeave')} />}
      {day.unpaidMin > 0 && <Tag label={t('unpaid')} />}
      {day.unexcusedMin > 0 && <Tag label={t('unexcused')} />}
      {day.onCallMin > 0 && <Tag label={t('onCall', { time: formatDuration(day.onCallMin) })} />}
      {lateMin > 0 && <Tag label={t('late', { minutes: lateMin })} />}
      {day.warnings.map(({ code }) => (
        <Tag key={code} tone="warning" icon={alert} label={t(`warning.${code}`)} />
      ))}
    </>
  );
}
