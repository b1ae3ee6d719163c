import { DAY_MIN, type LocalTime, type Minutes } from './units';

const twoDigits = (value: number) => String(value).padStart(2, '0');

const ZERO = '0'.charCodeAt(0);

/** Settling reads a dozen times for each day, and slicing the text would cost several times as much. */
const twoDigitsAt = (text: string, index: number) =>
  (text.charCodeAt(index) - ZERO) * 10 + text.charCodeAt(index + 1) - ZERO;

export const minuteOfDay = (time: LocalTime): Minutes =>
  twoDigitsAt(time, 0) * 60 + twoDigitsAt(time, 3);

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

const timesOfDay = new Array<LocalTime | undefined>(DAY_MIN);

/** Wraps around midnight in both directions. */
export function timeOfMinute(minute: Minutes): LocalTime {
  const ofDay = minute - Math.floor(minute / DAY_MIN) * DAY_MIN;
  return (timesOfDay[ofDay] ??= formatDuration(ofDay));
}
