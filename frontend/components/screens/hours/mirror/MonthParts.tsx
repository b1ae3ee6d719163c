import calendarBlank from '@iconify-icons/mdi/calendar-blank-outline';
import type { Mirror } from '@prumo/core/contracts/hours/mirror';
import type { LocalDate } from '@prumo/core/time/units';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { PageMessage } from '../../../layouts/States';

export interface MonthProps {
  mirror: Mirror;
  onOpenDay: (date: LocalDate) => void;
}

/** Leaves out the empty dates before the person started and after they left. */
export const recordedDays = ({ days }: Mirror) =>
  days.filter((day) => day.kind !== 'untracked' || day.marks.length + day.disregarded.length > 0);

export function NoRecords() {
  const t = useTexts(mirrorTexts);
  return <PageMessage icon={calendarBlank} title={t('noRecords')} text={t('noRecordsHint')} />;
}

export function IncompleteDays({ mirror, onOpenDay }: MonthProps) {
  const t = useTexts(mirrorTexts);
  const format = useFormat();
  const days = mirror.days.filter((day) => day.incomplete && !day.frozen);
  if (days.length === 0) return null;
  return (
    <Callout tone="warning" text={t('incompleteDays', { count: days.length })}>
      {days.map(({ date }) => (
        <Button
          key={date}
          mode="outlined"
          tone="warning"
          label={format.shortDate(date)}
          onPress={() => onOpenDay(date)}
        />
      ))}
    </Callout>
  );
}
