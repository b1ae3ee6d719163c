import type { PunchDraft, PunchEvent } from '../../contracts/punches/punches';
import { Refusal } from '../../contracts/refusal';
import type { Instant } from '../../time/units';
import { isLowAccuracy, placeAmong, UNFENCED, type Place } from './geofence';
import { timingEvents } from './timing';
import type { WorkdayRules } from './workday-rules';

export interface PunchCircumstances extends WorkdayRules {
  source: 'app' | 'terminal';
  receivedAt: Instant;
  /** The same person has a punch less than a minute away. */
  hasNeighbour: boolean;
  /** The device could not know the fence: it was saved after the punch, or the app is too old. */
  fenceIsNewer?: boolean;
  /** The terminal went by a badge, PIN or number that by then was not this person's. */
  hasOutdatedIdentification?: boolean;
}

export interface Admission extends Place {
  events: PunchEvent[];
}

export const sawClockJump = ({ clockWentBack, clockJumped }: PunchDraft): boolean =>
  Boolean(clockWentBack) || Boolean(clockJumped);

export const isFenced = ({ parameters, fenceIsNewer }: PunchCircumstances): boolean =>
  parameters.geofenceRequired && !fenceIsNewer;

function placeOf({ lat, lng }: PunchDraft, { source, sites }: PunchCircumstances) {
  if (source === 'terminal') return UNFENCED;
  return lat == null || lng == null ? null : placeAmong(sites, { lat, lng });
}

/**
 * Whether a new punch is recorded, and what is noted about it. The device asks before it queues,
 * so that nobody holds a receipt for a punch that the server will refuse.
 */
export function admitPunch(
  draft: PunchDraft,
  circumstances: PunchCircumstances,
): Admission | Refusal {
  const { source, receivedAt, employmentEndsAt, parameters } = circumstances;
  const at = Date.parse(draft.at);
  if ((source === 'app') !== (draft.method === 'gps')) {
    return new Refusal('wrong_punch_method', { field: 'method' });
  }
  if (employmentEndsAt !== null && at >= employmentEndsAt) return new Refusal('after_last_day');
  if (circumstances.hasNeighbour) return new Refusal('punch_already_recorded');

  const place = placeOf(draft, circumstances);
  if (!place) return new Refusal('location_required', { field: 'lat' });
  if (place.offSite && isFenced(circumstances)) return new Refusal('outside_allowed_area');

  const events: PunchEvent[] = timingEvents(at, receivedAt, sawClockJump(draft));
  if (place.offSite) events.push('off_site');
  if (isLowAccuracy(draft.accuracyM)) events.push('low_accuracy');
  if (draft.mocked) events.push('mocked_position');
  if (circumstances.hasOutdatedIdentification) events.push('outdated_identification');
  if (parameters.photoRequired && !draft.photoFileId) events.push('no_photo');
  return { events, ...place };
}
