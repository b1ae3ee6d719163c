import { useCurrentDate } from '../time/useCurrentDate';
import { useFormat } from '../useFormat';

/** Writes a moment as its time, with the date in front unless that is today. */
export function useRecentTime() {
  const format = useFormat();
  const today = useCurrentDate();
  return (at: string) => {
    const date = format.dateOf(at);
    return date === today ? format.time(at) : `${format.dayAndMonth(date)}, ${format.time(at)}`;
  };
}
