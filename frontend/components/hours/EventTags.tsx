import badgeAlert from '@iconify-icons/mdi/badge-account-alert-outline';
import cameraOff from '@iconify-icons/mdi/camera-off-outline';
import cancel from '@iconify-icons/mdi/cancel';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import crosshairs from '@iconify-icons/mdi/crosshairs-question';
import history from '@iconify-icons/mdi/history';
import lock from '@iconify-icons/mdi/lock-outline';
import markerAlert from '@iconify-icons/mdi/map-marker-alert-outline';
import markerOff from '@iconify-icons/mdi/map-marker-off-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import timerSand from '@iconify-icons/mdi/timer-sand';
import type { Punch } from '@prumo/core/contracts/punches/punches';
import { useTexts } from '../../hooks/useTexts';
import { punchEventTexts } from '../../locales/punches/punch-events';
import { Tag } from '../common/Tag';

export const eventLooks = {
  late: { icon: clockAlert, tone: 'warning' },
  off_site: { icon: markerOff, tone: 'danger' },
  manual: { icon: pencil, tone: 'primary' },
  offline: { icon: cloudOff, tone: 'neutral' },
  clock_drift: { icon: history, tone: 'warning' },
  low_accuracy: { icon: crosshairs, tone: 'neutral' },
  mocked_position: { icon: markerAlert, tone: 'danger' },
  outdated_identification: { icon: badgeAlert, tone: 'danger' },
  no_photo: { icon: cameraOff, tone: 'neutral' },
  closed_period: { icon: lock, tone: 'warning' },
  annulled: { icon: cancel, tone: 'danger' },
  unaccepted: { icon: timerSand, tone: 'warning' },
} as const;

/** A punch's events, and why it does not count, for a wrapping `Row`. */
export function EventTags({ punch }: { punch: Pick<Punch, 'events' | 'counted' | 'status'> }) {
  const t = useTexts(punchEventTexts);
  const standing = punch.status === 'annulled' ? 'annulled' : 'unaccepted';
  const shown = punch.counted ? punch.events : ([standing, ...punch.events] as const);
  return shown.map((event) => <Tag key={event} label={t(event)} {...eventLooks[event]} />);
}
