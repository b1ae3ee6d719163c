import type { LocalDate } from '@prumo/core/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { shiftTexts } from '../../../locales/shifts';
import { Callout } from '../../common/Callout';

export function ScheduledChange({ date }: { date: LocalDate | null | undefined }) {
  const t = useTexts(shiftTexts);
  const format = useFormat();
  return <Callout text={date && t('scheduled', { date: format.date(date) })} />;
}
