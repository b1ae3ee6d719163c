import type { RefusalCause } from '@prumo/core/contracts/clocks/import';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { addDays } from '@prumo/core/time/calendar';
import type { Instant, LocalDate } from '@prumo/core/time/units';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Queryable } from '../../../data/database';
import type { Actor } from '../../actor';
import { loadTimesheets } from '../../hours/timesheets';
import type { Employment } from './directory';

interface PersonsPunch {
  person: Employment | undefined;
  date: LocalDate;
  at: Instant;
}

/** A leaver's last workday, if the punch comes soon enough after it to end its night. */
function lastNightBefore({ person, date }: PersonsPunch) {
  const to = person?.terminatedOn;
  const isNear = to && date > to && date <= addDays(to, WORKDAY_REACH.after);
  return isNear ? { employeeId: person.id, from: to, to } : undefined;
}

/** Gives a function for why the company did not employ whoever made one of these punches. */
export async function loadWhyNotEmployed(db: Queryable, actor: Actor, punches: PersonsPunch[]) {
  const nights = punches.flatMap((punch) => lastNightBefore(punch) ?? []);
  const lastDays = uniqBy(nights, ({ employeeId }) => employeeId);
  const leavers = await loadTimesheets(db, actor, lastDays);

  return (punch: PersonsPunch): RefusalCause | undefined => {
    const { person, date, at } = punch;
    if (person && date < person.joinedOn) return 'before_hiring';
    if (!person?.terminatedOn || date <= person.terminatedOn) return undefined;
    const timesheet = lastNightBefore(punch) && leavers.get(person.id);
    return timesheet && workdayAt(timesheet, at) <= person.terminatedOn
      ? undefined
      : 'after_leaving';
  };
}
