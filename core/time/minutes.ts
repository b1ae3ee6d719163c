import { DAY_MIN, type LocalTime, type Minutes } from './units';

const twoDigits = (value: number) => String(value).padStart(2, '0');

export const minuteOfDay = (time: LocalTime): Minutes =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** `08:24`, without a sign. Hours run on past 24. */
export function formatDuration(minutes: Minutes): string {
  const length = Math.abs(minutes);
  return `${twoDigits(Math.floor(length / 60))}:${twoDigits(length % 60)}`;
}

/** `+00:27`, `−04:00` or `00:00`. */
export function formatBalance(minutes: Minutes): string {
  if (minutes === 0) return formatDuration(0);
  return `${minutes > 0 ? '+' : '−'}${formatDuration(minutes)}`;
}

/** Wraps around midnight in both directions. */
export const timeOfMinute = (minute: Minutes): LocalTime =>
  formatDuration(((minute % DAY_MIN) + DAY_MIN) % DAY_MIN);
