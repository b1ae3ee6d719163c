import { addDays, datesIn } from '../../time/calendar';
import type { Instant, LocalDate } from '../../time/units';
import { asAttended } from '../hours/day/extra-work';
import { measureDay, type DayInput } from '../hours/day/measure-day';
import { dayInputsOf } from '../hours/settle-days';
import { extentOf } from '../hours/spans';
import type { Timesheet } from '../hours/timesheet';
import { pausesLeft } from '../hours/today/breaks';
import { outlookAt, type Outlook } from '../hours/today/outlook';
import { pausesToPunch } from '../hours/today/projection';

export interface DuePunch {
  kind: NonNullable<Outlook['nextPunch']>['kind'];
  at: Instant;
}

/** The day's planned punches, less its start and the pauses that its punches have seen to. */
function plannedIn(input: DayInput): DuePunch[] {
  const { due } = measureDay({ ...input, punches: [] });
  const shift = extentOf(due);
  if (!shift) return [];
  const made = input.punches.map(({ at }) => at);
  const pauses = pausesLeft(pausesToPunch(input, due), made).flatMap(
    ({ start, end }): DuePunch[] => [
      { kind: 'break_start', at: start },
      { kind: 'break_end', at: end },
    ],
  );
  const start: DuePunch[] = made.length === 0 ? [{ kind: 'start', at: shift.start }] : [];
  return [...start, ...pauses, { kind: 'end', at: shift.end }];
}

function leftOfWorkday(input: DayInput, { state, nextPunch }: Outlook): DuePunch[] {
  if (state === 'finished') return [];
  if (state !== 'on_break' || !nextPunch?.at) return plannedIn(input);
  // A break that began late still has its whole length.
  const back = { id: '', at: nextPunch.at };
  return [
    { kind: 'break_end', at: back.at },
    ...plannedIn({ ...input, punches: [...input.punches, back] }),
  ];
}

/** The punches that a person's plan still expects after `now`, up to a workday, in order. */
export function punchesDue(timesheet: Timesheet, now: Instant, through: LocalDate): DuePunch[] {
  const inputOn = dayInputsOf({ ...timesheet, firstPunchAt: timesheet.firstPunchAt ?? now });
  const outlook = outlookAt(timesheet, now);
  const { date } = outlook.day;
  return [
    ...leftOfWorkday(asAttended(inputOn(date)), outlook),
    ...datesIn({ from: addDays(date, 1), to: through }).flatMap((later) =>
      plannedIn(asAttended(inputOn(later))),
    ),
  ].filter(({ at }) => at > now);
}
