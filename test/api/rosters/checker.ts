// It shares no code with the product: only a person's workdays, as text, and the calendar.

const DAY_MS = 86_400_000;

const shifted = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const weekdayOf = (date) => new Date(date).getUTCDay();

const countBack = (works, date, length, step = 1) =>
  Array.from({ length }, (_, back) => shifted(date, -back * step)).filter((each) => works.has(each))
    .length;

/** What the person's work on `dates` breaks. `works` also holds their workdays before those. */
export function faultsOf({ name, works, sundayOffEvery }, dates) {
  return dates
    .filter((date) => works.has(date))
    .flatMap((date) => [
      countBack(works, date, weekdayOf(date) || 7) > 5 &&
        `${name} ${date}: a sixth day of the week`,
      countBack(works, date, 7) === 7 && `${name} ${date}: a seventh day in a row`,
      weekdayOf(date) === 0 &&
        countBack(works, date, sundayOffEvery, 7) === sundayOffEvery &&
        `${name} ${date}: one Sunday too many`,
    ])
    .filter(Boolean);
}

export const shortfallOf = (people, dates, byWeekday) =>
  dates
    .map(
      (date) => byWeekday[weekdayOf(date)] - people.filter(({ works }) => works.has(date)).length,
    )
    .reduce((sum, missing) => sum + Math.max(0, missing), 0);

export const workdaysOf = ({ days }) =>
  days.filter(({ kind }) => kind === 'work').map(({ date }) => date);
