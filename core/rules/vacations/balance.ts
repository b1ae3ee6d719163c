import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays, daysBetween, laterOf } from '../../time/calendar';
import type { DateRange, LocalDate } from '../../time/units';
import { dayCountOf, earningYearsOf, lateDaysOf } from './earning-years';
import type { EarningYear, VacationRecord } from './earning-years';

/** `unknown` is a year that ended before the person was registered, and has no opening figure. */
export const yearStates = ['unknown', 'earned', 'earning'] as const;

export const vacationAlerts = ['overdue', 'due_soon', 'no_opening'] as const;
export type VacationAlert = (typeof vacationAlerts)[number];

/** The law's 30 days of notice, and as many again to agree on the dates. */
const DUE_SOON_DAYS = 60;

export interface YearBalance extends DateRange {
  deadline: LocalDate;
  state: (typeof yearStates)[number];
  absences: number;
  earnedDays: number;
  takenDays: number;
  /** Approved, from today on. */
  bookedDays: number;
  soldDays: number;
  daysLeft: number;
  /** Still to be taken, booked or not, and past the deadline: they are paid double. */
  overdueDays: number;
}

export interface VacationBalance {
  /** Of completed years, and not booked. */
  daysLeft: number;
  bookedDays: number;
  overdueDays: number;
  /** Of the oldest year with days left, and the last date on which those could start. */
  deadline: LocalDate | null;
  startBy: LocalDate | null;
  alert: VacationAlert | null;
  /** Those with anything still to take, and the one under way. */
  years: YearBalance[];
}

function balanceOfYear(year: EarningYear, today: LocalDate): YearBalance {
  const { parts, takenBefore, ...figures } = year;
  const bookedDays = sumBy(parts, ({ from, to }) => dayCountOf({ from: laterOf(from, today), to }));
  const takenDays = (takenBefore ?? 0) + sumBy(parts, dayCountOf) - bookedDays;
  if (takenBefore === null)
    return { state: 'unknown', bookedDays, takenDays, overdueDays: 0, ...figures, daysLeft: 0 };
  const bookedLate = sumBy(parts, (part) => lateDaysOf(year, part, today));
  return {
    state: year.to < today ? 'earned' : 'earning',
    bookedDays,
    takenDays,
    overdueDays: bookedLate + (year.deadline < today ? year.daysLeft : 0),
    ...figures,
  };
}

const isOpen = ({ state, deadline, daysLeft, bookedDays }: YearBalance, today: LocalDate) =>
  state === 'earning' || daysLeft + bookedDays > 0 || (state === 'unknown' && deadline >= today);

function alertOf(
  { overdueDays, startBy, years }: Omit<VacationBalance, 'alert'>,
  today: LocalDate,
) {
  if (overdueDays > 0) return 'overdue';
  if (startBy && daysBetween(today, startBy) <= DUE_SOON_DAYS) return 'due_soon';
  return years.some(({ state }) => state === 'unknown') ? 'no_opening' : null;
}

export function vacationBalanceOf(record: VacationRecord, today: LocalDate): VacationBalance {
  const years = earningYearsOf(record, today)
    .map((year) => balanceOfYear(year, today))
    .filter((year) => isOpen(year, today));
  const owed = years.filter(({ state, daysLeft }) => state === 'earned' && daysLeft > 0);
  const [oldest] = owed;
  const balance = {
    daysLeft: sumBy(owed, (year) => year.daysLeft),
    bookedDays: sumBy(years, (year) => year.bookedDays),
    overdueDays: sumBy(years, (year) => year.overdueDays),
    deadline: oldest?.deadline ?? null,
    startBy: oldest ? addDays(oldest.deadline, 1 - oldest.daysLeft) : null,
    years,
  };
  return { alert: alertOf(balance, today), ...balance };
}

/** When the next year that still has days to give is completed. */
export function nextDaysOn({ years }: VacationBalance): LocalDate | undefined {
  const next = years.find(({ state, daysLeft }) => state === 'earning' && daysLeft > 0);
  return next && addDays(next.to, 1);
}
