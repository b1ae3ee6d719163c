import type {
  CellEdit,
  Roster,
  RosterDay,
  RosterPerson,
} from '@prumo/core/contracts/rosters/rosters';
import { DAY_OFF, isSamePlan, isSameWork, workOf } from '@prumo/core/rules/schedules/dated-plans';
import type { DatedPlan, DayTimes } from '@prumo/core/rules/schedules/shift-definition';
import { formatOnCall } from '@prumo/core/rules/schedules/shift-text';
import { addDays, daysSinceMonday, mondayOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';

export type Brush =
  | { kind: 'off' | 'work' | 'pin' }
  | { kind: 'times'; times: DayTimes }
  | { kind: 'onCall'; onCall: NonNullable<DatedPlan['onCall']> };

type Change = Pick<CellEdit, 'to' | 'pinned'>;

const dayOf = (person: RosterPerson | undefined, date: LocalDate) =>
  person?.days.find((day) => day.date === date);

const personOf = ({ people }: Roster, id: string) =>
  people.find(({ employeeId }) => employeeId === id);

/** An edit for each unlocked cell that `changeOf` has a change for. */
const editsWhere = (
  { people }: Roster,
  changeOf: (day: RosterDay, person: RosterPerson) => Change | false | undefined,
): CellEdit[] =>
  people.flatMap((person) =>
    person.days.flatMap((day) => {
      const change = !day.lock && changeOf(day, person);
      return change
        ? { employeeId: person.employeeId, date: day.date, from: day.plan, ...change }
        : [];
    }),
  );

function strokeOn({ plan, pinned }: RosterDay, brush: Brush): Change {
  if (brush.kind === 'times') return { to: { times: brush.times, onCall: plan.onCall } };
  if (brush.kind === 'onCall') {
    const isThere = formatOnCall(plan) === formatOnCall(brush);
    return { to: { ...plan, onCall: isThere ? null : brush.onCall } };
  }
  if (brush.kind === 'pin') return { to: plan, pinned: !pinned };
  return { to: brush.kind === 'off' ? DAY_OFF : 'usual' };
}

export const paintEdits = (roster: Roster, id: string, dates: LocalDate[], brush: Brush) =>
  editsWhere(
    roster,
    (day, { employeeId }) => employeeId === id && dates.includes(day.date) && strokeOn(day, brush),
  );

/** Vacations, leaves and holidays are no pattern to repeat, nor to paint over. */
const isOrdinary = ({ holidays }: Roster, { kind, date }: RosterDay) =>
  ['work', 'rest', 'free'].includes(kind) && !(date in holidays);

export const copyWeekEdits = (roster: Roster, monday: LocalDate, targets: LocalDate[]) =>
  editsWhere(roster, (day, person) => {
    const model = dayOf(person, addDays(monday, daysSinceMonday(day.date)));
    if (!model || !targets.includes(mondayOf(day.date))) return false;
    const to = { ...(workOf(model.plan) ?? DAY_OFF), onCall: model.plan.onCall };
    return (
      isOrdinary(roster, model) && isOrdinary(roster, day) && !isSameWork(to, day.plan) && { to }
    );
  });

export const copyPersonEdits = (roster: Roster, fromId: string, toId: string) =>
  editsWhere(roster, (day, { employeeId }) => {
    const model = employeeId === toId && dayOf(personOf(roster, fromId), day.date);
    if (!model || !isOrdinary(roster, model) || !isOrdinary(roster, day)) return false;
    const works = model.kind === 'work';
    return works !== (day.kind === 'work') && { to: works ? 'usual' : DAY_OFF };
  });

export const discardEdits = (roster: Roster) =>
  editsWhere(roster, ({ published }) => published && { to: published, pinned: false });

/** What takes `after` back to `before`: all of it, or only the cells of `among`. */
export const undoEdits = (before: Roster, after: Roster, among?: CellEdit[]) => {
  const own = among && new Set(among.map(({ employeeId, date }) => employeeId + date));
  const people = new Map(before.people.map((person) => [person.employeeId, person]));
  return editsWhere(after, (day, { employeeId }) => {
    const old = dayOf(people.get(employeeId), day.date);
    if (!old || own?.has(employeeId + day.date) === false) return false;
    const differs = old.pinned !== day.pinned || !isSamePlan(old.plan, day.plan);
    return differs && { to: old.plan, pinned: old.pinned ?? false };
  });
};
