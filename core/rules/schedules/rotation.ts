import { addDays, daysBetween, mondayOf } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import type { Rotation } from './shift-definition';

export const ROTATION_WEEKS = { min: 2, max: 12 };

/** The weekdays that are off in a date's week. A rotation also runs backwards from its first. */
export function daysOffInWeekOf({ startsOn, daysOff }: Rotation, date: LocalDate): number[] {
  const weeks = daysBetween(mondayOf(startsOn), mondayOf(date)) / 7;
  return daysOff.at(weeks % daysOff.length) ?? [];
}

/** The rotation of someone who starts it at this week, counted from 1. */
export const startingAt = (rotation: Rotation, week: number): Rotation => ({
  ...rotation,
  startsOn: addDays(rotation.startsOn, -7 * (week - 1)),
});
