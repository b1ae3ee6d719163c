import { isDeepStrictEqual } from 'node:util';
import type { DayOutcome, HoursEffect } from '@prumo/core/contracts/previews/effect';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import type { PersonHours } from './figures';

const UNTRACKED: DayOutcome = {
  times: [],
  workedMin: 0,
  expectedMin: 0,
  balanceMin: 0,
  absent: false,
  incomplete: false,
  provisional: false,
};

/** Someone whom the change adds has no `before`. */
function personEffect(before: PersonHours | undefined, after: PersonHours) {
  const totals = mapValues(after.totals, (value, name) => value - (before?.totals[name] ?? 0));
  const payItems = mapValues(
    { ...before?.payItems, ...after.payItems },
    (_, item) => (after.payItems[item] ?? 0) - (before?.payItems[item] ?? 0),
  );
  if (!Object.values({ ...totals, ...payItems }).some(Boolean)) return [];
  const { employeeId, name } = after;
  return { employeeId, name, ...totals, payItems: pickBy(payItems, Boolean) };
}

const changedDays = (before: PersonHours | undefined, after: PersonHours) =>
  [...new Set([...(before?.days.keys() ?? []), ...after.days.keys()])]
    .sort()
    .map((date) => ({
      date,
      before: before?.days.get(date) ?? UNTRACKED,
      after: after.days.get(date) ?? UNTRACKED,
    }))
    .filter((day) => !isDeepStrictEqual(day.before, day.after));

export function effectBetween(before: PersonHours[], after: PersonHours[]): HoursEffect {
  const was = new Map(before.map((person) => [person.employeeId, person]));
  return {
    people: after.flatMap((person) => personEffect(was.get(person.employeeId), person)),
    days: after.flatMap((person) => changedDays(was.get(person.employeeId), person)),
  };
}

const byName = new Intl.Collator('pt');

export const joinEffects = (effects: HoursEffect[]): HoursEffect => ({
  people: effects.flatMap(({ people }) => people).sort((a, b) => byName.compare(a.name, b.name)),
  days: effects.flatMap(({ days }) => days),
});
