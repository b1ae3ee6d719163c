import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays, isWithin } from '../../../time/calendar';
import type { Minutes, Zone } from '../../../time/units';
import { effectOf, reasonEffects, type ReasonEffect } from '../../requests/reasons';
import type { DayPlan } from '../plan/day-plan';
import { spansOf } from '../plan/shift-times';
import type { AppliedLeave } from '../settled-day';
import { lengthOf, overlapOf, without, type Span } from '../spans';
import type { ApprovedAbsence } from '../timesheet';

const MIDNIGHT = '00:00';

interface LeaveWindow extends Omit<AppliedLeave, 'minutes'> {
  /** Empty for a request that only explains. */
  spans: readonly Span[];
}

/**
 * The time that each approved request covers on this workday. Where requests overlap, a minute
 * takes the effect that is kindest to the employee.
 */
export function leaveWindowsOf(
  { date, times, spans, dailyMin }: DayPlan,
  absences: readonly ApprovedAbsence[],
  zone: Zone,
): LeaveWindow[] {
  if (!times && !dailyMin) return [];
  return absences
    .filter((absence) => isWithin(date, absence))
    .map(({ start, end, reasonCode, companyReason }) => {
      const effect = effectOf({ reasonCode, companyReason });
      const reason = {
        reasonCode,
        ...(companyReason && { reasonName: companyReason.name }),
        effect,
      };
      const asked = {
        start: start ?? times?.start ?? MIDNIGHT,
        end: end ?? times?.end ?? MIDNIGHT,
      };
      // On a night shift, 02:00–04:00 means the morning after the workday's date.
      const sameDate = spansOf(asked, date, zone);
      const nextDate = spansOf(asked, addDays(date, 1), zone);
      const placed = overlapOf(spans, nextDate) > overlapOf(spans, sameDate) ? nextDate : sameDate;
      return { ...reason, spans: effect === 'explain' ? [] : placed };
    })
    .sort((a, b) => reasonEffects.indexOf(a.effect) - reasonEffects.indexOf(b.effect));
}

interface LeaveOutcome {
  /** The planned time at which the person still had to be at work. */
  due: readonly Span[];
  leaves: AppliedLeave[];
}

/**
 * Takes approved leave out of the plan, each minute once. Time that the person worked after all is
 * not leave, so an excuse never turns ordinary hours into overtime; but work in excused time does
 * make up for time missed elsewhere in the day.
 */
export function applyLeave(
  planned: readonly Span[],
  windows: readonly LeaveWindow[],
  worked: readonly Span[],
  count: (spans: readonly Span[]) => Minutes,
): LeaveOutcome {
  let due = planned;
  const leaves = windows.map(({ spans, ...reason }) => {
    const before = count(due);
    due = without(due, without(spans, worked));
    return { ...reason, minutes: before - count(due) };
  });

  const [first] = leaves;
  if (first?.effect === 'excuse') {
    const excused = windows.flatMap(({ effect, spans }) => (effect === 'excuse' ? spans : []));
    const approvedMin = count(planned) - count(without(planned, excused));
    const unusedMin = approvedMin - leaveMinutes(leaves, 'excuse');
    first.minutes += Math.max(0, Math.min(unusedMin, count(due) - count(worked)));
  }
  return { due, leaves };
}

/** With no times to take it out of, leave covers what is missing of the day's hours. */
export function applyLeaveToHours(
  missingMin: Minutes,
  windows: readonly LeaveWindow[],
  worked: readonly Span[],
): LeaveOutcome {
  const covered = [...worked];
  let leftMin = Math.max(0, missingMin);
  const leaves = windows.map(({ spans, ...reason }) => {
    const minutes = Math.min(leftMin, lengthOf(without(spans, covered)));
    covered.push(...spans);
    leftMin -= minutes;
    return { ...reason, minutes };
  });
  return { due: [], leaves };
}

export const leaveMinutes = (leaves: readonly AppliedLeave[], effect: ReasonEffect): Minutes =>
  sumBy(leaves, (leave) => (leave.effect === effect ? leave.minutes : 0));
