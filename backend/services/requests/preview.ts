import type { PreviewSide } from '@prumo/core/contracts/requests/requests';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { TimesheetChanges } from '@prumo/core/rules/hours/settle-days';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { totalsOf } from '@prumo/core/rules/hours/totals';
import type { Zone } from '@prumo/core/time/units';
import { localTimeOf } from '@prumo/core/time/zone';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Queryable } from '../../data/database';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { previewDays, readTimesheet } from '../hours/preview';
import type { RequestedChange } from './checks';
import { resolveCorrection } from './corrections';
import { readRequest } from './read';

async function changesOf(
  db: Queryable,
  actor: Actor,
  asked: RequestedChange,
): Promise<TimesheetChanges> {
  const { type, date: from, endDate: to, times, annulPunchIds, reasonCode } = asked;
  if (type === 'correction') {
    return { addPunches: (await resolveCorrection(db, actor, asked)).added, annulPunchIds };
  }
  const [start = null, end = null] = times;
  return { addAbsences: [{ from, to, start, end, reasonCode }] };
}

function sideOf(days: SettledDay[], zone: Zone): PreviewSide {
  const marks = days.length === 1 ? days.flatMap((day) => day.marks) : [];
  const comingLeaves = days.flatMap((day) => (day.provisional ? day.explanation.leaves : []));
  return {
    ...totalsOf(days),
    // Days to come are counted here, or leave asked for in advance would show no effect.
    workedMin: sumBy(days, (day) => day.workedMin),
    expectedMin: sumBy(days, (day) => day.expectedMin),
    times: marks.filter(({ punchId }) => punchId).map(({ at }) => localTimeOf(at, zone)),
    comingLeaveMin: sumBy(comingLeaves, ({ minutes }) => minutes),
    provisional: days.some((day) => day.provisional),
  };
}

export async function previewApproval({ db }: Context, actor: Actor, id: string) {
  const request = await readRequest(db, actor, id);
  if (request.status !== 'pending') throw new Refusal('request_not_pending');
  const changes = await changesOf(db, actor, { ...request, companyId: actor.companyId });
  const range = { from: request.date, to: request.endDate };
  const timesheet = await readTimesheet(db, actor, request.employeeId, range);
  const { before, after } = previewDays(timesheet, range, changes, actor.now);
  return { before: sideOf(before, actor.zone), after: sideOf(after, actor.zone) };
}
