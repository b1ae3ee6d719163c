import { isWithin } from '../../../time/calendar';
import type { LocalDate } from '../../../time/units';
import type { CountedPunch, Timesheet } from '../timesheet';
import { assignWorkdays } from './workdays';

export const closedMonthOn = ({ closedMonths }: Timesheet, date: LocalDate) =>
  closedMonths.find((month) => isWithin(date, month));

/** Punches that belong to a closed workday, from a date on, and lie beyond those it closed with. */
export function strayPunchesOf(timesheet: Timesheet, from: LocalDate): CountedPunch[] {
  if (timesheet.closedMonths.every(({ to }) => to < from)) return [];
  return [...assignWorkdays(timesheet)].flatMap(([date, punches]) => {
    if (date < from || !closedMonthOn(timesheet, date)) return [];
    const kept = timesheet.pinnedWorkdays.find((day) => day.date === date);
    return punches.filter(({ at }) => !kept || at < kept.firstPunchAt || at > kept.lastPunchAt);
  });
}
